import { toProblem } from '#server/problem-replies';
import { anyText, fields as fieldsOf, id } from '#server/schemas';
import { goTo } from './cookies.js';
import { logIfOurs } from './faults.js';

const formBody = { type: 'object', additionalProperties: anyText };

function routeOptions(url, { summary, query, signedOut, uploadLimit, preHandler }, body) {
  const names = url.match(/(?<=:)\w+/g) ?? [];
  const schema = {
    summary,
    params: fieldsOf(Object.fromEntries(names.map((name) => [name, id]))),
    ...(query && { querystring: { ...query, additionalProperties: true } }),
    ...(body && { body }),
  };
  return {
    schema,
    preHandler,
    config: { signedOut, uploadLimit },
    prefixTrailingSlash: 'no-slash',
  };
}

export const addPage = (app, url, options, handler) =>
  app.get(url, routeOptions(url, options), handler);

export const addAction = (app, url, options, handler) =>
  app.post(url, routeOptions(url, options, formBody), handler);

function valueOf({ name, type, optional }, body, schema) {
  if (type === 'checkbox') return name in body;
  if (type === 'password') return body[name];
  const typed = (body[name] ?? '').replaceAll('\r\n', '\n').trim();
  if (typed || !optional) return typed;
  const rule = schema?.properties[name];
  if (rule?.type.includes('null')) return null;
  return rule?.minLength === 0 ? '' : undefined;
}

/** The API's messages begin with a field's name, which here becomes its label. */
function placeRefusal(problem, fields) {
  const errors = {};
  const refusals = [];
  const concernsFile = ['too-large', 'unsupported-type'].includes(problem.kind);
  const whole = { field: concernsFile && 'file', message: problem.message };
  for (const { field, message } of problem.facts.errors ?? [whole]) {
    const label = fields.find(({ name }) => name === field)?.label;
    if (!label) refusals.push(message);
    else errors[field] = message.startsWith(`${field} `) ? message.replace(field, label) : message;
  }
  return { errors, refusals };
}

/**
 * A page with one form. `describe(request)` gives its title, fields, values and button.
 * `submit(input, request, reply)` gets what was typed, held to the API's `schema`, and answers
 * what `goTo` takes. A refusal brings the form back as it was typed.
 */
export function addForm(app, url, { template = 'form', schema, describe, submit, ...options }) {
  addPage(app, url, options, async (request, reply) =>
    reply.page(template, await describe(request)),
  );

  addAction(app, url, options, async (request, reply) => {
    const form = { fields: [], ...(await describe(request)) };
    const input = Object.fromEntries(
      form.fields
        .filter(({ name, type }) => name && type !== 'file')
        .map((field) => [field.name, valueOf(field, request.body, schema)]),
    );
    try {
      const checked = schema ? app.checkInput(schema, input) : input;
      return goTo(reply, { to: form.back?.href, ...(await submit(checked, request, reply)) });
    } catch (error) {
      const problem = toProblem(error);
      if (['server-fault', 'not-found', 'challenge-over'].includes(problem.kind)) throw error;
      logIfOurs(error, request);
      const refused = { ...form, values: request.body, ...placeRefusal(problem, form.fields) };
      return reply.code(problem.status).page(template, refused);
    }
  });
}
