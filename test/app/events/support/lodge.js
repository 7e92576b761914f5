import { newPhone } from '#test/app/support/phone';
import { secretaryOf } from '#test/support/event-fixtures';
import { startRemoteServer } from '#test/support/remote-server';

/** The test file's server, once its tests are running. */
export const server = {};

beforeAll(async () => Object.assign(server, await startRemoteServer()));
afterEach(() => server.proxy.clear());
afterAll(() => server.stop());

export const RSVP_CALL = { method: 'PUT', path: '/rsvp' };

/** A new lodge with its Secretary and one member, whom `signIn` brings to a phone. */
export async function newLodge({ degree = 1, ...details } = {}) {
  const lodge = await server.addLodge(details);
  const member = await server.addMember(lodge, { degree });
  return {
    lodge,
    lodgeId: lodge.lodgeId,
    member,
    secretary: secretaryOf(server, lodge),

    async signIn({ screens = true, phone, ...options } = {}) {
      phone ??= await newPhone({ server, ...options }).launch({ screens });
      await phone.signIn(lodge, member);
      return phone;
    },
  };
}
