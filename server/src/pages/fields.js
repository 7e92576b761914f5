export const DEGREE_HINT = '1 Entered Apprentice, 2 Fellow Craft, 3 Master Mason, or higher.';

export const minDegreeField = {
  name: 'minDegree',
  label: 'Lowest degree',
  type: 'number',
  hint: `Nobody below it sees this. ${DEGREE_HINT}`,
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
