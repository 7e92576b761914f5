import { useEffect, useState } from 'react';
import { PDF_TYPE } from '#protocol/content';
import { onAppState } from '../../Device/appState';
import { blockScreenshots } from '../../Device/screenshots';
import { openCopy } from '../../Services/content/openCopy';
import { useCurrentLodge } from '../useCurrentLodge';

const OPENING = {};

/** Decrypts a download for as long as it is on screen: `{ opened }`, `{ failure }` or neither. */
export function useOpenCopy(copy) {
  const { lodgeId } = useCurrentLodge();
  const [outcome, setOutcome] = useState(OPENING);

  useEffect(() => blockScreenshots(), []);

  useEffect(() => {
    let closer = null;
    function open() {
      if (closer) return;
      closer = new AbortController();
      const { signal } = closer;
      openCopy(lodgeId, copy, signal).then(
        (opened) => signal.aborted || setOutcome({ opened }),
        (failure) => signal.aborted || setOutcome({ failure }),
      );
    }
    function close() {
      closer?.abort();
      closer = null;
      setOutcome(OPENING);
    }

    open();
    // An open PDF is a file, and an app in the background can be killed with no warning.
    const stopWatching = onAppState((inForeground) => {
      if (copy.mimeType === PDF_TYPE) (inForeground ? open : close)();
    });
    return () => {
      stopWatching();
      close();
    };
  }, [lodgeId, copy]);

  return outcome;
}
