export const contentProblems = {
  'outdated-version': { status: 409, title: 'The lodge has published a newer version.' },
  'bad-range': { status: 416, title: 'That range of bytes is not in the file.' },
};
