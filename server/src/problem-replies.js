import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';

export const MAX_BODY_BYTES = 64 * 1024;

const FULL_DISK_CODES = new Set(['SQLITE_FULL', 'ENOSPC', 'EDQUOT']);

/** Gives any thrown error the form that callers see. Unexpected ones lose their message. */
export function toProblem(error) {
  if (error instanceof Problem) return error;
  if (FULL_DISK_CODES.has(error.code)) return new Problem('server-full');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const detail = `The request’s body is over the limit of ${MAX_BODY_BYTES / 1024} KB.`;
    return new Problem('too-large', { detail });
  }
  // The form parser's errors have neither a code nor a status.
  if (/^Multipart:|end of multipart data$/.test(error.message)) {
    return new Problem('bad-request', { detail: 'The form did not arrive whole. Send it again.' });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const kind = { 413: 'too-large', 415: 'unsupported-type' }[error.statusCode] ?? 'bad-request';
    return new Problem(kind, { detail: error.message });
  }
  return new Problem('server-fault');
}

export function replyWithProblem(error, request, reply) {
  const problem = toProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (problem.facts.retryAfter) reply.header('retry-after', problem.facts.retryAfter);
  return reply
    .code(problem.status)
    .header(TIME_HEADER, Date.now())
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
