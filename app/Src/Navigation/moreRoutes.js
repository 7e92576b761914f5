import About from '../Screens/More/About/About';
import ChangePassword from '../Screens/More/ChangePassword/ChangePassword';
import More from '../Screens/More/More/More';
import MyDevices from '../Screens/More/MyDevices/MyDevices';
import NewRecoveryCodes from '../Screens/More/NewRecoveryCodes/NewRecoveryCodes';
import RecentActivity from '../Screens/More/RecentActivity/RecentActivity';
import SecondFactor from '../Screens/More/SecondFactor/SecondFactor';
import Security from '../Screens/More/Security/Security';

export const tabs = [
  { name: 'More', label: 'More', icon: 'ellipsis-horizontal-circle-outline', component: More },
];

export const screens = [
  { name: 'Security', component: Security },
  { name: 'ChangePassword', component: ChangePassword },
  { name: 'MyDevices', component: MyDevices },
  { name: 'SecondFactor', component: SecondFactor },
  { name: 'NewRecoveryCodes', component: NewRecoveryCodes },
  { name: 'RecentActivity', component: RecentActivity },
  { name: 'About', component: About },
];
