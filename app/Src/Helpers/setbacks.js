import { counted } from '#protocol/counted';
import { SECOND } from '#protocol/time';
import { waitInWords } from './times';

const FEW_ATTEMPTS = 5;

const passing = () => ({ remedy: 'retry' });
const deadEnd = () => ({ remedy: 'secretary' });

const BY_KIND = {
  unreachable: () => ({
    tone: 'warning',
    icon: 'cloud-offline-outline',
    remedy: 'retry',
  }),
  'unknown-lodge': () => ({
    title: 'No lodge found',
    message: 'Check what you typed. It may differ from the lodge’s number on the roll.',
  }),
  'lodge-suspended': () => ({
    tone: 'warning',
    title: 'This lodge is suspended',
    message: 'Nobody can sign in to it for now. Your Secretary can tell you more.',
    remedy: 'secretary',
  }),
  'rate-limited': ({ facts }) => ({
    tone: 'warning',
    icon: 'time-outline',
    title: 'Too many tries',
    message: `Please wait ${waitInWords(facts.retryAfter * SECOND)}, then try again.`,
  }),
  'wrong-unlock-password': ({ message, facts: { attemptsLeft } }) =>
    attemptsLeft <= FEW_ATTEMPTS && {
      title: message,
      message: `${counted(attemptsLeft, 'attempt')} left before you must sign in again.`,
    },
  'code-not-sent': passing,
  'server-fault': passing,
  'password-expired': deadEnd,
  'password-blocked': deadEnd,
  'reset-unavailable': deadEnd,
  'untrusted-lodge': deadEnd,
};

/** How to put a failure on the way in, and its `remedy`: 'retry', 'secretary' or none. */
export const describeSetback = (failure) => ({
  tone: 'error',
  message: failure.message,
  ...BY_KIND[failure.kind]?.(failure),
});

export const remedyFor = (failure) => failure && describeSetback(failure).remedy;
