import path from 'node:path';
import { newHardware } from '../hardware';
import { newLoader } from './loader';
import { axiosOf } from './radio';
import { clockGlobals, newTimers } from './time';

const SOURCE = path.resolve(__dirname, '../../../../app/Src');
const DEVICE = path.join(SOURCE, 'Device');

const files = {};
const fileOf = (name) => (files[name] ??= require.resolve(path.join(SOURCE, name)));

function reactNativeOf(handset, hardware) {
  const AppState = {
    get currentState() {
      return handset.appState;
    },
    addEventListener: (type, listener) => hardware.on(`app-state-${type}`, listener),
  };
  return Object.create(require('react-native'), { AppState: { value: AppState } });
}

// JavaScript cannot be stopped from outside, so a killed app is left waiting on the device forever.
function endingWithProcess(value, hardware) {
  const isComponent = /^[A-Z]/.test(value?.name);
  if (typeof value === 'function') return isComponent ? value : hardware.whileAlive(value);
  if (value?.constructor !== Object || value.$$typeof) return value;
  const names = Object.getOwnPropertyNames(value);
  return Object.fromEntries(names.map((name) => [name, endingWithProcess(value[name], hardware)]));
}

/** One run of the app on a handset, from launch to kill. */
export function newAppProcess(handset, modules) {
  const hardware = newHardware(handset);
  const timers = newTimers(hardware);
  const replaced = Object.entries(modules).map(([name, exports]) => [fileOf(name), exports]);
  const loadFile = newLoader({
    globals: { ...clockGlobals(handset), ...timers.globals },
    standIns: {
      '#test/app/support/hardware': { hardware },
      'react-native': reactNativeOf(handset, hardware),
      axios: axiosOf(handset, hardware),
      ...Object.fromEntries(replaced),
    },
    wrap: (file, exports) =>
      file.startsWith(DEVICE) ? endingWithProcess(exports, hardware) : exports,
  });
  hardware.on('kill', timers.stopAll);

  return {
    hardware,
    load: (name) => loadFile(fileOf(name)),
    double: (packageName) =>
      loadFile(path.resolve(__dirname, `../../../doubles/${packageName}.js`)),
  };
}
