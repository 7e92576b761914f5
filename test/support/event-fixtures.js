import { DAY, toWireTime } from '#protocol/time';

export const fromNow = (ms) => toWireTime(Date.now() + ms);

export const guestsNamed = (...names) => names.map((name) => ({ name }));

/** A lodge's Secretary at the admin API. His events close tomorrow and allow two guests. */
export function secretaryOf(server, lodge) {
  const call = (method, path, body) =>
    server.admin(lodge, method, `/admin/api/events${path}`, body);
  const attendance = (event) => call('GET', `/${event.id}/attendance`);
  const edit = (event, changes) => call('PATCH', `/${event.id}`, changes);

  return {
    attendance,
    edit,
    list: (when) => call('GET', `?when=${when}`),
    publish: (details) =>
      call('POST', '', {
        title: 'Regular meeting',
        startAt: fromNow(7 * DAY),
        rsvpDeadline: details?.startAt ? null : fromNow(DAY),
        guestAllowance: 2,
        ...details,
      }),
    close: (event) => edit(event, { rsvpDeadline: fromNow(-DAY) }),
    cancel: (event, reason) => call('POST', `/${event.id}/cancel`, reason && { reason }),
    answerFor: (event, member, reply) => call('PUT', `/${event.id}/rsvps/${member.id}`, reply),

    /** A member's line in the attendance list. */
    async lineOf(event, member) {
      const { attending, apologies, noReply, excluded } = await attendance(event);
      const lines = [...attending, ...apologies, ...noReply, ...excluded];
      return lines.find(({ memberId }) => memberId === member.id);
    },
  };
}
