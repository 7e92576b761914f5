import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';

/** Answers the next such request as the lodge would after days or minutes that no scene can wait. */
export function refuseOnce(page, path, kind) {
  const problem = new Problem(kind);
  const reply = {
    status: problem.status,
    json: problem.toJSON(),
    contentType: 'application/problem+json',
    headers: { [TIME_HEADER]: String(Date.now()) },
  };
  return page.route(`**${path}`, (route) => route.fulfill(reply), { times: 1 });
}
