import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const never = () => new Promise(() => {});

/** The phone itself: all that outlives the app's process. */
export const newHandset = ({
  server,
  name = 'Test phone',
  timeZone = 'Europe/London',
  clockOffset = 0,
} = {}) => ({
  lookupUrl: server?.url ?? 'https://lookup.invalid',
  name,
  timeZone,
  clockOffset,
  appState: 'active',
  screenLocked: false,
  network: { online: true, timeout: null, trustsCertificate: true },
  states: new Map(),
});

/** What one process of the app, and so each native double in it, sees of its handset. */
export function newHardware(handset) {
  const events = new EventEmitter().setMaxListeners(0);

  const hardware = Object.assign(Object.create(handset), {
    platform: Platform.OS,
    isAlive: true,
    writesLeft: Infinity,

    state(name, initial) {
      if (!handset.states.has(name)) handset.states.set(name, initial());
      return handset.states.get(name);
    },

    /** A double calls this before each durable change, which makes it a point to be killed at. */
    write() {
      hardware.writesLeft -= 1;
      if (hardware.writesLeft < 0) hardware.kill();
      if (!hardware.isAlive) throw new Error('The app has been killed.');
    },

    on(event, listener) {
      events.on(event, listener);
      return { remove: () => void events.off(event, listener) };
    },

    emit: (event, payload) => events.listeners(event).map((listener) => listener(payload)),

    kill() {
      hardware.isAlive = false;
      events.emit('kill');
      events.removeAllListeners();
    },

    /** Wraps a function so that, after a kill, it neither starts nor ends. */
    whileAlive:
      (work) =>
      (...args) => {
        if (!hardware.isAlive) return never();
        try {
          const result = work(...args);
          return result?.finally ? result.finally(() => hardware.isAlive || never()) : result;
        } catch (error) {
          if (hardware.isAlive) throw error;
          return never();
        }
      },
  });
  return hardware;
}

/** A double that a phone loads gets that phone's instead. This one serves plain unit tests. */
export const hardware = newHardware(newHandset());
