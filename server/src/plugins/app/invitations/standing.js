/** 'uninvited', 'invited' (he holds a slip that works), 'expired', 'joined' or 'ended'. */
export function standingOf({ endedAt, passwordState, temporaryPasswordExpiresAt }) {
  if (endedAt) return 'ended';
  if (passwordState === 'own') return 'joined';
  if (passwordState === 'none') return 'uninvited';
  return Date.now() < Date.parse(temporaryPasswordExpiresAt) ? 'invited' : 'expired';
}

export const needsInvitation = (member) => ['uninvited', 'expired'].includes(standingOf(member));

export const canBeInvited = (member) => !['joined', 'ended'].includes(standingOf(member));

/** A mailbox that receives his sign-in codes must not receive his password too. */
export const canBeMailed = ({ email, mfaMethod }) => Boolean(email) && mfaMethod !== 'email';
