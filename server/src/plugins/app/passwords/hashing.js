import argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';
import { normalisePassword } from '#protocol/passwords';
import { tidyCode } from '#protocol/sign-in';
import { newToken } from '#server/random';

function argon2idHasher({ normalise, cost }) {
  // One at a time, so that a crowd signing in leaves the other cores to everyone else's requests.
  const inTurn = pLimit(1);
  const hash = (typed) => inTurn(() => argon2.hash(normalise(typed), cost));
  let decoy;

  return {
    hash,

    /** With no stored hash it does the same work, so that the time taken tells nothing. */
    async matches(stored, typed) {
      decoy ??= hash(newToken());
      const decoyHash = await decoy;
      return inTurn(() => argon2.verify(stored ?? decoyHash, normalise(typed)));
    },
  };
}

export const ownPasswords = argon2idHasher({
  normalise: normalisePassword,
  cost: { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 },
});

// These are random and short-lived, so a light hash is enough, and a whole roll is invited quickly.
export const temporaryPasswords = argon2idHasher({
  normalise: tidyCode,
  cost: { memoryCost: 512, timeCost: 1, parallelism: 1 },
});
