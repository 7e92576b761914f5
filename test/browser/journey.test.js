import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { activate, declineOffers, enterCode, enterCredentials, unlock } from './support/entry.js';
import { openStage } from './support/stage.js';

const GUESTS = ['Margaret Ellis', 'Tomás Ó Briain'];

const stage = await openStage();
const { server } = stage;
after(() => stage.close());

async function signIn(phone, member) {
  await enterCredentials(phone, member);
  await enterCode(phone, server, member);
  await declineOffers(phone);
}

test('a member activates, signs in and attends with two guests, and a restart loses nothing', async () => {
  const lodge = await stage.addSampleLodge({ events: true });
  const member = await server.addMember(lodge);
  const { id, title } = lodge.events.closesTomorrow;
  const phone = await stage.openPhone({ motion: true });
  await activate(phone, lodge);
  await signIn(phone, member);

  await phone.press(`Attend: ${title}`);
  await phone.tap(phone.page.getByText(title, { exact: true }).first());
  for (const guest of GUESTS) {
    await phone.type('Guest’s name', guest);
    await phone.press('Add guest');
    await phone.see(guest);
  }
  await phone.see('The lodge has your reply');

  await server.restart();
  const { attending } = await server.admin(lodge, 'GET', `/admin/api/events/${id}/attendance`);
  const { guests } = attending.find(({ memberId }) => memberId === member.id);
  assert.deepEqual(
    guests.map(({ name }) => name),
    GUESTS,
  );

  await phone.relaunch();
  await unlock(phone, member);
  assert.equal(await phone.control('sync', lodge.lodgeId), null);
  await phone.see('Attending with 2 guests');
  assert.deepEqual(phone.takeErrors(), []);

  const tablet = await stage.openPhone({ path: `/activate/${lodge.lodgeNumber}` });
  await tablet.press('This is my lodge');
  await signIn(tablet, member);
  await tablet.see('Attending with 2 guests');
});
