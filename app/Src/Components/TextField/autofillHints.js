const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** What password managers read. React Native turns each `autoComplete` into both systems' own hint. */
export default {
  username: { ...AS_TYPED, autoComplete: 'username' },
  current: { ...AS_TYPED, autoComplete: 'current-password' },
  new: { ...AS_TYPED, autoComplete: 'new-password' },
};
