import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  changePassword,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

async function memberWith(factor) {
  const member = await server.addMember(lodge, { factor });
  return { member, steps: signInSteps(server, member) };
}

async function withMailDown(act) {
  server.setMailDown(true);
  await act().finally(() => server.setMailDown(false));
}

test('a sent code lasts 5 minutes, and typing it late costs no attempt', async () => {
  const { member, steps } = await memberWith('sms');
  await steps.login();
  server.moveClock(5 * MINUTE);
  const { detail, attemptsLeft } = await refused(
    'wrong-code',
    steps.code(await server.codeFor(member)),
  );
  assert.deepEqual([detail, attemptsLeft], ['That code has run out. Ask for a new one.', 3]);
  await steps.resend();
  await reaches('licence', steps.code(await server.codeFor(member)));
});

test('a sent code works once, and a resend replaces it', async () => {
  const { member, steps } = await memberWith('sms');
  await steps.login();
  const used = await server.codeFor(member);
  await reaches('licence', steps.code(used));

  await steps.login();
  const replaced = await server.codeFor(member);
  await refused('wrong-code', steps.code(used));
  server.moveClock(30 * SECOND);
  await steps.resend();
  await refused('wrong-code', steps.code(replaced));
});

test('codes are sent 30 seconds apart and five an hour, and the last still works', async () => {
  const { member, steps } = await memberWith('sms');
  const { resendAfter } = await reaches('mfa', steps.login());
  assert.ok(resendAfter > 0 && resendAfter <= 30);
  await refused('rate-limited', steps.resend());

  for (let sends = 1; sends < 5; sends += 1) {
    server.moveClock(30 * SECOND);
    await reaches('mfa', steps.resend());
  }
  server.moveClock(30 * SECOND);
  assert.match((await refused('rate-limited', steps.resend())).detail, /wait 5\d minutes/);
  await reaches('licence', steps.code(await server.codeFor(member)));

  await refused('rate-limited', steps.login());
  assert.equal(server.sent().filter(({ to }) => to === member.mobile).length, 5);
  server.moveClock(HOUR);
  await reaches('mfa', steps.login());
});

test('the mail server is down: a clear message, and no attempt or send is used', async () => {
  const { member, steps } = await memberWith('email');
  await withMailDown(async () => {
    const { detail, next } = await refused('code-not-sent', steps.login());
    assert.equal(detail, 'Your code could not be sent. Please try again.');
    assert.deepEqual([next.step, next.attemptsLeft, next.resendAfter], ['mfa', 3, 0]);
    for (let tries = 0; tries < 6; tries += 1) await refused('code-not-sent', steps.resend());

    for (const username of [member.username, 'nobody']) {
      await refused('code-not-sent', signInSteps(server, { ...member, username }).forgot());
    }
  });
  assert.equal((await reaches('mfa', steps.resend())).attemptsLeft, 3);
  await reaches('licence', steps.code(await server.codeFor(member)));
});

test('the mail server is slow: a clear message, and no attempt is used', async (t) => {
  const silent = net.createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const { CABLETOW_SMTP_URL } = server.env;
  t.after(() => server.restart({ CABLETOW_SMTP_URL }).then(() => silent.close()));
  await server.restart({ CABLETOW_SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });

  const { steps } = await memberWith('email');
  assert.equal((await refused('code-not-sent', steps.login())).next.attemptsLeft, 3);
});

test('with mail down a recovery code gets him in, and a failed notice undoes nothing', async () => {
  const { member, steps } = await memberWith('email');
  await withMailDown(async () => {
    await refused('code-not-sent', steps.login());
    await reaches('licence', steps.recoveryCode(member.recoveryCodes[0]));
    const phone = await server.newPhone().takeLicence(steps.challengeId());
    assert.equal((await changePassword(phone, member.password, NEW_PASSWORD)).status, 200);
    await assertSignedIn(phone);
  });
  await reaches('mfa', steps.login({ password: NEW_PASSWORD }));
});

test('a gateway’s error that quotes the message leaves no code in the log', async (t) => {
  const { steps } = await memberWith('sms');
  const send = t.mock.method(server.app.sms, 'send', async ({ text }) => {
    throw new Error(`Could not send: ${text}`);
  });
  await refused('code-not-sent', steps.login());
  assert.match(server.log(), /Could not send: \[code\]/);
  assert.ok(!server.log().includes(send.mock.calls[0].arguments[0].text));
});

test('mail goes without TLS only to a server that is named as this machine', async (t) => {
  const { CABLETOW_SMTP_URL } = server.env;
  t.after(() => server.restart({ CABLETOW_SMTP_URL }));
  // The same local mail server, under a spelling that counts as another host.
  const elsewhere = CABLETOW_SMTP_URL.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  const message = { to: 'arthur@lodge.example', subject: 'A code', text: '123456' };

  await server.restart({ CABLETOW_SMTP_URL: elsewhere });
  await assert.rejects(server.app.mail.send(message), { code: 'ETLS' });
});
