import { raiseNotification } from '../../Device/notifications';
import { unreadCountOf } from '../../Helpers/unreadCount';
import { allMemberships, membershipOf, updateMembership } from '../memberships';
import { readRecord } from '../records';
import { checkStatus } from '../status';

const MOST_AT_ONCE = 5;

export const wantsNews = (lodge) => lodge?.status === 'active' && !lodge.notificationsOff;

// A lock screen is public, so this names neither the lodge nor the item.
export const raiseNews = (route) =>
  raiseNotification({
    id: `news-${route.lodgeId}-${route.itemId}`,
    title: route.itemType === 'event' ? 'New or changed event' : `New ${route.itemType}`,
    body: 'Tap to open it.',
    route,
  });

/** Whatever a sync has brought is no longer news. */
export function catchUp(lodgeId) {
  const routeCursor = readRecord(lodgeId, 'routeCursor');
  if (routeCursor === undefined || routeCursor === membershipOf(lodgeId).routeCursor) return;
  updateMembership(lodgeId, { routeCursor });
}

async function raiseNewsOf({ lodgeId, routeCursor }) {
  const status = await checkStatus(lodgeId);
  const lodge = membershipOf(lodgeId);
  if (!status || !wantsNews(lodge) || lodge.routeCursor !== routeCursor) return;
  // The cursor passes these routes, so their notices join the count that the badges keep.
  const unreadCount = unreadCountOf(lodge);
  updateMembership(lodgeId, { routeCursor: status.routeCursor, unreadCount, newRoutes: [] });
  for (const route of status.routes.slice(-MOST_AT_ONCE)) await raiseNews({ ...route, lodgeId });
}

/** Asks each lodge, locked or not, what is new, and raises a notification for it once. */
export const lookForNews = () => Promise.all(allMemberships().filter(wantsNews).map(raiseNewsOf));
