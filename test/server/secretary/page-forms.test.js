import assert from 'node:assert/strict';
import fs from 'node:fs';
import http from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { MAX_DOCUMENT_BYTES } from '#protocol/content';
import { bookOf, lineOfChapter, pdfTitled } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';
import { adminVisitor } from '../support/page-visitor.js';

const MEETING = {
  title: 'Regular meeting',
  type: 'meeting',
  startAt: '2099-07-14T18:30',
  endAt: '2099-07-14T22:00',
  rsvpDeadline: '2099-07-10T12:00',
  guestAllowance: 3,
  minDegree: 1,
  diningCost: '£32',
};

const server = await startLodgeServer();
after(() => server.stop());
const { app } = server;
const lodge = await server.addLodge();
const { actor } = lodge;
const visitor = await adminVisitor(server, lodge);

async function publishMeeting() {
  const { path } = await visitor.post('/admin/events/new', MEETING);
  return { path, event: () => app.events.get(actor, path.split('/').at(-1)) };
}

test('an event is published in the lodge’s time, moved whole to another day, and cancelled', async () => {
  const { path, event } = await publishMeeting();
  const times = () =>
    [event().startAt, event().endAt, event().rsvpDeadline].map((at) => at.slice(5, 16));
  assert.deepEqual(times(), ['07-14T17:30', '07-14T21:00', '07-10T11:00']);
  assert.equal(event().hasMeal, true);

  await visitor.post(`${path}/edit`, { ...MEETING, startAt: '2099-07-14T18:00' });
  assert.deepEqual(times(), ['07-14T17:00', '07-14T21:00', '07-10T11:00']);
  await visitor.post(`${path}/edit`, { ...MEETING, startAt: '2099-07-07T18:00', diningCost: '' });
  assert.deepEqual(times(), ['07-07T17:00', '07-07T21:00', '07-03T11:00']);
  assert.deepEqual([event().hasMeal, event().diningCost], [false, '']);

  const { html } = await visitor.post(`${path}/cancel`, { reason: 'Snow' });
  assert.match(html, /This event is cancelled.<\/strong> Snow/);
});

test('a refused form keeps what was typed, and names the field by its label', async () => {
  const { status, html } = await visitor.post('/admin/events/new', {
    ...MEETING,
    guestAllowance: 99,
  });
  assert.equal(status, 422);
  assert.match(html, /id="guestAllowance-fault">Guests for each member must be 50 or less/);
  assert.match(html, /value="Regular meeting"/);
});

test('an answer for a member keeps his guests’ ids, and a refusal marks the right place', async () => {
  const { path, event } = await publishMeeting();
  const { id } = await server.addMember(lodge);
  const answer = (fields) =>
    visitor.post(`${path}/replies/${id}`, { status: 'attending', ...fields });
  const guests = () => app.attendance.of(actor, event().id).attending[0].guests;

  const { html } = await answer({ 'guests.1.name': 'Ann Lee', 'guests.2.name': 'ann lee' });
  assert.match(html, /id="guests.2.name-fault">Ann Lee is already on the guest list/);
  await answer({ 'guests.0.name': 'Ann Lee', 'guests.2.name': 'Bob Ray' });
  const [, bob] = guests();
  await answer({
    'guests.1.name': 'Rob Ray',
    'guests.1.dining': 'on',
    'guests.1.dietaryNeeds': 'Vegan',
  });
  assert.deepEqual(guests(), [{ ...bob, name: 'Rob Ray', dining: true, dietaryNeeds: 'Vegan' }]);
});

test('a book is stored encrypted, replaced, edited and withdrawn', async () => {
  await visitor.post('/admin/books/new', {
    title: 'Guide',
    minDegree: 2,
    file: new Blob([bookOf(400)]),
  });
  const [{ id, objectKey }] = app.books.list(actor);
  assert.ok(!fs.readFileSync(app.blobs.pathOf(objectKey)).includes(lineOfChapter(1)));

  await visitor.post(`/admin/books/${id}/replace`, { file: new Blob([await pdfTitled('Guide')]) });
  assert.match((await visitor.get(`/admin/books/${id}/edit`)).html, /value="2" selected/);
  await visitor.post(`/admin/books/${id}/edit`, { title: 'The Guide', minDegree: 3 });
  const { title, minDegree, version, mimeType } = app.books.get(actor, id);
  assert.deepEqual([title, minDegree, version, mimeType], ['The Guide', 3, 2, 'application/pdf']);
  assert.match((await visitor.post(`/admin/books/${id}/withdraw`)).html, /No books yet/);
});

test('a missing or oversized file is refused beside its field, and nothing is kept', async () => {
  const details = { title: 'Minutes', category: 'minutes', minDegree: 1 };
  const oversized = new Blob(['%PDF-1.7\n', Buffer.alloc(MAX_DOCUMENT_BYTES)]);
  for (const [upload, cause] of [
    [{}, 'is empty'],
    [{ file: oversized }, 'is over the limit of 100 MB'],
  ]) {
    const { html } = await visitor.post('/admin/files/new', { ...details, ...upload });
    assert.ok(html.includes(`id="file-fault">The file ${cause}`), cause);
  }
  assert.deepEqual(fs.readdirSync(app.settings.blobFolder), []);
});

test('an upload that is cut off publishes nothing', { timeout: 60_000 }, async () => {
  const form = new FormData();
  const details = {
    _csrf: await visitor.csrfToken(),
    title: 'Half',
    minDegree: 1,
    file: new Blob([bookOf(400)]),
  };
  for (const [name, value] of Object.entries(details)) form.append(name, value);
  const encoded = new Response(form);
  const headers = { ...Object.fromEntries(encoded.headers), cookie: visitor.cookieHeader() };
  const upload = http.request(`${server.url}/admin/books/new`, { method: 'POST', headers });
  upload.on('error', () => {}).write(Buffer.from(await encoded.arrayBuffer()).subarray(0, -1000));

  const hasBlob = () => fs.readdirSync(app.settings.blobFolder).length > 0;
  while (!hasBlob()) await delay(10);
  upload.destroy();
  while (hasBlob() && app.books.list(actor).length === 0) await delay(10);
  assert.deepEqual(app.books.list(actor), []);
});

test('a notice, a reply to feedback and the lodge’s look reach a member’s phone', async () => {
  const phone = await server.signIn(await server.addMember(lodge));
  const message = {
    id: 'feedback-1',
    category: 'question',
    subject: 'Parking',
    body: 'Where do I park?',
  };
  await phone.request('POST', '/feedback', message);
  await visitor.post(`/admin/feedback/${message.id}`, { reply: 'In the yard.' });
  await visitor.post('/admin/notices/new', {
    title: 'Dues',
    body: 'Now due.\r\nThank you.',
    minDegree: 1,
  });
  const { name, timeZone, accentColor } = lodge;
  await visitor.post('/admin/lodge', {
    name,
    timeZone,
    accentColor,
    primaryColor: '#800020',
    secretaryName: 'Hugh',
  });
  const crest = await (await fetch(`${server.url}/admin/assets/mark.png`)).blob();
  await visitor.post('/admin/lodge/crest', { crest });

  const { body } = await phone.request('GET', '/sync');
  assert.equal(body.feedback[0].reply, 'In the yard.');
  assert.equal(body.notices[0].body, 'Now due.\nThank you.');
  assert.deepEqual([body.lodge.primaryColor, body.lodge.secretary.name], ['#800020', 'Hugh']);
  assert.equal((await (await fetch(body.lodge.crestUrl)).blob()).size, crest.size);
  await visitor.post('/admin/lodge/crest/remove');
  assert.equal(app.lodges.get(actor).crestUrl, null);
});

test('a second factor is reset, a membership ended and restored, and the last admin kept', async () => {
  const { id } = await server.addMember(lodge);
  await visitor.post(`/admin/members/${id}/reset-second-factor`);
  assert.match((await visitor.post(`/admin/members/${id}/end`)).html, /A member until/);
  await visitor.post(`/admin/members/${id}/reinstate`);
  const { mfaEnrolled, passwordState, endedAt } = app.members.byId(id);
  assert.deepEqual([mfaEnrolled, passwordState, endedAt], [false, 'own', null]);

  const admin = app.members.list(actor).find(({ isAdmin }) => isAdmin);
  assert.match(
    (await visitor.post(`/admin/members/${admin.id}/end`)).html,
    /A lodge needs an admin/,
  );
});
