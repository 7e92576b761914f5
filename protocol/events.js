export const EVENT_TYPES = {
  meeting: 'Meeting',
  social: 'Social',
  installation: 'Installation',
  other: 'Other',
};

/** The most characters in each text of an event, and the largest guest allowance. */
export const EVENT_LIMITS = {
  title: 150,
  description: 5000,
  location: 300,
  dress: 200,
  diningCost: 100,
  cancelReason: 300,
  guestAllowance: 50,
};

/** A change to one of these is pointed out to members. */
export const TOLD_FIELDS = [
  'startAt',
  'endAt',
  'location',
  'rsvpDeadline',
  'guestAllowance',
  'hasMeal',
  'diningCost',
  'dress',
  'title',
  'type',
  'description',
];
