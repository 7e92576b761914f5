import { Problem } from '#protocol/problem';

/** A Buffer is sent as it is, and any other body as JSON. */
export function messageOf(method, path, body, headers = {}) {
  if (body === undefined || body === null) return { method, path, headers };
  const isRaw = ArrayBuffer.isView(body);
  const type = isRaw ? 'application/octet-stream' : 'application/json';
  return {
    method,
    path,
    headers: { 'content-type': type, ...headers },
    body: isRaw ? body : JSON.stringify(body),
  };
}

/** Resolves to `{ status, headers, body }`, with a body that is not JSON as a Buffer. */
export async function send(url, { path, ...message }) {
  const response = await fetch(url + path, message);
  const headers = Object.fromEntries(response.headers);
  const bytes = Buffer.from(await response.arrayBuffer());
  const body = headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes;
  return { status: response.status, headers, body: bytes.length > 0 ? body : null };
}

/** The body of a success. A refusal is thrown. */
export function bodyOf({ status, body }) {
  if (status < 400) return body;
  throw Problem.fromJSON(body) ?? new Error(`The server answered ${status}.`);
}
