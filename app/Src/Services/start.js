import { onAppState } from '../Device/appState';
import { newId } from '../Device/crypto';
import { ignoreFailure } from '../Helpers/failures';
import { installNamed } from '../Store/install';
import { appStarted } from '../Store/sessions';
import { loadState, saveState, store } from '../Store/store';
import { checkConnection, watchConnection } from './connection';
import { startContent } from './content/start';
import { startEvents } from './events/start';
import { onLodge } from './lifecycle';
import { allMemberships, isOpen } from './memberships';
import { settlePasswordChanges } from './session/changePassword';
import { sendFarewells } from './session/farewells';
import { startAutoLock } from './session/lock';
import { recoverStorage } from './session/recoverStorage';
import { discardRevokedSetAside } from './session/setAside';
import { resumeLockedOutSignIn } from './session/signInFlow';
import { checkStatus } from './status';
import { syncLodge } from './sync';

function contactLodges() {
  sendFarewells();
  for (const { lodgeId } of allMemberships()) {
    if (isOpen(lodgeId)) syncLodge(lodgeId);
    else checkStatus(lodgeId);
    discardRevokedSetAside(lodgeId).catch(ignoreFailure);
  }
}

const wakeUp = () => checkConnection().finally(contactLodges);

async function start() {
  await loadState();
  store.dispatch(installNamed(newId()));

  startEvents();
  onLodge('synced', settlePasswordChanges);
  startContent();
  await recoverStorage();
  resumeLockedOutSignIn();

  startAutoLock();
  onAppState((inForeground) => (inForeground ? wakeUp() : saveState()));
  watchConnection(contactLodges);
  store.dispatch(appStarted());
  wakeUp();
}

let starting;

/** Resolves once stored state is ready to show. It never waits for the network. */
export const startApp = () => (starting ??= start());
