import { hardware } from '#test/app/support/hardware';

// A test taps with `phone.emit('notification-tap', request)`, or sets `lastTapped` before a launch.
const state = hardware.state('expo-notifications', () => ({}));
state.answer ??= 'granted';
state.status ??= 'undetermined';
state.prompts ??= 0;
state.channels ??= [];
state.shown ??= [];
state.scheduled ??= [];

const isAndroid = hardware.platform === 'android';

const without = (requests, id) => requests.filter(({ identifier }) => identifier !== id);
const responseTo = (request) => ({ notification: { request } });

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function setNotificationChannelAsync(id) {
  if (!state.channels.includes(id)) state.channels.push(id);
}

// Android 13 reports "denied" before it has asked, and asks twice. iOS asks once.
export const getPermissionsAsync = async () => ({
  status: isAndroid && state.status === 'undetermined' ? 'denied' : state.status,
  granted: state.status === 'granted',
  canAskAgain: state.status !== 'denied' || (isAndroid && state.prompts === 1),
});

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!isAndroid || state.channels.length > 0)) {
    state.prompts += 1;
    state.status = state.answer;
  }
  return getPermissionsAsync();
}

export function setNotificationHandler() {}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (trigger !== null && !trigger?.type && !trigger?.channelId) {
    throw new TypeError('A trigger needs a type or a channelId.');
  }
  if (trigger?.type) state.scheduled = [...without(state.scheduled, identifier), request];
  else if (state.status === 'granted') state.shown = [...without(state.shown, identifier), request];
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => state.scheduled;

export async function cancelScheduledNotificationAsync(id) {
  state.scheduled = without(state.scheduled, id);
}

export const getPresentedNotificationsAsync = async () =>
  state.shown.map((request) => ({ request }));

export async function dismissNotificationAsync(id) {
  state.shown = without(state.shown, id);
}

export const addNotificationResponseReceivedListener = (listener) =>
  hardware.on('notification-tap', (request) => {
    state.lastTapped = request;
    listener(responseTo(request));
  });

export const getLastNotificationResponse = () =>
  state.lastTapped ? responseTo(state.lastTapped) : null;

export function clearLastNotificationResponse() {
  state.lastTapped = null;
}
