import { LODGE_FIELDS, pick } from '../../Helpers/lodgeFields';
import { lockoutEnded } from '../../Store/install';
import { store } from '../../Store/store';
import { membershipOf } from '../memberships';

const listeners = new Set();

// `flow` is what screens see. The password stays beside it, out of Redux and navigation.
let attempt = null;

const notify = () => listeners.forEach((listener) => listener());
const lockouts = () => store.getState().install.lockouts;

export const currentAttempt = () => attempt;

export const currentFlow = () => attempt?.flow ?? null;

export function onFlowChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function amendFlow(target, changes) {
  target.flow = { ...target.flow, ...changes };
  notify();
}

/** Moves to a step, leaving behind the fields of the one before. */
export function enterStep(target, step) {
  const { lodge, username, methods } = target.flow;
  target.flow = { lodge, username, methods, lockedUntil: null, ...step };
  notify();
}

export function beginSignIn(lodge) {
  const stored = lockouts()[lodge.lodgeId];
  const lockout = stored?.lockedUntil > Date.now() ? stored : null;
  const typedBefore = currentFlow()?.lodge.lodgeId === lodge.lodgeId && currentFlow().username;
  const username = lockout?.username || typedBefore || membershipOf(lodge.lodgeId)?.username || '';
  attempt = { password: null, flow: { lodge: pick(lodge, LODGE_FIELDS), username } };
  enterStep(attempt, { step: 'credentials', lockedUntil: lockout?.lockedUntil ?? null });
}

export function endSignIn() {
  attempt = null;
  notify();
}

/** A lodge that is not yet added has no other way back to its countdown after a restart. */
export function resumeLockedOutSignIn() {
  for (const { lodge, lockedUntil } of Object.values(lockouts())) {
    if (lockedUntil <= Date.now()) store.dispatch(lockoutEnded(lodge.lodgeId));
    else if (!membershipOf(lodge.lodgeId)) beginSignIn(lodge);
  }
}
