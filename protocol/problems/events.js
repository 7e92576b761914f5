export const eventProblems = {
  'rsvp-closed': { status: 409, title: 'RSVP closed' },
  'event-cancelled': { status: 409, title: 'The lodge has cancelled this event.' },
  'too-many-guests': { status: 409, title: 'That is more guests than the event allows.' },
  'stale-reply': { status: 409, title: 'Your reply was changed elsewhere in the meantime.' },
};
