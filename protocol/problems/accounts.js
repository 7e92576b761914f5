export const accountProblems = {
  'bad-signature': { status: 400, title: 'The request’s signature is missing or wrong.' },
  'clock-skew': { status: 400, title: 'The phone’s clock differs from the server’s.' },
  'signed-out': { status: 401, title: 'Please sign in again.' },
  'session-expired': { status: 401, title: 'It has been a while, so please sign in again.' },
  'unknown-licence': { status: 401, title: 'The lodge does not know this device.' },
  revoked: { status: 403, title: 'This device has been removed by your lodge' },
  'unknown-lodge': { status: 404, title: 'No lodge found' },
  'last-admin': { status: 409, title: 'A lodge needs an admin. Make another member one first.' },
  'reset-unavailable': {
    status: 409,
    title: 'This lodge does not send e-mail. Ask your Secretary to reset your password.',
  },
  'challenge-over': { status: 410, title: 'This sign-in has timed out. Please start again.' },
  'wrong-credentials': { status: 422, title: 'That username or password is not right.' },
  'password-expired': {
    status: 422,
    title: 'That temporary password has run out. Ask your Secretary for a new one.',
  },
  'password-blocked': {
    status: 422,
    title: 'After so many wrong codes you need a new password. Reset it, or ask your Secretary.',
  },
  'wrong-password': { status: 422, title: 'That is not your current password.' },
  'wrong-code': { status: 422, title: 'That code is not right.' },
  'lodge-suspended': { status: 423, title: 'This lodge is suspended.' },
  'locked-out': { status: 429, title: 'Too many wrong tries. Please wait 5 minutes.' },
  'code-not-sent': { status: 503, title: 'Your code could not be sent. Please try again.' },
};
