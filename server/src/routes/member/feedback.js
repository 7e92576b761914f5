import { newFeedback, sentFeedback } from '#server/plugins/app/feedback/schemas';

export default async function feedbackRoutes(app) {
  app.post(
    '/feedback',
    {
      schema: {
        summary: 'Send feedback to the lodge; a repeat of the same id is stored once',
        body: newFeedback,
        response: { 200: sentFeedback },
      },
    },
    (request) => app.feedback.send(request.caller, request.body),
  );
}
