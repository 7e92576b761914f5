import { useRefusalCount } from '../Hooks/events/useReplyAlerts';
import { useCurrentLodge } from '../Hooks/useCurrentLodge';
import { useUnreadCount } from '../Hooks/useUnreadCount';
import EventsTab from '../Screens/Events/EventsTab/EventsTab';
import Files from '../Screens/Files/Files/Files';
import Library from '../Screens/Library/Library/Library';
import More from '../Screens/More/More/More';
import Notices from '../Screens/Notices/Notices/Notices';

const useUnreadNotices = () => useUnreadCount(useCurrentLodge().lodgeId);

export const tabs = [
  {
    name: 'Events',
    label: 'Events',
    icon: 'calendar-outline',
    component: EventsTab,
    outlastsSwitch: true,
    useBadge: useRefusalCount,
  },
  { name: 'Library', label: 'Library', icon: 'library-outline', component: Library },
  { name: 'Files', label: 'Files', icon: 'folder-outline', component: Files },
  {
    name: 'Notices',
    label: 'Notices',
    icon: 'megaphone-outline',
    component: Notices,
    useBadge: useUnreadNotices,
  },
  { name: 'More', label: 'More', icon: 'ellipsis-horizontal-circle-outline', component: More },
];
