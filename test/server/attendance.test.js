import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { guestsNamed, secretaryOf } from '#test/support/event-fixtures';
import { startLodgeServer } from '#test/support/lodge-server';

const server = await startLodgeServer();
after(() => server.stop());

async function eventWith(replies, details) {
  const lodge = await server.addLodge();
  const secretary = secretaryOf(server, lodge);
  const event = await secretary.publish({ diningCost: '£32', ...details });
  const members = {};
  for (const [displayName, reply] of Object.entries(replies)) {
    members[displayName] = await server.addMember(lodge, { displayName });
    await secretary.answerFor(event, members[displayName], { status: 'attending', ...reply });
  }
  const csv = () => server.admin(lodge, 'GET', `/admin/api/events/${event.id}/attendance.csv`);
  return { lodge, secretary, event, members, csv };
}

const REPLIES = {
  'Zach Young': { dining: false, dietaryNeeds: 'Vegan' },
  'Émile Fournier': {
    dietaryNeeds: 'No nuts, "ever"',
    guests: [
      { name: '李明', dietaryNeeds: 'Halal' },
      { name: 'Søren Ødegård', dining: false },
    ],
  },
  'Alan Brook': { status: 'declined' },
};

test('the totals count members and guests, and who of them is dining', async () => {
  const { secretary, event } = await eventWith(REPLIES);
  const { totals, attending, noReply } = await secretary.attendance(event);
  assert.deepEqual(totals, {
    attending: 2,
    guests: 2,
    present: 4,
    dining: 2,
    apologies: 1,
    noReply: 1,
    guestsOverAllowance: 0,
    excluded: 0,
  });
  assert.deepEqual(
    [...attending, ...noReply].map(({ displayName }) => displayName),
    ['Émile Fournier', 'Zach Young', 'Test Secretary'],
  );
  assert.deepEqual((await secretary.list('all'))[0].totals, totals);
});

test('nobody dines until there is a meal, and a member who leaves is shown but not counted', async () => {
  const { lodge, secretary, event, members } = await eventWith(REPLIES, { diningCost: '' });
  const dining = async () => (await secretary.attendance(event)).totals.dining;
  assert.equal(await dining(), 0);
  await secretary.edit(event, { hasMeal: true });
  assert.equal(await dining(), 2);

  await server.app.members.end(lodge.actor, members['Émile Fournier'].id);
  const { totals, excluded } = await secretary.attendance(event);
  assert.deepEqual([totals.present, totals.dining, excluded[0].guests.length], [1, 0, 2]);
  assert.match(excluded[0].note, /no longer a member/);
});

test('the CSV is marked as UTF-8, with guests under their host and the totals last', async () => {
  const bytes = await (await eventWith(REPLIES)).csv();
  assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(bytes.subarray(3).toString().split('\r\n'), [
    'Name,Guest of,Reply,Attending,Dining,Dietary needs,Note',
    'Émile Fournier,,Attending,1,1,"No nuts, ""ever""",',
    '李明,Émile Fournier,Attending,1,1,Halal,',
    'Søren Ødegård,Émile Fournier,Attending,1,0,,',
    'Zach Young,,Attending,1,0,,',
    'Alan Brook,,Apologies,0,0,,',
    'Test Secretary,,No reply,0,0,,',
    'Total,,,4,2,,"Members 2, guests 2, apologies 1, no reply 1"',
    '',
  ]);
});

test('no cell of the CSV reads as a formula, whichever separator Excel expects', async () => {
  const guests = guestsNamed(
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(1)',
    ' \t=1+2',
    '＝1+3',
    'Al;=1+1',
    'Bo\n=1+1',
  );
  const { csv } = await eventWith(
    { '=Host Name': { guests, dietaryNeeds: '=2*2' } },
    { guestAllowance: 9 },
  );
  const text = (await csv()).toString();
  const rows = parse(text, { bom: true });
  assert.equal(rows.length, guests.length + 4);
  for (const cell of [...rows.flat(), ...text.split(/[;\n]/)]) {
    assert.doesNotMatch(cell, /^[\s"]*[=+@＝-]/);
  }
});
