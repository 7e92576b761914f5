import { EVENT_TYPES } from '#protocol/events';
import { minDegreeField } from '#server/pages/fields';
import { addForm, addPage } from '#server/pages/forms';
import { linkToEvent } from '#server/pages/links';
import {
  eventCancellation,
  eventEdit,
  eventQuery,
  newEvent,
} from '#server/plugins/app/events/schemas';
import { toWallTime } from '#server/plugins/app/events/wall-time';

const time = { type: 'datetime-local', half: true };

const eventFields = (files) => [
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

export default async function eventPages(app) {
  const listing = { summary: 'List the events', query: eventQuery };
  addPage(app, '/admin/events', listing, ({ actor, query: { when = 'upcoming' } }, reply) =>
    reply.page('events', { when, events: app.events.list(actor, { when }) }),
  );

  addForm(app, '/admin/events/new', {
    summary: 'Publish an event',
    schema: newEvent,
    describe: ({ actor }) => ({
      title: 'Publish an event',
      back: { href: '/admin/events', label: 'Events' },
      fields: eventFields(app.files.list(actor)),
      values: { guestAllowance: 0, minDegree: 1 },
      button: 'Publish',
    }),
    async submit(input, { actor }) {
      // Left unticked, the meal follows from whether a dining cost was given.
      const event = await app.events.publish(actor, {
        ...input,
        hasMeal: input.hasMeal || undefined,
      });
      return { to: linkToEvent(event).href, outcome: 'The event is published.' };
    },
  });

  addForm(app, '/admin/events/:id/edit', {
    summary: 'Edit an event',
    schema: eventEdit,
    describe({ actor, params }) {
      const event = app.events.get(actor, params.id);
      const { timeZone } = app.lodges.byId(actor.lodgeId);
      const times = ['startAt', 'endAt', 'rsvpDeadline'].map((name) => [
        name,
        toWallTime(event[name], timeZone),
      ]);
      return {
        title: 'Edit the event',
        intro: 'Members see what has changed, and their replies are kept.',
        back: linkToEvent(event),
        fields: eventFields(app.files.list(actor)),
        values: { ...event, ...Object.fromEntries(times) },
        button: 'Save',
      };
    },
    async submit(input, { actor, params }) {
      await app.events.edit(actor, params.id, input);
      return { outcome: 'The event is saved.' };
    },
  });

  addForm(app, '/admin/events/:id/cancel', {
    summary: 'Cancel an event',
    schema: eventCancellation,
    describe({ actor, params }) {
      const event = app.events.get(actor, params.id);
      return {
        title: `Cancel “${event.title}”?`,
        back: linkToEvent(event),
        explanation: 'Members are told, and can no longer reply. This cannot be undone.',
        fields: [{ name: 'reason', label: 'Reason', optional: true, hint: 'Members see this.' }],
        button: 'Cancel the event',
        danger: true,
      };
    },
    async submit(input, { actor, params }) {
      await app.events.cancel(actor, params.id, input);
      return {};
    },
  });
}
