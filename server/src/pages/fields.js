import { degreeName } from '#protocol/degrees';
import { degree } from '#server/schemas';
import { audience } from '#server/wording';

const degreesAs = (inWords) =>
  Array.from({ length: degree.maximum }, (_, index) => [String(index + 1), inWords(index + 1)]);

export const degreeField = {
  name: 'degree',
  label: 'Degree',
  options: degreesAs(degreeName),
  half: true,
};

export const minDegreeField = {
  name: 'minDegree',
  label: 'Who may see it',
  options: degreesAs(audience),
  half: true,
};

/** Goes last in its form: the server reads the other fields, then streams the file. */
export const fileField = (label, accept, hint) => ({
  name: 'file',
  type: 'file',
  label,
  accept,
  hint,
});
