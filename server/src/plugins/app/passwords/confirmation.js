import { Problem, problemKinds } from '#protocol/problem';
import { confirmationBudget } from '../attempts/budgets.js';

/** A signed-in member's write that happens only if he has typed his password again. */
export const passwordConfirmation =
  (app) =>
  async (caller, { password, field = 'password' }, change) => {
    const budget = confirmationBudget(caller);
    app.attempts.assertAllowed(budget);
    const kindOfPassword = await app.passwords.compare(caller.memberId, password);

    return app.attempts.write(() => {
      app.sessions.assertLive(caller);
      const message = problemKinds['wrong-password'].title;
      const refusal = app.attempts.judge(budget, {
        isRight: () => kindOfPassword() === 'own',
        refuse: () => Problem.invalid([{ field, message }], 'wrong-password'),
      });
      return refusal ?? change();
    });
  };
