import { eventFields } from '#server/pages/event-fields';
import { addForm, addPage } from '#server/pages/forms';
import { linkToEvent } from '#server/pages/links';
import {
  eventCancellation,
  eventEdit,
  eventQuery,
  newEvent,
} from '#server/plugins/app/events/schemas';
import { toWallTime } from '#server/plugins/app/events/wall-time';

const TIMES = ['startAt', 'endAt', 'rsvpDeadline'];

const dayOf = (wallTime) => wallTime.split('T')[0];

/** Times left out of an edit move with the start. */
function withoutTimesLeftBehind(input, shown) {
  if (dayOf(input.startAt) === dayOf(shown.startAt)) return input;
  return Object.fromEntries(Object.entries(input).filter(([name, value]) => value !== shown[name]));
}

export default async function eventPages(app) {
  function wallTimesOf(event) {
    const { timeZone } = app.lodges.byId(event.lodgeId);
    return Object.fromEntries(TIMES.map((name) => [name, toWallTime(event[name], timeZone)]));
  }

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
      return {
        title: 'Edit the event',
        intro:
          'Members see what has changed, and their replies are kept. If you move the start to ' +
          'another day, an end or deadline that you leave alone moves with it.',
        back: linkToEvent(event),
        fields: eventFields(app.files.list(actor)),
        values: { ...event, ...wallTimesOf(event) },
        button: 'Save',
      };
    },
    async submit(input, { actor, params }) {
      const shown = wallTimesOf(app.events.get(actor, params.id));
      await app.events.edit(actor, params.id, withoutTimesLeftBehind(input, shown));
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
