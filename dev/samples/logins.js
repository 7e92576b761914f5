export const SAMPLE_PASSWORD = 'level and plumb rule';
export const SECRETARY_USERNAME = 'secretary';

// `lodges` are places in SAMPLE_LODGES. A member with no `method` has yet to sign in.
export const SAMPLE_LOGINS = [
  {
    member: {
      username: 'arthur',
      displayName: 'Arthur Pemberton',
      degree: 3,
      email: 'arthur@members.example',
      mobile: '+447700900118',
    },
    about: 'a Master Mason in both lodges',
    lodges: [0, 1],
    method: 'sms',
    replies: {
      past: { status: 'attending', guests: [{ name: 'Henry Lascelles' }] },
      changed: { status: 'attending', guests: [{ name: 'Margaret Pemberton' }] },
      instruction: { status: 'declined' },
    },
  },
  {
    member: {
      username: 'tom',
      displayName: 'Tom Penhale',
      degree: 1,
      email: 'tom@members.example',
    },
    about: 'an Entered Apprentice, who sees less',
    lodges: [0],
    method: 'email',
  },
  {
    member: {
      username: 'neil',
      displayName: 'Neil Carrow',
      degree: 2,
      email: 'neil@members.example',
      mobile: '+447700900264',
    },
    about: 'a new member, whose password is temporary',
    lodges: [0],
  },
];
