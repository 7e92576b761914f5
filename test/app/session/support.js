import { DAY } from '#protocol/time';
import { newPhone } from '#test/app/support/phone';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';

export { newPhone, server, until };

export const GUEST = 'Ambrose Quillfeather';
export const BOOK_LINE = 'The lodge first met above a chandler’s shop.';
export const NEW_PASSWORD = 'a square and two compasses';

export const sessionOf = (phone, name) => phone.load(`Services/session/${name}`);

export const devicesOf = (lodge) => server.call('app.licences.list', lodge.actor);

export const revoke = (lodge, phone) =>
  server.call('app.licences.revoke', lodge.actor, phone.lodge(lodge.lodgeId).licenceId);

export const untilHeld = (count = 1) =>
  until(async () => (await server.proxy.heldCount()) >= count);

export const untilAccess = (phone, lodgeId, access) =>
  until(() => expect(phone.lodge(lodgeId).access).toBe(access));

export async function newMember(details) {
  const lodge = await server.addLodge();
  return { lodge, lodgeId: lodge.lodgeId, member: await server.addMember(lodge, details) };
}

/** A member of a new lodge, signed in on a new phone or on the one given. */
export async function signedIn({ phone = newPhone({ server }), ...details } = {}) {
  const visit = { ...(await newMember(details)), phone };
  await phone.signIn(visit.lodge, visit.member);
  return visit;
}

export async function onAnotherPhone(visit) {
  const phone = newPhone({ server });
  await phone.signIn(visit.lodge, visit.member);
  return { ...visit, phone };
}

/** Takes a phone as far as the code, and returns its sign-in service. */
export async function reachCodeStep(phone, { lodge, member }) {
  await phone.launch();
  const signIn = { ...sessionOf(phone, 'signIn'), ...sessionOf(phone, 'signInFlow') };
  signIn.beginSignIn(lodge);
  await signIn.submitCredentials(member);
  return signIn;
}

export async function publishEvent({ lodge, lodgeId, phone }, details) {
  const startAt = new Date(Date.now() + 300 * DAY).toISOString();
  const event = { title: 'Installation', startAt, guestAllowance: 2, ...details };
  const published = await server.admin(lodge, 'POST', '/admin/api/events', event);
  await phone.sync(lodgeId);
  return published;
}

export const attendingOf = async (lodge, event) =>
  (await server.call('app.attendance.of', lodge.actor, event.id)).attending;

/** Leaves the phone offline, holding a downloaded book and an unsent reply with a guest. */
export async function withBookAndUnsentReply(visit) {
  const { lodge, lodgeId, phone } = visit;
  const text = Buffer.from(`# History\n\n${BOOK_LINE}\n`);
  const book = await server.admin(lodge, 'POST', '/admin/api/books?title=History', text);
  const event = await publishEvent(visit);
  await phone.load('Services/content/downloads').download(lodgeId, 'book', book.id);

  await phone.setOnline(false);
  const replies = phone.load('Services/events/replies');
  await replies.attend(lodgeId, event.id);
  await replies.saveGuest(lodgeId, event.id, { name: GUEST });
  await phone.sync(lodgeId);
  return { ...visit, book, event };
}

export async function readBook({ phone, lodgeId, book }) {
  const copy = phone.record(lodgeId, 'downloads')[book.id];
  const { openCopy } = phone.load('Services/content/openCopy');
  return JSON.stringify(await openCopy(lodgeId, copy, new AbortController().signal));
}

/** The book still opens, and the reply that was waiting reaches the lodge. */
export async function expectNothingLost(visit) {
  expect(await visit.phone.sync(visit.lodgeId)).toBeNull();
  expect(await readBook(visit)).toContain(BOOK_LINE);
  expect(await attendingOf(visit.lodge, visit.event)).toMatchObject([
    { guests: [{ name: GUEST }] },
  ]);
}

/** The files and secure-store items whose names hold this id. */
export function storedUnder(phone, id) {
  const { files, keychain } = phone.dump();
  const entries = Object.entries({ ...files, ...keychain });
  return Object.fromEntries(entries.filter(([name]) => name.includes(id)));
}

/** Whether this password unlocks the lodge after a cold start with no signal. */
export async function unlocksOffline({ phone, lodge }, password) {
  await phone.setOnline(false);
  await phone.relaunch();
  await phone.unlock(lodge, { password }).catch((error) => expect(error.name).toBe('PhoneProblem'));
  return phone.lodge(lodge.lodgeId).access === 'open';
}

/** Runs `round(count)`, which returns whether it killed at that write, until no write is left. */
export async function atEveryWrite(round) {
  let count = 1;
  while (await round(count)) count += 1;
  expect(count).toBeGreaterThan(2);
}
