import { useLayoutEffect, useRef } from 'react';
import { STAGES } from './stages';

const isActivation = (route) => route.name === 'Activation';

/**
 * Brings him back to where he was when the lodge locked, and keeps Activation on top while the
 * lodge beneath it locks, opens or signs out. Returns the container's `onStateChange`.
 */
export default function useKeptPlace(navigationRef, stage, lodgeId) {
  const place = useRef(null);

  useLayoutEffect(() => {
    const signedIn = stage === 'open' || stage === 'locked';
    if (!signedIn || place.current?.lodgeId !== lodgeId) place.current = null;
    if (!navigationRef.isReady()) return;

    const kept = stage === 'open' ? place.current?.routes : undefined;
    const onTop = navigationRef.getRootState().routes.filter(isActivation);
    if (!kept && onTop.length === 0) return;
    const beneath = kept ?? [{ name: STAGES[stage][0].name }];
    navigationRef.resetRoot({ routes: [...beneath, ...onTop] });
  }, [navigationRef, stage, lodgeId]);

  return ({ routes }) => {
    if (stage !== 'open') return;
    place.current = { lodgeId, routes: routes.filter((route) => !isActivation(route)) };
  };
}
