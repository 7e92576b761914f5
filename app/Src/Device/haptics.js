import * as Haptics from 'expo-haptics';

// A phone with no motor refuses, and nothing depends on the buzz.
const ignore = () => {};

export function feelPress() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelRefusal() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore);
}
