import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';

const TYPE_WORDS = {
  string: 'text',
  integer: 'a whole number',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
  null: 'null',
};

const CAUSES = {
  required: () => 'is required',
  additionalProperties: () => 'is not a known field',
  type: ({ type }) =>
    `must be ${[type]
      .flat()
      .map((name) => TYPE_WORDS[name])
      .join(' or ')}`,
  enum: ({ allowedValues }) => `must be one of: ${allowedValues.map(String).join(', ')}`,
  minLength: ({ limit }) => (limit === 1 ? 'is required' : `needs at least ${limit} characters`),
  maxLength: ({ limit }) => `may have at most ${limit} characters`,
  minimum: ({ limit }) => `must be ${limit} or more`,
  maximum: ({ limit }) => `must be ${limit} or less`,
  maxItems: ({ limit }) => `may have at most ${limit} entries`,
};

function refusalOf(failures, part = 'input') {
  const errors = failures.map(({ instancePath, keyword, params, message }) => {
    const child = params.missingProperty ?? params.additionalProperty;
    const field = [...instancePath.split('/'), child].filter(Boolean).join('.') || part;
    return { field, message: `${field} ${CAUSES[keyword]?.(params) ?? message}.` };
  });
  return Problem.invalid(errors);
}

async function validation(app) {
  const newAjv = (options) =>
    addFormats(
      new Ajv({ ...options, useDefaults: true, allowUnionTypes: true, validateSchema: false }),
    );
  // JSON carries its own types. Queries, forms and command options carry only text.
  const forJson = newAjv();
  // With strict numbers, "1e999" becomes Infinity and is then held to no minimum or maximum.
  const forText = newAjv({ coerceTypes: true, strictNumbers: false });

  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? forJson : forText).compile(schema),
  );
  app.setSchemaErrorFormatter(refusalOf);

  /** Holds input from the command or a form to the schema of the matching API route. */
  app.decorate('checkInput', (schema, input) => {
    const validate = forText.compile(schema);
    const given = Object.entries(input).filter(([, value]) => value !== undefined);
    const checked = Object.fromEntries(given);
    if (!validate(checked)) throw refusalOf(validate.errors);
    return checked;
  });
}

export default fastifyPlugin(validation, { name: 'validation' });
