import { acceptSignedRequests, labelRoutes } from '#server/access';

export default async function publicAccess(app) {
  labelRoutes(app, 'public');
  acceptSignedRequests(app);
}
