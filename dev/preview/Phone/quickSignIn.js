// Lets a test or scene that is about something else sign in without walking through the screens.
import { lookUpLodge } from '../../../app/Src/Services/session/activation';
import {
  beginSignIn,
  endSignIn,
  submitCode,
  submitCredentials,
} from '../../../app/Src/Services/session/signIn';
import { syncLodge } from '../../../app/Src/Services/sync';
import { addControls } from './controls';

addControls({
  async startSignIn(lodgeNumber, credentials) {
    beginSignIn(await lookUpLodge(lodgeNumber));
    await submitCredentials(credentials);
  },
  async finishSignIn(code) {
    await submitCode(code);
    endSignIn();
  },
  sync: syncLodge,
});
