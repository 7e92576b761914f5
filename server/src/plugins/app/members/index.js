import fastifyPlugin from 'fastify-plugin';
import { tidySignInName } from '#protocol/sign-in';
import { memberRegister } from './register.js';
import { memberResets } from './resets.js';
import { memberProfile } from './schemas.js';
import { memberTable } from './table.js';

async function members(app) {
  const table = memberTable(app);
  const { assertNotLastAdmin, ...register } = memberRegister(app, table);

  function profile(memberId) {
    const { id, lodgeId, displayName, degree, mfaEnrolled, mfaMethod, username } =
      table.find(memberId);
    return {
      id,
      lodgeId,
      displayName,
      degree,
      mfaEnrolled,
      mfaMethod,
      username,
      recoveryCodesLeft: app.factors.recoveryCodes.countLeft(memberId),
      passwordChangeId: app.passwords.lastChangeId(memberId),
    };
  }

  app.decorate('members', {
    ...register,
    ...memberResets(app, register),
    profile,
    byId: table.find,
    list: (actor) => table.ofLodge(actor.lodgeId),
    update: (actor, memberId, input) => app.write(() => register.change(actor, memberId, input)),

    /** By username or e-mail address, as typed. */
    findByName(lodgeId, typed) {
      const name = tidySignInName(typed);
      return table.findByUsername(lodgeId, name) ?? table.findByEmail(lodgeId, name);
    },

    end: (actor, memberId) =>
      app.write(() => {
        const member = register.get(actor, memberId);
        if (member.endedAt) return member;
        assertNotLastAdmin(member);
        table.setEndedAt(memberId, Date.now());
        app.licences.revokeAllOf(memberId);
        app.sessions.endFor(memberId, 'signed-out');
        app.audit.record(actor, `Ended the membership of ${member.displayName}`);
        return table.find(memberId);
      }),

    reinstate: (actor, memberId) =>
      app.write(() => {
        const member = register.get(actor, memberId);
        if (!member.endedAt) return member;
        table.setEndedAt(memberId, null);
        app.audit.record(actor, `Reinstated ${member.displayName}`);
        return table.find(memberId);
      }),
  });

  app.sync.addCollection({
    name: 'member',
    owner: 'member',
    schema: memberProfile,
    load: ({ memberId }) => profile(memberId),
  });
}

export default fastifyPlugin(members, { name: 'members', dependencies: ['sync'] });
