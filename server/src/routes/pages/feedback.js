import { FEEDBACK_CATEGORIES } from '#protocol/feedback';
import { addForm, addPage } from '#server/pages/forms';
import { feedbackAnswer } from '#server/plugins/app/feedback/schemas';

export default async function feedbackPages(app) {
  addPage(app, '/admin/feedback', { summary: 'List the feedback' }, ({ actor }, reply) =>
    reply.page('feedback', { messages: app.feedback.list(actor), categories: FEEDBACK_CATEGORIES }),
  );

  addForm(app, '/admin/feedback/:id', {
    summary: 'Read feedback and reply to it',
    template: 'feedback-reply',
    schema: feedbackAnswer,
    describe({ actor, params }) {
      const message = app.feedback.get(actor, params.id);
      return {
        message,
        title: message.subject,
        intro: FEEDBACK_CATEGORIES[message.category],
        back: { href: '/admin/feedback', label: 'Feedback' },
        fields: [
          { name: 'reply', label: 'Your reply', type: 'textarea', hint: 'He reads it in the app.' },
        ],
        values: message,
        button: message.reply ? 'Change the reply' : 'Send the reply',
      };
    },
    async submit(input, { actor, params }) {
      await app.feedback.answer(actor, params.id, input);
      return { outcome: 'Your reply is sent.' };
    },
  });
}
