import { activate, atHomeOf } from '#test/app/support/journeys';
import { newPhone } from '#test/app/support/phone';
import { server } from '#test/app/support/server';

export const SECRETARY = {
  name: 'Edwin Marsh',
  email: 'secretary@lodge.example',
  phone: '+44 (0)20 7946 0123',
};

export async function memberOfNewLodge(details, lodgeDetails) {
  const lodge = await server.addLodge({ secretary: SECRETARY, ...lodgeDetails });
  return { lodge, member: await server.addMember(lodge, details) };
}

export const freshInstall = (options) => newPhone({ server, ...options }).launch({ screens: true });

export async function signedIn(details) {
  const { lodge, member } = await memberOfNewLodge(details);
  const phone = await freshInstall();
  await phone.signIn(lodge, member);
  await atHomeOf(phone, lodge);
  return { lodge, member, phone };
}

export async function atSignIn(details, phoneOptions) {
  const { lodge, member } = await memberOfNewLodge(details);
  const phone = await freshInstall(phoneOptions);
  await activate(phone, lodge);
  return { lodge, member, phone };
}

export async function passTime(phone, ms) {
  await server.moveClock(ms);
  phone.moveClock(ms);
}

export async function leaveFor(phone, ms) {
  await phone.background();
  await passTime(phone, ms);
  await phone.foreground();
}
