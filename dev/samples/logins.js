export const SAMPLE_PASSWORD = 'level and plumb rule';

/** Who can sign in to the samples. `lodges` are places in SAMPLE_LODGES. */
export const SAMPLE_LOGINS = [
  {
    username: 'arthur',
    displayName: 'Arthur Pemberton',
    degree: 3,
    lodges: [0, 1],
    factor: 'sms',
    mobile: '+44 7700 900118',
    about: 'a Master Mason in both lodges',
  },
  {
    username: 'tom',
    displayName: 'Tom Penhale',
    degree: 1,
    lodges: [0],
    factor: 'email',
    about: 'an Entered Apprentice, who sees less',
  },
  {
    username: 'neil',
    displayName: 'Neil Carrow',
    degree: 2,
    lodges: [0],
    factor: null,
    mobile: '+44 7700 900264',
    about: 'new, and still on his temporary password',
  },
];

export const SECRETARY_USERNAME = 'secretary';
