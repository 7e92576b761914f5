import { useEffect, useState } from 'react';
import { onAppState } from '../../Device/appState';
import { hideFromAppSwitcher } from '../../Device/appSwitcher';

/** Keeps the app's picture out of the app switcher. True while the app is in the background. */
export function useOutOfSight() {
  const [away, setAway] = useState(false);

  useEffect(() => hideFromAppSwitcher(), []);
  useEffect(() => onAppState((inForeground) => setAway(!inForeground)), []);

  return away;
}
