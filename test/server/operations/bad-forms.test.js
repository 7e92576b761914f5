import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#protocol/time';
import { pdfTitled } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';
import { addBusyLodge } from '../support/busy-lodge.js';
import { samplesOf } from '../support/inputs-from-schemas.js';

const FIELD_NAME = /(?<=<(?:input|select|textarea)\s[^>]*name=")(?!_csrf|file|crest)[^"]+/g;
const STATES_A_CAUSE = /class="(fault|banner bad)"|That did not work|Not found|has expired/;
// With these in the other fields, a form gets as far as judging the one that is awkward.
const SOUND_VALUES = {
  title: 'Meeting',
  type: 'meeting',
  startAt: '2099-03-24T18:30',
  guestAllowance: '1',
  minDegree: '1',
  degree: '3',
  displayName: 'Alan Reed',
  name: 'Lodge of Hope',
  timeZone: 'Europe/London',
  primaryColor: 'navy',
  accentColor: 'gold',
  category: 'minutes',
  status: 'attending',
  body: 'Dues are now payable.',
};

const part = (names, text) => `--b\r\ncontent-disposition: form-data; ${names}\r\n\r\n${text}\r\n`;
const soundParts = (_csrf) =>
  Object.entries({ _csrf, ...SOUND_VALUES })
    .map(([name, text]) => part(`name=${name}`, text))
    .join('');
const brokenBodies = (csrf) => [
  ['application/x-www-form-urlencoded', `_csrf=${csrf}&title=a&title=b&title[x]=%ff`],
  ['multipart/form-data', 'No boundary is named'],
  ['multipart/form-data; boundary=b', '--b\r\nNo headers\r\n'],
  ['multipart/form-data; boundary=b', part('name=title', 'Cut')],
  ['multipart/form-data; boundary=b', soundParts(csrf) + part('name=file; filename=a', '%PDF-Cut')],
  ['application/json', '{}'],
];

const server = await startLodgeServer();
after(server.stop);
const pdf = new Blob([await pdfTitled('Minutes')]);

function assertAnswered({ status, html }, input) {
  const answered = status < 400 || (status < 500 && STATES_A_CAUSE.test(html));
  assert.ok(answered, `${status} for ${JSON.stringify(input)}`);
}

async function tryForm(visitor, path, { uploadLimit }) {
  const names = new Set((await visitor.get(path)).html.match(FIELD_NAME));
  const file = uploadLimit && { file: pdf };
  for (const [type, body] of brokenBodies(await visitor.csrfToken())) {
    assertAnswered(await visitor.postRaw(path, body, { 'content-type': type }), body);
  }
  for (const name of names) {
    for (const text of samplesOf({ type: 'string' })) {
      const awkward = { [name]: text };
      assertAnswered(await visitor.post(path, { ...SOUND_VALUES, ...awkward, ...file }), awkward);
    }
  }
}

async function tryQuery(visitor, path, querystring) {
  for (const name of Object.keys(querystring.properties)) {
    for (const text of samplesOf({ type: 'string' })) {
      assertAnswered(await visitor.get(`${path}?${new URLSearchParams({ [name]: text })}`), text);
    }
  }
}

const pagesWithInput = server.app.routeList.filter(
  ({ config, schema }) => config.access === 'page' && (schema.body || schema.querystring),
);

for (const route of pagesWithInput) {
  test(`${route.method} ${route.url} shows the cause of bad input, and never faults`, async () => {
    server.moveClock(11 * MINUTE);
    const { visitor, pathOf } = await addBusyLodge(server, 'Sound enough words');
    const { querystring } = route.schema;
    if (route.method === 'POST') await tryForm(visitor, pathOf(route), route.config);
    else await tryQuery(visitor, pathOf(route), querystring);
  });
}

test('a mistyped address gets a page, or a problem if it is the API’s', async () => {
  const { visitor } = await addBusyLodge(server, 'Sound enough words');
  const page = await visitor.get('/admin/memebrs');
  assert.equal(page.status, 404);
  assert.match(page.html, /<p>There is no such page\.<\/p>/);
  const call = await visitor.get('/admin/api/memebrs');
  assert.equal(JSON.parse(call.html).detail, 'There is no such GET route.');
});
