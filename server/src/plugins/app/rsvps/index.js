import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { replyRefusal, tidyReply } from '#protocol/rsvp';
import { newId } from '#server/random';
import { listOf } from '#server/schemas';
import { firstAnswers } from './first-answers.js';
import { rsvp as rsvpSchema } from './schemas.js';
import { rsvpTable } from './table.js';

const replyIn = (input) =>
  tidyReply({
    ...input,
    guests: input.guests?.map((guest) => ({ ...guest, id: guest.id ?? newId() })),
  });

async function rsvps(app) {
  const table = rsvpTable(app.database);
  const answers = firstAnswers(app.database);

  function save(standing, reply, byLodge) {
    app.sync.touch('rsvps', standing.memberId);
    return table.save(standing, reply, byLodge);
  }

  // Returns a refusal rather than throwing it, which would undo its being remembered.
  function judge({ lodgeId, memberId, degree }, eventId, input) {
    const operation = { memberId, eventId, operationId: input.operationId };
    const first = answers.find(operation);
    if (first) return first;

    const standing = table.standing(lodgeId, eventId, memberId);
    if (!standing || standing.event.minDegree > degree) throw new Problem('not-found');

    const reply = replyIn(input);
    const refusal =
      replyRefusal({ ...standing, reply, now: Date.now() }) ??
      (input.baseRevision !== standing.before.revision &&
        new Problem('stale-reply', { current: table.find(memberId, eventId) }));
    return refusal
      ? answers.keepRefused(operation, refusal)
      : answers.keepSaved(operation, save(standing, reply, false));
  }

  function answerFor(actor, eventId, memberId, input) {
    const { title, minDegree } = app.events.get(actor, eventId);
    const { displayName, degree, endedAt } = app.members.get(actor, memberId);
    const reply = replyIn(input);
    if (reply.status === 'attending' && (degree < minDegree || endedAt)) {
      const cause = endedAt ? 'is no longer a member' : 'is below the degree of this event';
      throw Problem.invalid([{ field: 'memberId', message: `${displayName} ${cause}.` }]);
    }
    const standing = table.standing(actor.lodgeId, eventId, memberId);
    const refusal = replyRefusal({ ...standing, reply, byLodge: true });
    if (refusal) throw refusal;
    app.audit.record(actor, `Replied for ${displayName} to the event “${title}”`);
    return save(standing, reply, true);
  }

  app.sync.addCollection({
    name: 'rsvps',
    owner: 'member',
    schema: listOf(rsvpSchema),
    load: table.forMember,
  });

  app.decorate('rsvps', {
    to: table.forEvent,

    /** A member's own change. Resolves with his reply as JSON text. */
    async change(caller, eventId, input) {
      const answer = await app.sessions.writeAs(caller, () => judge(caller, eventId, input));
      if (answer.refused) throw Problem.fromJSON(JSON.parse(answer.json));
      return answer.json;
    },

    answerFor: (...details) => app.write(() => answerFor(...details)),

    /** Call inside a write that changes who may see the event. */
    touchRepliesTo(eventId) {
      for (const { memberId } of table.forEvent(eventId)) app.sync.touch('rsvps', memberId);
    },
  });
}

export default fastifyPlugin(rsvps, { name: 'rsvps', dependencies: ['sync'] });
