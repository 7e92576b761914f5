import { useCurrentLodge } from '../useCurrentLodge';
import { useLodge } from '../useLodges';
import { useSignInFlow } from '../useSignInFlow';

function isOnShow(flow, added, current) {
  if (!flow) return false;
  if (!added) return true;
  if (added.lodgeId !== current.lodgeId || added.access === 'revoked') return false;
  return flow.step !== 'done' || added.access === 'open';
}

/** Which part of the app is on show: 'noLodge', 'signingIn', or the current lodge's access. */
export function useStage() {
  const current = useCurrentLodge();
  const flow = useSignInFlow();
  const added = useLodge(flow?.lodge.lodgeId);

  if (isOnShow(flow, added, current)) return { stage: 'signingIn', lodge: flow.lodge };
  return { stage: current?.access ?? 'noLodge', lodge: current };
}
