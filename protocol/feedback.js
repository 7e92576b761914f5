export const FEEDBACK_CATEGORIES = {
  question: 'Question',
  suggestion: 'Suggestion',
  correction: 'Correction',
};

export const FEEDBACK_REF_TYPES = ['event', 'file', 'book', 'none'];

export const FEEDBACK_LIMITS = { subject: 100, shortestBody: 10, body: 2000 };

const lengthOf = (text) => [...text.trim()].length;

/** For each typed field, a check that returns what is wrong with it, or null. */
export const feedbackChecks = {
  subject(text) {
    const { subject: longest } = FEEDBACK_LIMITS;
    if (lengthOf(text) === 0) return 'Give your message a subject.';
    return lengthOf(text) > longest ? `Keep the subject to ${longest} characters.` : null;
  },
  body(text) {
    const { shortestBody, body: longest } = FEEDBACK_LIMITS;
    if (lengthOf(text) < shortestBody) return `Write at least ${shortestBody} characters.`;
    return lengthOf(text) > longest ? `Keep the message to ${longest} characters.` : null;
  },
};
