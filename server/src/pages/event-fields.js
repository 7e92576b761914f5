import { EVENT_TYPES } from '#protocol/events';
import { minDegreeField } from './fields.js';

const time = { type: 'datetime-local', half: true };

export const eventFields = (files) => [
  { name: 'title', label: 'Title', half: true },
  { name: 'type', label: 'Type', options: Object.entries(EVENT_TYPES), half: true },
  { name: 'startAt', label: 'Start', ...time, hint: 'In the lodge’s own time.' },
  { name: 'endAt', label: 'End', ...time, optional: true, hint: 'If empty, three hours later.' },
  { name: 'location', label: 'Place', optional: true, hint: 'An address that a map can find.' },
  { name: 'description', label: 'Description', type: 'textarea', optional: true },
  { name: 'dress', label: 'Dress', optional: true, half: true },
  {
    name: 'summonsFileId',
    label: 'Summons',
    options: [['', 'None'], ...files.map(({ id, title }) => [id, title])],
    hint: 'One of the lodge’s published files.',
    optional: true,
    half: true,
  },
  { heading: 'Replies and dining' },
  {
    name: 'rsvpDeadline',
    label: 'Reply deadline',
    ...time,
    optional: true,
    hint: 'If empty, the start.',
  },
  { name: 'guestAllowance', label: 'Guests for each member', type: 'number', half: true },
  minDegreeField,
  { name: 'diningCost', label: 'Dining cost', optional: true, half: true },
  { name: 'hasMeal', label: 'There is a meal: ask who is dining', type: 'checkbox' },
];
