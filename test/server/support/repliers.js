import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { bodyOf } from '#dev/http-client';
import { DAY, toWireTime } from '#protocol/time';
import { times } from '#test/support/served-lodge';

// The name tells which revision wrote it, so a reply saved in part would show.
const guestOf = (revision) => `Guest number ${revision}`;

/** A lodge with one open event and sixteen signed-in members. */
export async function addRepliers(server) {
  const lodge = await server.addLodge();
  const { id: eventId } = await server.admin(lodge, 'POST', '/admin/api/events', {
    title: 'Regular meeting',
    startAt: toWireTime(Date.now() + 7 * DAY),
    guestAllowance: 1,
  });
  const repliers = await times(16, async () => {
    const member = await server.addMember(lodge);
    return { member, phone: await server.signIn(member), eventId, revision: 0 };
  });
  return { lodge, repliers };
}

/** Has each member change his reply again and again, until stopped or cut off. */
export function keepReplying(repliers) {
  const progress = new EventEmitter();
  let acknowledged = 0;
  let stopped = false;

  async function reply(replier) {
    while (!stopped) {
      const answer = await replier.phone
        .request('PUT', `/events/${replier.eventId}/rsvp`, {
          operationId: randomUUID(),
          baseRevision: replier.revision,
          status: 'attending',
          guests: [{ name: guestOf(replier.revision + 1) }],
        })
        .catch(() => null);
      if (!answer) return;
      replier.revision = bodyOf(answer).revision;
      acknowledged += 1;
      progress.emit('reply');
    }
  }
  const finished = Promise.all(repliers.map(reply));

  return {
    async reach(count) {
      const cutOff = finished.then(() => assert.ok(acknowledged >= count, 'The replies stopped.'));
      while (acknowledged < count) await Promise.race([once(progress, 'reply'), cutOff]);
    },
    async stop() {
      stopped = true;
      await finished;
      return acknowledged;
    },
  };
}

/** Each member's saved reply is whole, and at least as new as his `revision`. */
export const assertNoneLost = (repliers) =>
  Promise.all(
    repliers.map(async (replier) => {
      const { rsvps } = bodyOf(await replier.phone.request('GET', '/sync'));
      const { revision = 0, guests = [] } = rsvps[0] ?? {};
      assert.ok(revision >= replier.revision, `Revision ${replier.revision} was lost.`);
      assert.deepEqual(
        guests.map(({ name }) => name),
        revision ? [guestOf(revision)] : [],
      );
      replier.revision = revision;
    }),
  );
