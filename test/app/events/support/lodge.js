import { NO_REPLY } from '#protocol/rsvp';
import { newPhone } from '#test/app/support/phone';
import { server } from '#test/app/support/server';
import { secretaryOf } from '#test/support/event-fixtures';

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

/** A member with one invitation, on his phone. `booked` gives what the Secretary sees of him. */
export async function invited(details, phoneOptions) {
  const world = await newLodge();
  const event = await world.secretary.publish(details);
  const phone = await world.signIn(phoneOptions);
  const line = () => world.secretary.lineOf(event, world.member);
  const booked = () =>
    line().then(({ status, guests } = NO_REPLY) => [status, ...guests.map(({ name }) => name)]);
  return { ...world, event, phone, line, booked, sync: () => phone.sync(world.lodgeId) };
}
