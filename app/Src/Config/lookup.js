import Constants from 'expo-constants';

/** The app's one built-in setting: the server that turns a lodge number into a lodge. */
export const { lookupUrl } = Constants.expoConfig.extra;

/** Only a development build can be given a plain-HTTP lookup, and only then may lodges use one. */
export const isAllowedUrl = (url) =>
  (lookupUrl.startsWith('http:') ? /^https?:\/\// : /^https:\/\//).test(url);
