/** How an admin lets a member in: for the first time, or again after he has lost something. */
export function memberResets(app, register) {
  function invite(actor, memberId, { temporaryPassword, hash }) {
    app.passwords.storeTemporary(memberId, hash);
    return { member: register.get(actor, memberId), temporaryPassword };
  }

  const drawPasswords = (list) => Promise.all(list.map(() => app.passwords.newTemporary()));

  async function addMany(actor, inputs) {
    const passwords = await drawPasswords(inputs);
    return app.write(() =>
      register
        .insertMany(actor, inputs)
        .map(({ id }, index) => invite(actor, id, passwords[index])),
    );
  }

  return {
    addMany,
    add: async (actor, input) => (await addMany(actor, [input]))[0],

    /** Passes over anyone who has left, or who has chosen a password of his own. */
    async issueTemporaryPasswords(actor, memberIds) {
      const distinctIds = [...new Set(memberIds)];
      const passwords = await drawPasswords(distinctIds);
      return app.write(() =>
        distinctIds.flatMap((memberId, index) => {
          const { displayName, passwordState, endedAt } = register.get(actor, memberId);
          if (passwordState === 'own' || endedAt) return [];
          app.audit.record(actor, `Issued a temporary password to ${displayName}`);
          return [invite(actor, memberId, passwords[index])];
        }),
      );
    },

    async resetPassword(actor, memberId) {
      const password = await app.passwords.newTemporary();
      const invited = await app.write(() => {
        const { displayName } = register.get(actor, memberId);
        app.audit.record(actor, `Reset the password of ${displayName}`);
        app.activity.record(memberId, 'password-reset-by-lodge');
        return invite(actor, memberId, password);
      });
      app.activity.mailNotice(memberId, 'password-reset-by-lodge');
      return invited;
    },

    async resetSecondFactor(actor, memberId) {
      const member = await app.write(() => {
        const { displayName } = register.get(actor, memberId);
        app.factors.remove(memberId);
        app.attempts.forgive(memberId);
        app.sessions.endFor(memberId, 'second-factor-reset');
        app.audit.record(actor, `Reset the second factor of ${displayName}`);
        app.activity.record(memberId, 'second-factor-reset');
        return register.get(actor, memberId);
      });
      app.activity.mailNotice(memberId, 'second-factor-reset');
      return member;
    },
  };
}
