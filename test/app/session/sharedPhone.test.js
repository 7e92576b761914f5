import {
  atEveryWrite,
  attendingOf,
  devicesOf,
  expectNothingLost,
  reachCodeStep,
  server,
  sessionOf,
  signedIn,
  storedUnder,
  until,
  withBookAndUnsentReply,
} from './support';

/** One member has signed out, leaving a book and an unsent reply, and another has typed his code. */
async function handedOver() {
  const visit = await withBookAndUnsentReply(await signedIn());
  const { phone, lodge, lodgeId } = visit;
  const { licenceId } = phone.lodge(lodgeId);
  await sessionOf(phone, 'signOut').signOut(lodgeId);
  await phone.setOnline(true);
  const brother = await server.addMember(lodge, { displayName: 'Edwin Marsh' });
  const signIn = await reachCodeStep(phone, { lodge, member: brother });
  const code = await server.codeFor(brother);
  return { ...visit, licenceId, letBrotherIn: () => signIn.submitCode(code) };
}

const untilDevicesAre = (lodge, statuses) =>
  until(async () => {
    expect((await devicesOf(lodge)).map(({ status }) => status).sort()).toEqual(statuses);
  });

test('another member sees nothing of the first and sends none of his queue, which waits for him', async () => {
  const visit = await handedOver();
  const { phone, lodge, lodgeId, member, event } = visit;
  await visit.letBrotherIn();
  await phone.sync(lodgeId);

  expect(phone.record(lodgeId, 'member').displayName).toBe('Edwin Marsh');
  expect(phone.record(lodgeId, 'downloads') ?? {}).toEqual({});
  expect(phone.lodge(lodgeId).unsentCount).toBe(0);
  expect(await attendingOf(lodge, event)).toHaveLength(0);

  await sessionOf(phone, 'signOut').signOut(lodgeId);
  await phone.signIn(lodge, member);
  await expectNothingLost(visit);
  await untilDevicesAre(lodge, ['signedIn', 'signedOut']);
});

test('killed at any point of the handover, the first member has lost nothing', () =>
  atEveryWrite(async (count) => {
    const visit = await handedOver();
    const killed = await visit.phone.killAtWrite(count, visit.letBrotherIn);
    await visit.phone.relaunch();
    await visit.phone.signIn(visit.lodge, visit.member);
    await expectNothingLost(visit);
    return killed;
  }));

test('revoking the absent member’s licence wipes his data alone', async () => {
  const { phone, lodge, lodgeId, licenceId, letBrotherIn } = await handedOver();
  await letBrotherIn();
  await server.call('app.licences.revoke', lodge.actor, licenceId);
  await phone.background();
  await phone.foreground();

  await untilDevicesAre(lodge, ['signedIn', 'wiped']);
  await until(() => expect(storedUnder(phone, licenceId)).toEqual({}));
  expect(await phone.sync(lodgeId)).toBeNull();
});

test('removing the lodge wipes both members, and gives up both licences', async () => {
  const { phone, lodge, lodgeId, letBrotherIn } = await handedOver();
  await letBrotherIn();
  await sessionOf(phone, 'wipe').removeLodge(lodgeId);

  expect(phone.dump().files).toEqual({});
  await untilDevicesAre(lodge, ['wiped', 'wiped']);
  await until(() => expect(phone.dump().keychain).toEqual({}));
});
