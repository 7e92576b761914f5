import { guestKey } from '#protocol/guests';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { guestsNamed } from '#test/support/event-fixtures';
import { newLodge, RSVP_CALL } from './support/lodge';
import { randomSequences } from './support/randomSteps';
import { watchHistory } from './support/serverHistory';
import { gist, watchedPhone } from './support/watchedPhone';

const SEED = Number(process.env.RSVP_SEED ?? 1717);
const SEQUENCES = Number(process.env.RSVP_SEQUENCES ?? 40);
const SEQUENCES_PER_LODGE = 40;

const STEPS = {
  async edit({ member, event }, { edit, waits }) {
    await member.edit(event, edit);
    if (waits) await member.idle();
  },
  async editAndLose(scene, { edit, fault }) {
    await server.proxy.add({ ...RSVP_CALL, fault, times: 1 });
    await STEPS.edit(scene, { edit, waits: true });
  },
  async editAndDie(scene, { edit, atWrite }) {
    await scene.member.phone.killAtWrite(atWrite, () => STEPS.edit(scene, { edit, waits: true }));
    await scene.member.restart();
  },
  async editAndDieWhileHeld({ member, members, event }, { edit, fault }) {
    await Promise.all(members.map((each) => each.sync()));
    if (!member.phone.network.online || members.some((each) => each.queue().waiting.length > 0))
      return;
    await server.proxy.clear();
    await server.proxy.add({ ...RSVP_CALL, fault, times: 1 });
    await member.edit(event, edit);
    if (member.queue().waiting.length === 0) return server.proxy.clear();
    await until(async () => (await server.proxy.heldCount()) > 0);
    await member.restart();
  },
  releaseHeld: () => server.proxy.release(),
  toggleSignal: ({ member: { phone } }) => phone.setOnline(!phone.network.online),
  sync: ({ member }) => member.sync(),
  secretaryAnswers: ({ world, event }, { status, names }) =>
    world.secretary
      .answerFor(event, world.member, { status, guests: guestsNamed(...names) })
      .catch(({ message }) => expect(message).toMatch(/allows|cancelled/)),
  setAllowance: ({ world, event }, { guestAllowance }) =>
    world.secretary
      .edit(event, { guestAllowance })
      .catch(({ message }) => expect(message).toMatch(/cancelled/)),
  passDeadline: ({ world, event }) => world.secretary.close(event),
  cancel: ({ world, event }) => world.secretary.cancel(event),
};

async function settle(members) {
  await server.proxy.clear();
  for (const member of members) {
    await member.phone.setOnline(true);
    if (member.queue().waiting.length > 0) await member.sync();
  }
  expect(await Promise.all(members.map((member) => member.sync()))).toEqual([null, null]);
}

function checkServer(writes) {
  const byMembers = writes.filter(({ byLodge }) => !byLodge);
  expect(new Set(byMembers.map(({ operationId }) => operationId)).size).toBe(byMembers.length);
  for (const { guests, oldGuests, allowance, wasClosed } of byMembers) {
    const keysOf = (party) => party.map(({ name }) => guestKey(name));
    expect(wasClosed).toBe(0);
    expect(new Set(keysOf(guests)).size).toBe(guests.length);
    if (guests.length > allowance)
      expect(keysOf(oldGuests)).toEqual(expect.arrayContaining(keysOf(guests)));
  }
}

function checkPhone(member, { event, line, writes }, counts) {
  const { waiting, refused } = member.queue();
  expect(waiting).toEqual([]);
  expect(gist(member.shown(event))).toBe(gist(line));
  expect(member.shown(event)?.revision).toBe(writes.at(-1)?.revision);

  for (const { id, payload } of member.finished.splice(0)) {
    const refusal = refused.find((entry) => entry.id === id);
    const later = writes.filter(({ revision }) => revision > payload.baseRevision);
    if (refusal) expect(writes.map(({ operationId }) => operationId)).not.toContain(id);
    else expect(later.map(gist)).toContain(gist(payload.reply));
    const outcome = refusal?.problemKind ?? 'saved';
    // A conflict is always with someone else's change, never with this phone's own.
    if (outcome === 'stale-reply') expect(member.operationIds).not.toContain(later[0].operationId);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
}

async function play(steps, { world, members, history, counts }) {
  const event = await world.secretary.publish({ hasMeal: true });
  await Promise.all(members.map((member) => member.sync()));
  for (const step of steps) {
    await STEPS[step.type]({ world, members, event, member: members[step.phone] }, step);
  }
  await settle(members);

  const line = await world.secretary.lineOf(event, world.member);
  const writes = history.of(event);
  checkServer(writes);
  for (const member of members) {
    checkPhone(member, { event, line, writes }, counts);
    await member.dismissAll();
  }
}

test(
  'two phones end equal to the server, within the allowance, with each change saved or reported',
  async () => {
    const history = await watchHistory(server);
    const counts = {};
    let [world, members] = [null, []];

    for (const [index, steps] of randomSequences(SEED, SEQUENCES).entries()) {
      if (index % SEQUENCES_PER_LODGE === 0) {
        members.forEach(({ phone }) => phone.kill());
        world = await newLodge();
        members = [await watchedPhone(world), await watchedPhone(world)];
      }
      await play(steps, { world, members, history, counts }).catch((cause) => {
        throw new Error(`Seed ${SEED}, sequence ${index}: ${JSON.stringify(steps)}`, { cause });
      });
    }
    history.close();

    if (process.env.RSVP_SEQUENCES) process.stdout.write(`${JSON.stringify(counts)}\n`);
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining(['saved', 'stale-reply', 'rsvp-closed']),
    );
  },
  60_000 + SEQUENCES * 5000,
);
