import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'lodge-news';

const toPermission = ({ status, canAskAgain }) => ({
  granted: status === 'granted',
  canAsk: canAskAgain,
});

// Android 13 shows no permission prompt until the app has a channel.
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'News from your lodges',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function post({ id, title, body, route }, trigger) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: route, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export const notificationPermission = async () =>
  toPermission(await Notifications.getPermissionsAsync());

export async function askNotificationPermission() {
  await ensureChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Without this the system drops a notification that comes while the app is in front. */
export function showNotificationsInApp() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

/** A notification replaces an earlier one with the same id. A tap hands back its `route`. */
export const raiseNotification = (notification) => post(notification);

export const scheduleNotification = ({ at, ...notification }) =>
  post(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at });

export const cancelNotification = (id) => Notifications.cancelScheduledNotificationAsync(id);

export async function scheduledNotifications() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({ id: identifier, route: content.data }));
}

export async function dismissNotificationsOf(lodgeId) {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.content.data?.lodgeId === lodgeId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

/** Calls `handler(route)` for each tap, starting with the one that launched the app. */
export function onNotificationTap(handler) {
  function take(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) take(launchedBy);
  return () => subscription.remove();
}
