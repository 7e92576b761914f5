export const generalProblems = {
  'bad-request': { status: 400, title: 'The request could not be read.' },
  'not-found': { status: 404, title: 'This item is no longer available' },
  'too-large': { status: 413, title: 'The request is too large.' },
  'unsupported-type': { status: 415, title: 'That type of content is not accepted.' },
  'invalid-input': { status: 422, title: 'Some of the details are not valid.' },
  'rate-limited': { status: 429, title: 'Too many tries. Please wait and try again.' },
  'server-fault': { status: 500, title: 'The lodge’s server had a fault. Please try again.' },
  'server-full': {
    status: 507,
    title: 'The lodge’s server has no disk space left, so nothing was saved.',
  },
};
