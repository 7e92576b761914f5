const HALL = 'Masonic Hall, 14 Quay Street, Port Averley';

const meeting = (inDays, title, description) => ({
  type: 'meeting',
  title,
  description,
  location: HALL,
  dress: 'Dark suit, black tie, white gloves',
  diningCost: '£32',
  guestAllowance: 2,
  when: { inDays, from: '18:30', to: '22:00', closesDaysBefore: 5 },
});

// `when` dates an event from today. `later` is an edit, and `cancelled` a reason, that follow it.
export const HARBOUR_LIGHT_EVENTS = {
  earlier: meeting(-57, 'Regular meeting and Initiation', 'To initiate Mr Oliver Nance.'),
  past: meeting(-22, 'Past Masters’ night', 'The Past Masters take the chairs for the evening.'),
  closed: {
    type: 'social',
    title: 'Widows’ luncheon',
    description: 'Our yearly lunch for the widows of the lodge. The Almoner is arranging lifts.',
    location: 'The Pilot Boat, Marine Parade, Port Averley',
    dress: 'Jacket and tie',
    diningCost: '£24',
    guestAllowance: 1,
    when: { inDays: 2, from: '12:30', to: '15:00', closesDaysBefore: 4 },
  },
  closesTomorrow: {
    ...meeting(
      6,
      'Regular meeting and Passing',
      'To pass Bro. Oliver Nance to the Second Degree, and to receive the Charity Steward’s report. ' +
        'Please be seated by a quarter past six.\n\nThe festive board follows at eight: ' +
        'leek and potato soup, roast lamb, and treacle tart.',
    ),
    hasSummons: true,
  },
  instruction: {
    type: 'other',
    title: 'Lodge of Instruction',
    description: 'An informal practice. Newer brethren are especially welcome.',
    location: HALL,
    dress: 'Casual',
    when: { inDays: 13, from: '19:00', to: '21:00', closesDaysBefore: 1 },
  },
  changed: {
    type: 'social',
    title: 'Quiz night for the lifeboat',
    description:
      'Teams of six, with a fish supper at the interval. Family and friends are welcome.',
    location: HALL,
    diningCost: '£15',
    guestAllowance: 5,
    when: { inDays: 17, from: '19:00', to: '22:30', closesDaysBefore: 3 },
    later: { location: 'Sailing Club, East Pier, Port Averley' },
  },
  cancelled: {
    type: 'social',
    title: 'Harbour cruise',
    description: 'Two hours round the bay aboard the Lady Marian.',
    location: 'Town Steps, Port Averley',
    guestAllowance: 3,
    when: { inDays: 24, from: '14:00', to: '16:00', closesDaysBefore: 7 },
    cancelled: 'The boat is in dry dock. We hope to find a new date.',
  },
  clash: meeting(
    34,
    'Regular meeting and lecture',
    'W. Bro. Edward Lisle speaks on “The pilots and shipwrights who founded this lodge”.',
  ),
  mastersOnly: {
    type: 'other',
    title: 'Rehearsal for the Installation',
    description: 'For the officers of the coming year, and any Master Mason who can stand in.',
    location: HALL,
    minDegree: 3,
    when: { inDays: 55, from: '19:00', to: '21:00', closesDaysBefore: 1 },
  },
  installation: {
    type: 'installation',
    title: 'Installation of Bro. Bernard Okafor',
    description:
      'To install the Master Elect and invest his officers, in the presence of the ' +
      'Assistant Provincial Grand Master. The banquet follows at seven.',
    location: HALL,
    dress: 'Dinner jacket, full regalia',
    diningCost: '£48',
    guestAllowance: 4,
    when: { inDays: 62, from: '16:30', to: '22:30', closesDaysBefore: 10 },
  },
  raising: meeting(97, 'Regular meeting and Raising', 'To raise Bro. Samuel Adeyemi.'),
  festival: {
    type: 'social',
    title: 'Ladies’ Festival',
    description: 'A reception, dinner and dancing. Carriages at midnight.',
    location: 'Grand Hotel, The Esplanade, Port Averley',
    dress: 'Black tie',
    diningCost: '£65',
    guestAllowance: 7,
    when: { inDays: 143, from: '18:30', to: '23:55', closesDaysBefore: 21 },
  },
  visit: meeting(216, 'Fraternal visit from Three Oaks Lodge', 'We return their hospitality.'),
  election: meeting(300, 'Election meeting', 'To elect the Master, the Treasurer and the Tyler.'),
};
