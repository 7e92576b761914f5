import { allowanceInWords, NO_REPLY } from '#protocol/rsvp';
import { toWireTime } from '#protocol/time';

export const ATTENDANCE_GROUPS = {
  attending: 'Attending',
  apologies: 'Apologies',
  noReply: 'No reply',
  excluded: 'Not counted',
};

/** The lodge's members in the order of their names, each with his line for when he has not replied. */
export const rollOf = (members) =>
  members
    .toSorted((a, b) => a.displayName.localeCompare(b.displayName, 'en'))
    .map(({ memberId, displayName, degree, endedAt }) => ({
      degree,
      endedAt: toWireTime(endedAt),
      blank: { memberId, displayName, ...NO_REPLY, byLodge: false, updatedAt: null, note: '' },
    }));

function whyUninvited(member, event) {
  if (member.endedAt !== null && member.endedAt < event.startAt) return 'no longer a member';
  return member.degree < event.minDegree ? 'now below the degree of this event' : null;
}

function lineOf(member, event, { status, guests, byLodge, updatedAt, ...reply }) {
  const atTable = (diner) => {
    const dining = event.hasMeal && diner.dining;
    return { dining, dietaryNeeds: dining ? diner.dietaryNeeds : '' };
  };
  const isOver = guests.length > event.guestAllowance;
  return {
    ...member.blank,
    status,
    ...atTable(reply),
    guests: guests.map((guest, index) => ({
      ...guest,
      ...atTable(guest),
      overAllowance: index >= event.guestAllowance,
    })),
    byLodge,
    updatedAt,
    note: isOver
      ? `Booked before the allowance fell to ${allowanceInWords(event.guestAllowance)}.`
      : '',
  };
}

function totalsOf({ attending, apologies, noReply, excluded }) {
  const guests = attending.flatMap((line) => line.guests);
  const present = [...attending, ...guests];
  return {
    attending: attending.length,
    guests: guests.length,
    present: present.length,
    dining: present.filter(({ dining }) => dining).length,
    apologies: apologies.length,
    noReply: noReply.length,
    guestsOverAllowance: guests.filter(({ overAllowance }) => overAllowance).length,
    excluded: excluded.length,
  };
}

/** Sorts the roll by each member's reply to one event. */
export function tally(event, roll, replies) {
  const replyOf = new Map(replies.map((reply) => [reply.memberId, reply]));
  const groups = { attending: [], apologies: [], noReply: [], excluded: [] };
  const groupOf = { attending: groups.attending, declined: groups.apologies, none: groups.noReply };

  for (const member of roll) {
    const reply = replyOf.get(member.blank.memberId);
    const line = reply ? lineOf(member, event, reply) : member.blank;
    const cause = whyUninvited(member, event);
    if (!cause) groupOf[line.status].push(line);
    else if (line.status === 'attending') {
      groups.excluded.push({ ...line, note: `Said he would attend, but is ${cause}.` });
    }
  }
  return { totals: totalsOf(groups), ...groups };
}
