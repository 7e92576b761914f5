import * as Linking from 'expo-linking';

/** Hands `url` to another app. Resolves to false when the phone has none that opens it. */
export const openLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const openPhoneSettings = () => Linking.openSettings();

/** The link that the app was started with, or null. */
export const launchLink = () => Linking.getInitialURL();

/** Hears links that arrive while the app runs. Returns a function that stops listening. */
export function onLink(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
