import { Problem } from '#protocol/problem';

export const gist = ({ status, dining, guests } = { status: 'none', dining: false, guests: [] }) =>
  JSON.stringify([status, dining, guests.map(({ name }) => name)]);

/**
 * A member at one phone. `finished` gathers each change that left the queue with no later one to
 * carry it on: these are the ones that must have been saved or reported.
 */
export async function watchedPhone({ lodgeId, signIn }) {
  const phone = await signIn({ screens: false, biometrics: 'face' });
  await phone.load('Services/session/biometrics').enableBiometrics(lodgeId);
  await phone.sync(lodgeId);

  const finished = [];
  const operationIds = new Set();
  const queue = () => phone.load('Services/outbox').readQueue(lodgeId);
  const shown = (event) => phone.load('Services/events/stored').repliesOf(lodgeId).get(event.id);
  let latest;

  function look() {
    const last = queue().waiting.at(-1);
    if (latest && !last) finished.push(latest);
    if (last) operationIds.add(last.id);
    latest = last;
  }
  const watch = () => phone.load('Store/queryClient').queryClient.getQueryCache().subscribe(look);
  watch();

  // Gives what he does, and what he must then see. To bring guests he first has to attend.
  function tapFor(event, { type, name, place, dining }) {
    const replies = phone.load('Services/events/replies');
    const { status, guests } = shown(event) ?? {};
    const guest = guests?.[place % guests.length];
    const hasName = { guests: expect.arrayContaining([expect.objectContaining({ name })]) };
    if (type === 'decline') return [replies.decline, null, { status: 'declined', guests: [] }];
    if (status !== 'attending') return [replies.attend, null, { status: 'attending' }];
    if (type === 'addGuest') return [replies.saveGuest, { name }, hasName];
    if (type === 'renameGuest') return [replies.saveGuest, { ...guest, name }, hasName];
    if (guest)
      return [replies.removeGuest, guest.id, { guests: expect.not.arrayContaining([guest]) }];
    return [replies.setDining, Boolean(dining), { dining: Boolean(dining) }];
  }

  return {
    phone,
    finished,
    operationIds,
    queue,
    shown,
    sync: () => phone.load('Services/sync').syncLodge(lodgeId),

    async edit(event, edit) {
      const [action, detail, outcome] = tapFor(event, edit);
      const refusal = await action(lodgeId, event.id, detail).catch((error) => error);
      if (refusal) expect(refusal).toBeInstanceOf(Problem);
      else expect(shown(event)).toMatchObject(outcome);
    },

    /** Resolves when no sync is under way. */
    idle: () =>
      new Promise((resolve) => {
        const { store } = phone.load('Store/store');
        const check = () => {
          if (store.getState().sessions.open[lodgeId].syncing) return;
          stop();
          resolve();
        };
        const stop = store.subscribe(check);
        setImmediate(check);
      }),

    async restart() {
      await phone.relaunch();
      expect(await phone.load('Services/session/unlock').unlockWithBiometrics()).toBe('unlocked');
      look();
      watch();
    },

    async dismissAll() {
      const { dismissRefusal } = phone.load('Services/outbox');
      for (const { id } of queue().refused) await dismissRefusal(lodgeId, id);
    },
  };
}
