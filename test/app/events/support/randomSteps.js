import fc from 'fast-check';

const NAMES = ['Ann Lee', 'ann  LEE', 'Bo Chen', 'Cy O’Neill', 'Di Núñez'];

const phone = fc.integer({ min: 0, max: 1 });
const name = fc.constantFrom(...NAMES);
const place = fc.nat(2);
const tagged = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const edit = fc.oneof(
  tagged('addGuest', 6, { name }),
  tagged('renameGuest', 1, { place, name }),
  tagged('removeGuest', 2, { place }),
  tagged('setDining', 1, { dining: fc.boolean() }),
  tagged('decline', 2),
);

const step = fc.oneof(
  tagged('edit', 14, { phone, edit, waits: fc.boolean() }),
  tagged('editAndLose', 7, { phone, edit, fault: fc.constantFrom('lose-request', 'lose-reply') }),
  tagged('editAndDie', 2, { phone, edit, atWrite: fc.integer({ min: 1, max: 14 }) }),
  tagged('editAndDieWhileHeld', 2, {
    phone,
    edit,
    fault: fc.constantFrom('hold-request', 'hold-reply'),
  }),
  tagged('releaseHeld', 1),
  tagged('toggleSignal', 4, { phone }),
  tagged('sync', 2, { phone }),
  tagged('secretaryAnswers', 2, {
    status: fc.constantFrom('attending', 'declined', 'none'),
    names: fc.subarray(NAMES.slice(1), { maxLength: 2 }),
  }),
  tagged('setAllowance', 3, { guestAllowance: fc.nat(3) }),
);

const steps = (minLength, maxLength) => fc.array(step, { minLength, maxLength });
const ending = fc.constantFrom(
  [],
  [{ type: 'passDeadline' }],
  [{ type: 'passDeadline' }],
  [],
  [{ type: 'cancel' }],
);
const sequence = fc.tuple(steps(3, 8), ending, steps(0, 2)).map((parts) => parts.flat());

export const randomSequences = (seed, numRuns) =>
  fc.sample(sequence, { seed, numRuns, unbiased: true });
