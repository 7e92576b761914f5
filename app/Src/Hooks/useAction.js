import { useCallback, useLayoutEffect, useRef, useState } from 'react';

const IDLE = { busy: false, failure: null };

/**
 * Wraps something slow that a member starts. `run` never throws: it resolves to whether the work
 * succeeded, and leaves the error in `failure`. A second tap while it is busy does nothing.
 */
export function useAction(perform) {
  const [state, setState] = useState(IDLE);
  const latest = useRef(perform);
  const underWay = useRef(false);

  useLayoutEffect(() => {
    latest.current = perform;
  });

  const run = useCallback(async (...inputs) => {
    if (underWay.current) return false;
    underWay.current = true;
    setState({ busy: true, failure: null });
    try {
      await latest.current(...inputs);
      setState(IDLE);
      return true;
    } catch (failure) {
      setState({ busy: false, failure });
      return false;
    } finally {
      underWay.current = false;
    }
  }, []);

  const clearFailure = useCallback(
    () => setState((current) => (current.failure ? IDLE : current)),
    [],
  );

  return { ...state, run, clearFailure };
}
