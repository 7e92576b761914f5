import { createElement } from 'react';
import { newHandset } from './hardware';
import { newAppProcess } from './runtime/appProcess';
import { dumpStorage, placesHolding } from './storage';
import { PATIENCE } from './until';

const running = new Set();
afterEach(() => running.forEach((phone) => phone.options.keep || phone.kill()));
afterAll(() => running.forEach((phone) => phone.kill()));

// Loaded on demand, since tests without screens start much sooner without it.
function testingLibrary() {
  const library = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  library.configure({ asyncUtilTimeout: PATIENCE });
  // A whole app changes when replies and timers arrive, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return library;
}

class Phone {
  screen = null;
  #process = null;

  constructor(options) {
    this.options = options;
    this.handset = newHandset(options);
    this.network = this.handset.network;
    this.disk = this.state('expo-file-system');
    this.keychain = this.state('expo-secure-store');
    this.asyncStorage = this.state('@react-native-async-storage/async-storage');
    this.biometrics = this.state('expo-local-authentication');
    if ('biometrics' in options) this.biometrics.kind = options.biometrics;
  }

  get process() {
    if (!this.#process) {
      this.#process = newAppProcess(this.handset, this.options.modules ?? {});
      running.add(this);
    }
    return this.#process;
  }

  /** This launch's copy of a module under app/Src. */
  load = (name) => this.process.load(name);

  /** What a package's double keeps on this phone. */
  state(packageName) {
    this.process.double(packageName);
    return this.handset.states.get(packageName);
  }

  async launch({ screens = false } = {}) {
    if (screens) this.screen = testingLibrary().render(createElement(this.load('../App').default));
    await this.load('Services/start').startApp();
    return this;
  }

  kill() {
    this.#process?.hardware.kill();
    this.screen?.unmount();
    this.screen = this.#process = null;
    this.handset.appState = 'active';
    running.delete(this);
  }

  relaunch(options = { screens: Boolean(this.screen) }) {
    this.kill();
    return this.launch(options);
  }

  /** Kills the app just before its `count`th write from now. False if `action` ended first. */
  async killAtWrite(count, action) {
    const { hardware } = this.process;
    hardware.writesLeft = count - 1;
    try {
      await Promise.race([new Promise((resolve) => hardware.on('kill', resolve)), action()]);
    } finally {
      hardware.writesLeft = Infinity;
    }
    if (!hardware.isAlive) this.kill();
    return !hardware.isAlive;
  }

  async emit(event, payload) {
    const emit = async () => void this.process.hardware.emit(event, payload);
    await (this.screen ? testingLibrary().act(emit) : emit());
  }

  setOnline(online) {
    this.network.online = online;
    return this.emit('network');
  }

  setAppState(state) {
    this.handset.appState = state;
    return this.emit('app-state-change', state);
  }

  background = () => this.setAppState('background');

  foreground = () => this.setAppState('active');

  moveClock(ms) {
    this.handset.clockOffset += ms;
  }

  /** Activates and signs in through the services, and waits for the first sync. */
  async signIn(lodge, member, server = this.options.server) {
    await this.launch();
    const signIn = this.load('Services/session/signIn');
    const { lookUpLodge } = this.load('Services/session/activation');
    signIn.beginSignIn(this.lodge(lodge.lodgeId) ?? (await lookUpLodge(lodge.lodgeNumber)));
    await signIn.submitCredentials(member);
    await signIn.submitCode(await server.codeFor(member));
    signIn.endSignIn();
    await this.sync(lodge.lodgeId);
  }

  unlock = ({ lodgeId }, { password }) =>
    this.load('Services/session/unlock').unlockWithPassword(lodgeId, password);

  async sync(lodgeId) {
    const { saveState } = this.load('Store/store');
    const failure = await this.load('Services/sync').syncLodge(lodgeId);
    await saveState();
    return failure;
  }

  reduxState = () => this.load('Store/store').store.getState();

  lodge = (lodgeId) => this.load('Store/selectors').selectLodge(this.reduxState(), lodgeId);

  record = (lodgeId, name) => this.load('Services/records').readRecord(lodgeId, name);

  dump = () => dumpStorage(this);

  /** Where in storage or Redux `text` can be read. */
  holds = (text) =>
    placesHolding({ ...this.dump(), memory: { redux: JSON.stringify(this.reduxState()) } }, text);
}

/**
 * A whole app on a handset of its own. Options: `server`, `name`, `timeZone`, `clockOffset`,
 * `biometrics`, `modules` (exports to use for files under app/Src) and `keep` (between tests).
 */
export const newPhone = (options = {}) => new Phone(options);
