import Agenda from '../Screens/Events/Agenda/Agenda';
import EventDetail from '../Screens/Events/EventDetail/EventDetail';
import PastEvents from '../Screens/Events/PastEvents/PastEvents';
import Feedback from '../Screens/Feedback/Feedback/Feedback';
import FileViewer from '../Screens/Files/FileViewer/FileViewer';
import Reader from '../Screens/Library/Reader/Reader';
import About from '../Screens/More/About/About';
import ChangePassword from '../Screens/More/ChangePassword/ChangePassword';
import MyDevices from '../Screens/More/MyDevices/MyDevices';
import NewRecoveryCodes from '../Screens/More/NewRecoveryCodes/NewRecoveryCodes';
import RecentActivity from '../Screens/More/RecentActivity/RecentActivity';
import SecondFactor from '../Screens/More/SecondFactor/SecondFactor';
import Security from '../Screens/More/Security/Security';
import NoticeDetail from '../Screens/Notices/NoticeDetail/NoticeDetail';

/** What opens over the tabs. */
export const lodgeScreens = [
  { name: 'EventDetail', component: EventDetail },
  { name: 'PastEvents', component: PastEvents },
  { name: 'Agenda', component: Agenda },
  { name: 'Reader', component: Reader },
  { name: 'FileViewer', component: FileViewer },
  { name: 'NoticeDetail', component: NoticeDetail },
  { name: 'Feedback', component: Feedback },
  { name: 'Security', component: Security },
  { name: 'ChangePassword', component: ChangePassword },
  { name: 'MyDevices', component: MyDevices },
  { name: 'SecondFactor', component: SecondFactor },
  { name: 'NewRecoveryCodes', component: NewRecoveryCodes },
  { name: 'RecentActivity', component: RecentActivity },
  { name: 'About', component: About },
];
