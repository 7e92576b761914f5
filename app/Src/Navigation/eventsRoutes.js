import { useRefusalCount } from '../Hooks/events/useReplyAlerts';
import Agenda from '../Screens/Events/Agenda/Agenda';
import EventDetail from '../Screens/Events/EventDetail/EventDetail';
import EventList from '../Screens/Events/EventList/EventList';
import PastEvents from '../Screens/Events/PastEvents/PastEvents';

export const tabs = [
  {
    name: 'Events',
    label: 'Events',
    icon: 'calendar-outline',
    component: EventList,
    useBadge: useRefusalCount,
  },
];

export const screens = [
  { name: 'EventDetail', component: EventDetail },
  { name: 'PastEvents', component: PastEvents },
  { name: 'Agenda', component: Agenda },
];
