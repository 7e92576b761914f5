import { Problem } from '#protocol/problem';

async function refuseUnknownPages(pages) {
  pages.setNotFoundHandler(async () => {
    throw new Problem('not-found', { detail: 'There is no such page.' });
  });
}

export default async function notFoundPage(app) {
  await app.register(refuseUnknownPages, { prefix: '/admin' });
}
