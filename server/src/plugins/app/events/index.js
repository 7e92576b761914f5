import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { toWireTime } from '#protocol/time';
import { newId } from '#server/random';
import { listOf } from '#server/schemas';
import { changesBetween, detailsOf } from './revise.js';
import { event as eventSchema } from './schemas.js';
import { eventTable } from './table.js';

async function events(app) {
  const table = eventTable(app.database);
  const zoneOf = (actor) => app.lodges.byId(actor.lodgeId).timeZone;

  function get(actor, id) {
    const event = table.find(actor.lodgeId, id);
    if (!event) throw new Problem('not-found', { detail: 'The lodge has no such event.' });
    return event;
  }

  function checkSummons(actor, fileId) {
    if (fileId && !app.files.list(actor).some(({ id }) => id === fileId)) {
      const message = 'summonsFileId is not one of the lodge’s files.';
      throw Problem.invalid([{ field: 'summonsFileId', message }]);
    }
  }

  function save(actor, event, { verb, isNews }) {
    const { id, lodgeId, minDegree } = event;
    table.save(event);
    app.sync.touch('events', lodgeId);
    app.audit.record(actor, `${verb} the event “${event.title}”`);
    if (isNews && Date.parse(event.endAt) > Date.now()) {
      app.announcements.add({ lodgeId, itemType: 'event', itemId: id, minDegree });
    }
    return event;
  }

  function publish(actor, input) {
    const event = {
      id: newId(),
      lodgeId: actor.lodgeId,
      ...detailsOf(input, zoneOf(actor)),
      publishedAt: toWireTime(Date.now()),
      cancelled: false,
      cancelReason: '',
      changes: [],
    };
    checkSummons(actor, event.summonsFileId);
    return save(actor, event, { verb: 'Published', isNews: true });
  }

  function edit(actor, id, input) {
    const before = get(actor, id);
    if (before.cancelled) throw new Problem('event-cancelled');
    const details = detailsOf(input, zoneOf(actor), before);
    const differs = (field) => details[field] !== before[field];
    if (!Object.keys(details).some(differs)) return before;

    if (differs('summonsFileId')) checkSummons(actor, details.summonsFileId);
    if (differs('minDegree')) {
      app.announcements.setDegree(id, details.minDegree);
      app.rsvps.touchRepliesTo(id);
    }
    const changes = changesBetween(before, details);
    const earlier = before.changes.filter(({ field }) => !differs(field));
    const isNews =
      details.minDegree < before.minDegree ||
      changes.some(({ field }) => !['title', 'type', 'description'].includes(field));
    const event = { ...before, ...details, changes: [...earlier, ...changes] };
    return save(actor, event, { verb: 'Changed', isNews });
  }

  function cancel(actor, id, reason) {
    const before = get(actor, id);
    const cancelReason = reason?.trim() ?? before.cancelReason;
    if (before.cancelled && cancelReason === before.cancelReason) return before;
    const event = { ...before, cancelled: true, cancelReason };
    return save(actor, event, { verb: 'Cancelled', isNews: !before.cancelled });
  }

  app.sync.addCollection({
    name: 'events',
    owner: 'lodge',
    schema: listOf(eventSchema),
    load: ({ lodgeId, degree }) => table.list(lodgeId, { degree }),
  });

  app.decorate('events', {
    get,
    publish: (actor, input) => app.write(() => publish(actor, input)),
    edit: (actor, id, input) => app.write(() => edit(actor, id, input)),
    cancel: (actor, id, input) => app.write(() => cancel(actor, id, input?.reason)),

    list(actor, { when = 'all', first } = {}) {
      const span = { upcoming: { endsAfter: Date.now() }, past: { endsBy: Date.now() }, all: {} };
      const found = app.attendance.withTotals(
        actor,
        table.list(actor.lodgeId, { ...span[when], first }),
      );
      return when === 'past' ? found.reverse() : found;
    },
  });
}

export default fastifyPlugin(events, { name: 'events', dependencies: ['sync'] });
