import { signInAdmin, signInMember } from '#dev/admin-client';
import { furnishLodge } from './furnish.js';
import { SAMPLE_LODGES } from './lodges.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD, SECRETARY_USERNAME } from './logins.js';

// What the cabletow command does: the admin API needs a lodge and an admin to begin with.
async function addLodgeAndSecretary(app, { number, details }) {
  const { lodgeId } = await app.lodges.add({ number, ...details });
  return app.members.add(
    { lodgeId, memberId: null, name: 'The demo' },
    {
      username: SECRETARY_USERNAME,
      displayName: details.secretaryName,
      email: details.secretaryEmail,
      degree: 3,
      isAdmin: true,
    },
  );
}

async function addLogin({ admin, signIn, events }, { member, method, replies = {} }) {
  const added = await admin('POST', '/admin/api/members', member);
  if (!method) return { [member.username]: added.temporaryPassword };

  await signIn(added, method);
  for (const [key, reply] of Object.entries(replies).filter(([each]) => events[each])) {
    await admin('PUT', `/admin/api/events/${events[key].id}/rsvps/${added.member.id}`, reply);
  }
  return {};
}

/**
 * Puts a whole sample lodge on a running server, as its Secretary and members would. `codeSentTo`
 * reads their mail and texts. Gives the temporary passwords still in use, by username.
 */
export async function foundSampleLodge(app, sampleIndex, codeSentTo) {
  const sample = SAMPLE_LODGES[sampleIndex];
  const url = app.publicUrl();
  const firstSignIn = ({ member, temporaryPassword }, method) => ({
    lodgeNumber: sample.number,
    lodgeId: member.lodgeId,
    username: member.username,
    password: temporaryPassword,
    newPassword: SAMPLE_PASSWORD,
    method,
    sentCode: () => codeSentTo(method === 'sms' ? member.mobile : member.email),
  });

  const secretary = await addLodgeAndSecretary(app, sample);
  const { request: admin } = await signInAdmin(url, firstSignIn(secretary, 'email'));
  const { events } = await furnishLodge(admin, sampleIndex, {
    roll: true,
    content: true,
    events: true,
  });

  const signIn = (added, method) => signInMember(url, firstSignIn(added, method));
  const logins = SAMPLE_LOGINS.filter(({ lodges }) => lodges.includes(sampleIndex));
  const passwords = await Promise.all(
    logins.map((login) => addLogin({ admin, signIn, events }, login)),
  );
  await admin('POST', '/admin/api/logout');
  return Object.assign({}, ...passwords);
}
