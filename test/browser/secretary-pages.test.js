import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PDFDocument } from 'pdf-lib';
import { newId } from '#server/random';
import { addBusyLodge } from '#test/server/support/busy-lodge';
import { pdfTitled } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';
import { axeFaults } from './support/axe.js';
import { launchChromium } from './support/chromium.js';
import { openDesk } from './support/desk.js';
import { addSampleLodge } from './support/sample-lodge.js';

const OWN_PASSWORD = 'walnut lantern harbour';
const ROLL = `Roll of members
Name,Email,Mobile,Degree,Joined
W.Bro. Bartholomew Featherstonehaugh-Cholmondeley,b.featherstonehaugh@correspondence.example.org,07400 123456,MM
John Smith,smiths@example.org,,FC
John Smith,,7400123457,
Total: 3`;

const server = await startLodgeServer();
const browser = await launchChromium();
after(() => browser.close().then(server.stop));

const fileOf = (name, content) => ({ name, buffer: Buffer.from(content) });

async function signedInTo(lodge) {
  const admin = await server.addMember(lodge, { displayName: 'Hugh Trevelyan', isAdmin: true });
  const desk = await openDesk(browser, server.url);
  await desk.enterPassword(lodge, admin);
  await desk.submit({ Code: await server.codeFor(admin) }, 'Continue');
  return desk;
}

test('a first sign-in, and a lodge with nothing in it yet', async () => {
  const lodge = await server.addLodge();
  const admin = await server.addMember(lodge, {
    isAdmin: true,
    factor: null,
    email: 'ap@example.org',
  });
  const { page, press, submit, check, enterPassword, scanAuthenticator } = await openDesk(
    browser,
    server.url,
  );
  await enterPassword(lodge, { ...admin, password: 'not his password' });
  await check('sign-in-refused', 'is not right');
  await enterPassword(lodge, admin);
  await submit({ 'New password': OWN_PASSWORD, 'New password again': 'another' }, 'Continue');
  await check('own-password', 'The two passwords differ.');
  await submit({ 'New password': OWN_PASSWORD, 'New password again': OWN_PASSWORD }, 'Continue');
  await check('method', 'How will you get your codes?');
  await press('Continue');
  await submit({ Code: '12' }, 'Continue');
  await check('authenticator', 'Tries left: 2');
  await scanAuthenticator();
  await check('recovery-codes', 'Your recovery codes');
  await press('I have kept them');
  await check('overview-new', 'What to do next');

  const emptyPages = {
    Events: 'No upcoming events',
    Invitations: 'Nobody is waiting',
    Devices: 'No devices yet',
    Books: 'No books yet',
    Feedback: 'No feedback yet',
    Lodge: 'no crest yet',
  };
  for (const [section, words] of Object.entries(emptyPages)) {
    await press(section);
    await check(`empty-${section}`, words);
  }

  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('button', { name: 'Menu' }).click();
  await check('menu', 'Signed in as Arthur Penrose');
  await press('Sign out');
  await check('signed-out', 'You are signed out.');
});

test('the roll, invitations, a member and his devices', async () => {
  const lodge = await addSampleLodge(server);
  await server.signIn(await server.addMember(lodge), { deviceName: 'Arthur’s iPhone' });
  const { page, press, submit, check } = await signedInTo(lodge);
  await press('Members');
  await press('Import the roll');
  await submit({ Roll: fileOf('roll.csv', 'x'.repeat(8 * 1024 * 1024)) }, 'Preview');
  await check('import-refused', 'over the limit of 2 MB');
  await submit(
    { Roll: fileOf('roll.csv', `${ROLL}\nAlan Reed,alan@,,3\nIan Vale,,,JW`) },
    'Preview',
  );
  await check('import-faults', 'Row 8: the degree “JW” is not clear');
  await press('Choose the file again');
  await submit({ Roll: fileOf('roll.csv', `${ROLL}\nArthur Penrose,,07400 123458,3`) }, 'Preview');
  await check('import-preview', 'there is another John Smith');
  await press('Import');
  await check('invitations', '3 members added, 1 changed.');
  await press('Invite them');
  await check('slips', '3 slips to print');
  assert.equal((await PDFDocument.load(await page.pdf({ format: 'A4' }))).getPageCount(), 2);
  await press('Invitations');
  await check('invitations-made', 'Slips that you made in the last hour');
  await press('Replace their invitations');
  await check('invitations-again', 'stop working');

  await press('Members');
  await check('members', 'john.smith2');
  await press('Add a member');
  await submit({ Name: 'Ian Vale', Mobile: '12', Admin: true }, 'Add him');
  await check('member-refused', '“12” is not a mobile number');
  await submit({ Mobile: '' }, 'Add him');
  await check('member-invite', 'Invite Ian Vale');
  assert.equal(server.app.members.findByName(lodge.lodgeId, 'ian.vale').isAdmin, true);
  await press('Members');
  await press('Arthur Penrose');
  await check('member', 'His devices');
  await press('End membership');
  await check('member-end', 'End the membership of Arthur Penrose?');
  await press('End his membership');
  await check('member-ended', 'Reinstate him');
  await press('Devices');
  await check('devices', 'Waiting for the phone to wipe');
});

test('events, attendance, what is published, feedback and the log', async () => {
  const lodge = await addSampleLodge(server, { roll: true, events: true, content: true });
  const phone = await server.signIn(await server.addMember(lodge));
  const body = 'Is there step-free access?\nMy guest uses a wheelchair.';
  await phone.request('POST', '/feedback', {
    id: newId(),
    category: 'question',
    subject: 'Access',
    body,
  });
  const { page, press, submit, check } = await signedInTo(lodge);
  await check('overview', 'Next events');
  await press('Events');
  await check('events', 'Cancelled');
  await press(lodge.events.closesTomorrow.title);
  await press('Answer for him: Arthur Penrose');
  await submit({ Attending: true, 'Guest’s name': 'X' }, 'Save his answer');
  await check('answer-refused', 'needs at least 2 characters');
  await submit({ 'Guest’s name': 'Xavier Holt' }, 'Save his answer');
  await check('event', 'Guest of Arthur Penrose');
  await press('Edit');
  await submit({ End: '2020-01-01T10:00' }, 'Save');
  await check('event-refused', 'End must be after the start.');

  await press('Files');
  await press('Publish a file');
  await submit(
    { Title: 'Accounts', File: fileOf('a.pdf', 'x'.repeat(8 * 1024 * 1024)) },
    'Publish',
  );
  await check('file-refused', 'The file is not a PDF');
  await submit({ File: fileOf('a.pdf', await pdfTitled('Accounts')) }, 'Publish');
  await check('files', 'The file is published.');
  await press('Notices');
  await check('notices', 'Withdraw');
  await press('Feedback');
  await check('feedback', 'Needs a reply');
  await press('Access');
  await check('feedback-reply', 'wheelchair');
  await press('Lodge');
  await check('lodge', 'Remove');
  await press('Log');
  await check('log', 'Published the file “Accounts”');
  await page.goto(`/admin/events/${newId()}`);
  await check('not-found', 'The lodge has no such event.');
});

test('axe finds nothing on any page in the server’s own route list', async () => {
  const lodge = await addBusyLodge(server, 'Harbour Light');
  const { page } = await signedInTo(lodge);
  const routes = server.app.routeList.filter(
    ({ method, url, config }) =>
      config.access === 'page' && method === 'GET' && !/\*|\.csv/.test(url),
  );
  assert.ok(routes.length > 40);
  for (const route of routes) {
    await page.goto(lodge.pathOf(route));
    assert.deepEqual([route.url, ...(await axeFaults(page))], [route.url]);
  }
});

test('a double click publishes once', async () => {
  const lodge = await server.addLodge();
  const { page, see } = await signedInTo(lodge);
  await page.goto('/admin/notices/new');
  await page.getByLabel('Title').fill('Parking');
  await page.getByLabel('Notice').fill('The yard is closed.');
  const held = await page.locator('main form').evaluate((form) => {
    const outcomes = [];
    form.addEventListener('submit', (event) => outcomes.push(event.defaultPrevented));
    form.requestSubmit();
    form.requestSubmit();
    return outcomes;
  });
  await see('The notice is published.');
  assert.deepEqual(held, [false, true]);
  assert.equal(server.app.notices.list(lodge.actor).length, 1);
});
