import Constants from 'expo-constants';

export * from 'expo-constants';

// The preview's port is chosen when it starts, and it passes the API on to the lodge's server.
export default {
  ...Constants,
  expoConfig: { ...Constants.expoConfig, extra: { lookupUrl: location.origin } },
};
