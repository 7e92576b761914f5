import { ID_PATTERN } from '#protocol/ids';

export const id = { type: 'string', pattern: ID_PATTERN.source };
export const instant = { type: 'string', format: 'date-time' };
export const flag = { type: 'boolean' };
export const count = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
export const anyText = { type: 'string' };
export const degree = { type: 'integer', minimum: 1, maximum: 99 };
export const noContent = { type: 'null', description: 'Done' };

export const text = (maxLength, minLength = 1) => ({ type: 'string', minLength, maxLength });
export const choice = (values) => ({ type: 'string', enum: values });
export const listOf = (items, limits) => ({ type: 'array', items, ...limits });
export const orNull = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object with these fields and no others. */
export const fields = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const idParams = fields({ id });
