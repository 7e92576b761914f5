import { membershipOf, updateMembership } from '../memberships';
import { readRecord, updateRecord } from '../records';

export const READ_NOTICES = 'readNotices';

/** Keeps the count outside the vault, so that the Switcher has it while the lodge is locked. */
export function countUnread(lodgeId) {
  const notices = readRecord(lodgeId, 'notices');
  if (!notices) return;
  const read = new Set(readRecord(lodgeId, READ_NOTICES));
  const unreadCount = notices.filter(({ id }) => !read.has(id)).length;
  if (membershipOf(lodgeId).unreadCount !== unreadCount) updateMembership(lodgeId, { unreadCount });
}

export async function noteNoticeRead(lodgeId, noticeId) {
  await updateRecord(lodgeId, READ_NOTICES, (ids = []) =>
    ids.includes(noticeId) ? ids : [...ids, noticeId],
  );
  countUnread(lodgeId);
}
