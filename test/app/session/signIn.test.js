import { MINUTE } from '#protocol/time';
import {
  atEveryWrite,
  devicesOf,
  newMember,
  newPhone,
  reachCodeStep,
  server,
  unlocksOffline,
  untilHeld,
} from './support';

async function atCodeStep(details) {
  const visit = { ...(await newMember(details)), phone: newPhone({ server }) };
  const signIn = await reachCodeStep(visit.phone, visit);
  return {
    ...visit,
    signIn,
    answer: async () => signIn.submitCode(await server.codeFor(visit.member)),
  };
}

test('of 50 wrong codes at once 3 are judged, and no restart or new challenge lifts the lock', async () => {
  const { phone, member, signIn } = await atCodeStep({ factor: 'sms' });
  const wrong = (await server.codeFor(member)) === '000000' ? '111111' : '000000';
  const tries = Array.from({ length: 50 }, () =>
    signIn.submitCode(wrong).catch(({ kind }) => kind),
  );
  expect((await Promise.all(tries)).sort()).toEqual([
    ...Array(48).fill('locked-out'),
    ...Array(2).fill('wrong-code'),
  ]);

  await server.restart();
  await phone.relaunch();
  const { lockedUntil, username } = phone.load('Services/session/signInFlow').currentFlow();
  expect(username).toBe(member.username);
  expect(lockedUntil - Date.now()).toBeGreaterThan(4 * MINUTE);
  const again = phone.load('Services/session/signIn').submitCredentials(member);
  await expect(again).rejects.toMatchObject({ kind: 'locked-out' });
});

test('the reply with the licence is lost: the retry works, with one licence', async () => {
  const visit = await atCodeStep();
  await server.proxy.add({ fault: 'lose-reply', method: 'POST', path: '/licence', times: 1 });
  await expect(visit.answer()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(visit.phone.lodge(visit.lodgeId)).toBeNull();

  await visit.signIn.claimLicence();
  expect(await devicesOf(visit.lodge)).toHaveLength(1);
  expect(await unlocksOffline(visit, visit.member.password)).toBe(true);
});

test('killed at any point while taking the licence, he gets in and has one licence', () =>
  atEveryWrite(async (count) => {
    const { phone, lodge, lodgeId, member, answer } = await atCodeStep();
    const killed = await phone.killAtWrite(count, answer);

    await phone.relaunch();
    await (phone.lodge(lodgeId) ? phone.unlock(lodge, member) : phone.signIn(lodge, member));
    expect(await phone.sync(lodgeId)).toBeNull();
    expect(await devicesOf(lodge)).toHaveLength(1);
    return killed;
  }));

test('a licence that the pinned key did not sign is refused', async () => {
  const { lodge, lodgeId, member } = await newMember();
  const { signingKey } = await server.addLodge();
  const phone = newPhone({ server });
  const signIn = await reachCodeStep(phone, { lodge: { ...lodge, signingKey }, member });

  const answer = signIn.submitCode(await server.codeFor(member));
  await expect(answer).rejects.toMatchObject({ kind: 'untrusted-lodge' });
  expect(phone.lodge(lodgeId)).toBeNull();
});

test('a sign-in that he has left takes no licence when its reply comes', async () => {
  const { lodge, signIn, answer } = await atCodeStep();
  await server.proxy.add({ fault: 'hold-reply', path: '/auth/mfa' });
  const answering = answer();
  await untilHeld();
  signIn.endSignIn();
  await server.proxy.release();
  await answering;

  expect(signIn.currentFlow()).toBeNull();
  expect(await devicesOf(lodge)).toHaveLength(0);
});

test('after a first sign-in only the password that he chose last unlocks', async () => {
  const visit = await atCodeStep({ factor: null });
  const { signIn } = visit;
  await server.proxy.add({ fault: 'lose-reply', path: '/auth/new-password', times: 1 });
  await expect(signIn.submitNewPassword('his first thought')).rejects.toThrow('Cannot reach');
  await signIn.submitNewPassword('his second thought');
  await signIn.chooseFactor('authenticator');
  await visit.answer();

  expect(signIn.currentFlow().recoveryCodes).not.toHaveLength(0);
  expect(await unlocksOffline(visit, visit.member.password)).toBe(false);
  expect(await unlocksOffline(visit, 'his first thought')).toBe(false);
  expect(await unlocksOffline(visit, 'his second thought')).toBe(true);
});
