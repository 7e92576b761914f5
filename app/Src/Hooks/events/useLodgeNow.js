import { useEffect, useState } from 'react';
import { MINUTE, SECOND } from '#protocol/time';
import { onAppState } from '../../Device/appState';
import { nextTurn } from '../../Helpers/events/phases';
import { lodgeNow } from '../../Services/clock';

/** The lodge's time. It moves on each minute, and just as one of `events` closes, starts or ends. */
export function useLodgeNow({ lodgeId, clockOffset }, events) {
  const [now, setNow] = useState(() => lodgeNow(lodgeId));

  useEffect(() => {
    const tick = () => setNow(lodgeNow(lodgeId));
    const present = lodgeNow(lodgeId);
    const wasPutBack = present < now - SECOND;
    const timer = setTimeout(
      tick,
      wasPutBack ? 0 : Math.max(0, nextTurn(events, now, now + MINUTE) - present) + 1,
    );
    const stopListening = onAppState(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [lodgeId, clockOffset, events, now]);

  return now;
}
