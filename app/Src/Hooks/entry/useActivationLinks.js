import { useEffect } from 'react';
import { numberInLink } from '#protocol/activation-link';
import { launchLink, onLink } from '../../Device/links';

/** Calls `onNumber` for an activation link, whether it starts the app or finds it running. */
export function useActivationLinks(onNumber) {
  useEffect(() => {
    function follow(url) {
      const number = url && numberInLink(url);
      if (number) onNumber(number);
    }
    launchLink().then(follow);
    return onLink(follow);
  }, [onNumber]);
}
