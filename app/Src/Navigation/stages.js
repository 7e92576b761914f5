import Revoked from '../Screens/Entry/Revoked/Revoked';
import SignIn from '../Screens/Entry/SignIn/SignIn';
import Unlock from '../Screens/Entry/Unlock/Unlock';
import Welcome from '../Screens/Entry/Welcome/Welcome';
import { lodgeScreens } from './lodgeScreens';
import LodgeTabs from './LodgeTabs';

// No slide, so that a switch is instant and locking never shows the screen it hides.
const atOnce = { animation: 'none' };

const signIn = [{ name: 'SignIn', component: SignIn, options: atOnce }];

/** The screens that exist at each stage. The first is where the stage begins. */
export const STAGES = {
  noLodge: [{ name: 'Welcome', component: Welcome, options: { animation: 'fade' } }],
  signedOut: signIn,
  signingIn: signIn,
  locked: [{ name: 'Unlock', component: Unlock, options: atOnce }],
  revoked: [{ name: 'Revoked', component: Revoked, options: atOnce }],
  open: [
    { name: 'Home', component: LodgeTabs, options: atOnce, outlastsSwitch: true },
    ...lodgeScreens,
  ],
};
