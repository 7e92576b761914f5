/** Unread notices: those on the phone, and those announced since its last sync. */
export function unreadCountOf({ status, unreadCount = 0, newRoutes = [] }) {
  if (status !== 'active') return 0;
  return unreadCount + newRoutes.filter(({ itemType }) => itemType === 'notice').length;
}
