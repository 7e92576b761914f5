// Notifications are drawn as a banner over the page, which can be tapped as on a phone.
import { addControls } from '../Phone/controls';

const PERMISSION_KEY = 'preview.notificationPermission';
const BANNER_MS = 8000;
const BANNER_STYLE = `position: fixed; inset: 12px 12px auto; z-index: 1000; padding: 14px 16px;
  border: 0; border-radius: 18px; background: #2b2b2e; color: #fff; font: 15px/1.4 system-ui;
  text-align: left; white-space: pre-line; cursor: pointer`;

const scheduled = new Map();
const tapHandlers = new Set();

const tap = (route) => tapHandlers.forEach((handler) => handler(route));
const setPermission = (answer) => localStorage.setItem(PERMISSION_KEY, answer);

addControls({ setNotificationPermission: setPermission, tapNotification: tap });

export async function notificationPermission() {
  const answer = localStorage.getItem(PERMISSION_KEY);
  return { granted: answer === 'granted', canAsk: answer === null };
}

export async function askNotificationPermission() {
  if ((await notificationPermission()).canAsk) setPermission('granted');
  return notificationPermission();
}

export function showNotificationsInApp() {}

export async function raiseNotification({ title, body, route }) {
  if (!(await notificationPermission()).granted) return;
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.dataset.notificationOf = route.lodgeId;
  banner.addEventListener('click', () => {
    banner.remove();
    tap(route);
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_MS);
}

export async function scheduleNotification({ id, route }) {
  scheduled.set(id, { id, route });
}

export async function cancelNotification(id) {
  scheduled.delete(id);
}

export const scheduledNotifications = async () => [...scheduled.values()];

export async function dismissNotificationsOf(lodgeId) {
  const banners = document.querySelectorAll(`[data-notification-of="${lodgeId}"]`);
  banners.forEach((banner) => banner.remove());
}

export function onNotificationTap(handler) {
  tapHandlers.add(handler);
  return () => tapHandlers.delete(handler);
}
