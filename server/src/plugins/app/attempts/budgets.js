import { CODE_ATTEMPTS, tidySignInName } from '#protocol/sign-in';
import { digestOf } from '#server/digest';

const PASSWORD_ATTEMPTS = 10;
const CONFIRMATION_ATTEMPTS = 5;
const FAILED_CODES_IN_A_ROW = 30;

/**
 * Until he has proved something, a caller is counted under the name that he typed, whether or not
 * it is a member's. A lockout then says nothing about who belongs to the lodge.
 */
export const claimantOf = (lodgeId, username) => digestOf(`${lodgeId} ${tidySignInName(username)}`);

// A licensed device has budgets of its own, so a stranger cannot lock a member out of his phone.
const claimantBudget =
  (kind, attempts) =>
  ({ claimant, memberId, licenceId }) => ({
    name: `${kind} ${licenceId ?? claimant}`,
    memberId,
    attempts,
  });

export const passwordBudget = claimantBudget('password', PASSWORD_ATTEMPTS);
export const resetCodeBudget = claimantBudget('reset-code', CODE_ATTEMPTS);
export const confirmationBudget = claimantBudget('confirmation', CONFIRMATION_ATTEMPTS);

export const factorBudget = ({ memberId, licenceId, resetting }) => ({
  name: `factor ${licenceId ?? memberId}`,
  memberId,
  attempts: CODE_ATTEMPTS,
  // A reset is the way out of a blocked password, so it is allowed as many again.
  maxInARow: FAILED_CODES_IN_A_ROW * (resetting ? 2 : 1),
});
