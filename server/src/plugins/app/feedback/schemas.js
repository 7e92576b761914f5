import { FEEDBACK_CATEGORIES, FEEDBACK_LIMITS, FEEDBACK_REF_TYPES } from '#protocol/feedback';
import { anyText, choice, fields, id, instant, orNull, text } from '#server/schemas';

const written = {
  id,
  category: choice(Object.keys(FEEDBACK_CATEGORIES)),
  subject: { ...anyText, description: `1 to ${FEEDBACK_LIMITS.subject} characters` },
  body: {
    ...anyText,
    description: `${FEEDBACK_LIMITS.shortestBody} to ${FEEDBACK_LIMITS.body} characters`,
  },
};
const link = { refType: choice(FEEDBACK_REF_TYPES), refId: orNull(id) };

export const newFeedback = fields(written, link);

export const feedbackAnswer = fields({ reply: text(FEEDBACK_LIMITS.body) });

export const sentFeedback = fields({
  ...written,
  ...link,
  lodgeId: id,
  memberId: id,
  status: choice(['sent', 'answered']),
  reply: orNull(anyText),
  createdAt: instant,
  answeredAt: orNull(instant),
});

export const receivedFeedback = fields({
  ...sentFeedback.properties,
  memberName: anyText,
  refTitle: orNull(anyText),
});
