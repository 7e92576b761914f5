import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { INSTALL_HEADER } from '#protocol/headers';
import { DAY, MINUTE, toWireTime } from '#protocol/time';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { forbiddenBy, samplesOf } from '../support/inputs-from-schemas.js';

const NO_FIELDS = { type: 'object' };

const server = await startLodgeServer();
after(server.stop);

// Each route gets a lodge of its own, as some end the caller's session or suspend the lodge.
async function newCallers() {
  server.moveClock(11 * MINUTE);
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge);
  const phone = await server.signIn(member);
  const authorization = `Bearer ${await server.adminToken(lodge)}`;
  const publish = (path, body) => server.admin(lodge, 'POST', `/admin/api/${path}`, body);
  const startAt = toWireTime(Date.now() + DAY);
  const idByNoun = {
    events: (await publish('events', { title: 'Meeting', startAt, guestAllowance: 3 })).id,
    notices: (await publish('notices', { title: 'Dues', body: 'Now payable.' })).id,
    books: (await publish('books?title=History', Buffer.from('# History'))).id,
    members: member.id,
    devices: phone.licenceId,
    lodges: lodge.lodgeId,
  };
  return {
    idByNoun,
    public: (...call) => server.request(...call, { [INSTALL_HEADER]: randomUUID() }),
    device: phone.request,
    member: phone.request,
    admin: (...call) => server.request(...call, { authorization }),
  };
}

function addressOf(url, idByNoun, query) {
  const path = url.replace(
    /(\w+)\/:\w+/g,
    (_, noun) => `${noun}/${idByNoun[noun] ?? idByNoun.members}`,
  );
  const search = new URLSearchParams(query).toString();
  return search ? `${path}?${search}` : path;
}

function passes(schema, input) {
  try {
    return Boolean(server.app.checkInput(schema, structuredClone(input)));
  } catch {
    return false;
  }
}

const apiRoutes = server.app.routeList.filter(({ schema }) => !schema?.hide);

for (const { method, url, config, schema } of apiRoutes) {
  const { querystring = NO_FIELDS, body: declaredBody } = schema;
  const bodySchema = declaredBody?.properties && declaredBody;

  test(`${method} ${url} refuses bad input with its cause, and never faults`, async () => {
    const { idByNoun, [config.access]: request } = await newCallers();
    const call = (query, body) => request(method, addressOf(url, idByNoun, query), body);
    const sample = (shape, count) => samplesOf(shape, Object.values(idByNoun), count);

    async function assertNamed(field, reply) {
      const { status, body } = await reply;
      assert.equal(status, 422, `${field}: ${JSON.stringify(body)}`);
      assert.match(body.detail, new RegExp(`^${field}\\S* \\w+ .+\\.$`));
    }

    if (url.includes('/:')) {
      await assertNamed('\\w*[iI]d', request(method, url.replace(/:\w+/g, 'x%00'), undefined));
    }
    const allowed = bodySchema && sample(bodySchema, 300).find((body) => passes(bodySchema, body));
    if (allowed) await assertNamed('extra', call({}, { ...allowed, extra: 1 }));
    for (const [field, rule] of Object.entries(bodySchema?.properties ?? {})) {
      for (const value of forbiddenBy(rule)) {
        await assertNamed(allowed ? field : '', call({}, { ...allowed, [field]: value }));
      }
    }

    const bodies = bodySchema ? sample(bodySchema) : [];
    for (const [index, query] of sample(querystring).entries()) {
      const body = bodies[index] ?? (declaredBody && Buffer.from([0xff, 0, index]));
      const reply = await call(query, body);
      const answered = reply.status < 400 || (reply.status < 500 && kindOf(reply));
      assert.ok(answered, JSON.stringify({ query, body, reply: reply.body }));
    }
  });
}
