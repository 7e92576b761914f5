import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { adminRequester } from '#dev/admin-client';
import { pdfTitled } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';
import { addBusyLodge } from '../support/busy-lodge.js';
import { newVisitor } from '../support/page-visitor.js';

const MARKUP = '=1+1"></textarea></title><xss>';
const ESCAPED = '=1+1&quot;&gt;&lt;/textarea&gt;&lt;/title&gt;&lt;xss&gt;';
const THEIR_WORDS = 'Belongs to the other lodge';
const ANY_FIELDS = {
  title: 'Mine',
  body: 'Mine',
  reply: 'Mine',
  displayName: 'Mine',
  status: 'declined',
};

const server = await startLodgeServer();
after(() => server.stop());
const ours = await addBusyLodge(server, MARKUP);
const theirs = await addBusyLodge(server, THEIR_WORDS);
const pdf = await pdfTitled('Mine');

const routesOf = (access) => server.app.routeList.filter(({ config }) => config.access === access);
const pages = routesOf('page');
const signedInPages = pages.filter(({ config }) => !config.signedOut);
const takesId = ({ url }) => url.includes(':');
const nameOf = ({ method, url }) => `${method} ${url}`;
const countWrites = () => server.app.database.prepare('SELECT total_changes()').pluck().get();

function visit(visitor, lodge, route, fields, headers) {
  if (route.method === 'GET') return visitor.get(lodge.pathOf(route));
  const file = route.config.uploadLimit && { file: new Blob([pdf]) };
  return visitor.post(lodge.pathOf(route), { ...ANY_FIELDS, ...fields, ...file }, headers);
}

async function walkWithNoWrite(routes, attempt) {
  assert.ok(routes.length > 15);
  const writes = countWrites();
  for (const route of routes) await attempt(route);
  assert.equal(countWrites(), writes);
}

test('only signing in and the assets are open without a session', async () => {
  const open = pages.filter(({ config }) => config.signedOut);
  assert.deepEqual(
    open.filter(({ url }) => !/^\/admin\/(sign-in|assets)/.test(url)),
    [],
  );
  for (const token of [undefined, 'made-up', ours.phone.sessionToken]) {
    await walkWithNoWrite(signedInPages, async (route) => {
      const { path } = await visit(newVisitor(server, token), ours, route);
      assert.equal(path, '/admin/sign-in', nameOf(route));
    });
  }
});

test('every form refuses a missing token, another browser’s, and one sent from another site', async () => {
  const forgeries = [
    [{ _csrf: '' }],
    [{ _csrf: await theirs.visitor.csrfToken() }],
    [{}, { 'sec-fetch-site': 'same-site' }],
  ];
  await walkWithNoWrite(
    pages.filter(({ method }) => method !== 'GET'),
    async (route) => {
      for (const forgery of forgeries) {
        const { status } = await visit(ours.visitor, ours, route, ...forgery);
        assert.equal(status, 403, nameOf(route));
      }
    },
  );
});

test('no page shows or changes a thing of another lodge', () =>
  walkWithNoWrite(pages.filter(takesId), async (route) => {
    const { status, html } = await visit(ours.visitor, theirs, route);
    assert.equal(status, 404, nameOf(route));
    assert.ok(!html.includes(THEIR_WORDS), nameOf(route));
  }));

test('no route of the admin API shows or changes a thing of another lodge', async () => {
  const request = adminRequester(server.url, await server.adminToken(ours));
  await walkWithNoWrite(routesOf('admin').filter(takesId), async (route) => {
    const known = route.schema.body?.properties;
    const fields = Object.entries(ANY_FIELDS).filter(([name]) => known?.[name]);
    const body = known ? Object.fromEntries(fields) : route.method === 'PUT' ? pdf : undefined;
    const attempt = request(route.method, theirs.pathOf(route), body);
    await assert.rejects(attempt, { kind: 'not-found' }, nameOf(route));
  });
  for (const route of routesOf('admin').filter((each) => each.method === 'GET' && !takesId(each))) {
    assert.ok(!JSON.stringify(await request('GET', route.url)).includes(THEIR_WORDS));
  }
});

test('an event takes neither a member nor a summons from another lodge', async () => {
  const event = `events/${ours.ids.events}`;
  const reply = { status: 'attending' };
  const page = await ours.visitor.post(`/admin/${event}/replies/${theirs.ids.members}`, reply);
  assert.equal(page.status, 404);
  await assert.rejects(
    server.admin(ours, 'PUT', `/admin/api/${event}/rsvps/${theirs.ids.members}`, reply),
    { kind: 'not-found' },
  );
  await assert.rejects(
    server.admin(ours, 'PATCH', `/admin/api/${event}`, { summonsFileId: theirs.ids.files }),
    /not one of the lodge’s files/,
  );
});

test('every page keeps markup as text, under a policy that allows nothing inline', async () => {
  const shown = signedInPages.filter(
    ({ method, url }) => method === 'GET' && !/\.csv|recovery-codes/.test(url),
  );
  await walkWithNoWrite(shown, async (route) => {
    const { status, headers, html } = await visit(ours.visitor, ours, route);
    assert.equal(status, 200, nameOf(route));
    assert.ok(html.includes(ESCAPED) && !html.includes(THEIR_WORDS), nameOf(route));
    assert.doesNotMatch(
      html,
      /<xss|<style|<script>| style=|undefined|\bnull\b|\bfalse\b/,
      nameOf(route),
    );
    assert.match(headers.get('content-security-policy'), /^default-src 'none';(?!.*unsafe)/);
    assert.equal(headers.get('cache-control'), 'no-store');
  });
});

test('markup stays text in a refused form, a search and a refused roll', async () => {
  const replies = [
    await ours.visitor.post('/admin/members/new', {
      displayName: MARKUP,
      degree: 1,
      email: MARKUP,
    }),
    await ours.visitor.post('/admin/members/import', {
      file: new Blob([`Name,Degree\nA B,${MARKUP}`]),
    }),
    await ours.visitor.get(`/admin/members?${new URLSearchParams({ find: MARKUP })}`),
    await newVisitor(server).post('/admin/sign-in', {
      lodgeNumber: MARKUP,
      username: MARKUP,
      password: 'x',
    }),
  ];
  for (const { html, path } of replies) {
    assert.ok(html.split('<main')[1].includes(ESCAPED), path);
    assert.doesNotMatch(html, /<xss/i, path);
  }
});

test('markup stays text in an invitation mail, and a formula in the attendance download', async () => {
  await ours.visitor.post('/admin/invitations/again', { by: 'email' });
  const mail = server.sent().findLast(({ to }) => to === 'new@lodge.example');
  assert.ok(mail.html.includes(ESCAPED) && !mail.html.includes('<xss'));

  const { html: csv } = await ours.visitor.get(`/admin/events/${ours.ids.events}/attendance.csv`);
  const [host, guest] = parse(csv, { columns: true, bom: true });
  assert.deepEqual([host.Name, guest.Name, guest['Dietary needs']], Array(3).fill(`'${MARKUP}`));
});
