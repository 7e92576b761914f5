import { AppState } from 'react-native';

/** iOS's 'inactive' is neither: it is what a biometric prompt or a pulled-down shade causes. */
export function onAppState(listener) {
  let wasInForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const inForeground = state === 'active';
    if (state === 'inactive' || inForeground === wasInForeground) return;
    wasInForeground = inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}
