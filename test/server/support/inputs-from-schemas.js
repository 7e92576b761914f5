import fc from 'fast-check';
import { ID_PATTERN } from '#protocol/ids';

const SEED = Number(process.env.CABLETOW_SEED ?? 1717);
const INPUTS_A_ROUTE = Number(process.env.CABLETOW_BAD_INPUTS ?? 30);

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\u200b', '\r\nX: 1', '%', '../../x', '__proto__', 'constructor'],
  ...["' OR 1=1 --", '<b>&', '=1+1', '👴🏽', '-1', '1e999', 'NaN', '000000', 'a@b.example', '#fff'],
  ...['2027-02-30', '2027-03-28T01:30', '2099-03-24T18:30:00Z', '+275760-09-13T00:00:00Z'],
];

const typesOf = (schema) => [schema.type].flat();

function textFor({ pattern, maxLength = 300 }, ids) {
  if (pattern === ID_PATTERN.source) return fc.constantFrom(...ids);
  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXTS, 'ﷺ'.repeat(Math.min(maxLength, 5000))),
    fc.string({ unit: 'binary', maxLength }),
    fc.lorem({ maxCount: 4 }),
  );
}

function shapedLike(schema, ids) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { properties = {}, required = [], minimum = 0, maximum = 2 ** 53 - 1 } = schema;
  const byType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => fc.constantFrom(minimum, minimum + 1, maximum, 1e300, '1e999'),
    string: () => textFor(schema, ids),
    array: () => fc.array(shapedLike(schema.items, ids), { maxLength: 3 }),
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, field]) => [name, shapedLike(field, ids)]),
        ),
        { requiredKeys: required, noNullPrototype: true },
      ),
  };
  return fc.oneof(...typesOf(schema).map((type) => byType[type]()));
}

/** Seeded values of the schema's shape, with awkward contents and these real ids. */
export const samplesOf = (schema, ids, numRuns = INPUTS_A_ROUTE) =>
  fc.sample(shapedLike(schema, ids), { seed: SEED, numRuns });

/** Values that the schema of one field forbids. */
export function forbiddenBy(schema) {
  const samples = { string: 'text', integer: 7, boolean: true, array: [[]], object: { a: {} } };
  const otherTypes = Object.keys(samples).filter((type) => !typesOf(schema).includes(type));
  return [
    1.5,
    ...otherTypes.map((type) => samples[type]),
    ...(schema.enum ? ['none of them'] : []),
    ...('maxLength' in schema ? ['x'.repeat(schema.maxLength + 1)] : []),
    ...('minimum' in schema ? [schema.minimum - 1] : []),
    ...('maximum' in schema ? [schema.maximum + 1] : []),
  ];
}
