import { feedbackAnswer, receivedFeedback } from '#server/plugins/app/feedback/schemas';
import { idParams, listOf } from '#server/schemas';

export default async function feedbackRoutes(app) {
  app.get(
    '/admin/api/feedback',
    {
      schema: {
        summary: 'List members’ feedback: unanswered first, then newest',
        response: { 200: listOf(receivedFeedback) },
      },
    },
    async (request) => app.feedback.list(request.actor),
  );

  app.put(
    '/admin/api/feedback/:id/reply',
    {
      schema: {
        summary: 'Answer feedback, or correct the answer',
        params: idParams,
        body: feedbackAnswer,
        response: { 200: receivedFeedback },
      },
    },
    (request) => app.feedback.answer(request.actor, request.params.id, request.body),
  );
}
