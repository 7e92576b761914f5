import { useSyncExternalStore } from 'react';
import { currentFlow, onFlowChange } from '../Services/session/signInFlow';

export const useSignInFlow = () => useSyncExternalStore(onFlowChange, currentFlow);
