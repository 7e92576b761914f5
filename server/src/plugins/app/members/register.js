import { Problem } from '#protocol/problem';
import { newId } from '#server/random';
import { readEmail, readMobile } from '#server/typed/contacts';
import { optional, readFields, readName } from '#server/typed/fields';
import { ADDRESS_FIELDS } from '../factors/addresses.js';
import { deriveUsername, readUsername } from './usernames.js';

const CHANGE_WORDS = {
  displayName: (name) => `name to ${name}`,
  degree: (degree) => `degree to ${degree}`,
  username: (username) => `username to ${username}`,
  email: () => 'e-mail address',
  mobile: () => 'mobile number',
  isAdmin: (isAdmin) => (isAdmin ? 'now an admin' : 'no longer an admin'),
};

/** The rules of entering and changing members. `insertMany` and `change` run inside a write. */
export function memberRegister(app, table) {
  function get(actor, memberId) {
    const member = table.find(memberId);
    if (member?.lodgeId === actor.lodgeId) return member;
    throw new Problem('not-found', { detail: 'The lodge has no such member.' });
  }

  /** The details as they would be stored. */
  function tidy(actor, input) {
    const { username, ...details } = readFields(input, {
      displayName: readName,
      degree: Number,
      isAdmin: Boolean,
      username: readUsername,
      email: optional(readEmail),
      mobile: optional((typed) => readMobile(typed, app.lodges.byId(actor.lodgeId).timeZone)),
    });
    return username ? { ...details, username } : details;
  }

  function assertUsernameFree({ lodgeId, id, username }) {
    const holder = table.findByUsername(lodgeId, username);
    if (!holder || holder.id === id) return;
    const message = `The username ${username} already belongs to ${holder.displayName}.`;
    throw Problem.invalid([{ field: 'username', message }]);
  }

  function assertNotLastAdmin(member) {
    const serving = member.isAdmin && !member.endedAt;
    if (serving && !table.hasOtherAdmin(member)) throw new Problem('last-admin');
  }

  function assertCodesReach(member) {
    const field = ADDRESS_FIELDS[member.mfaMethod];
    if (!field || member[field]) return;
    const message = `The sign-in codes of ${member.displayName} go there. Reset his second factor first.`;
    throw Problem.invalid([{ field, message }]);
  }

  function insertMany(actor, inputs) {
    const { lodgeId } = actor;
    const list = inputs.map((input) => tidy(actor, input));
    const named = new Set(list.map(({ username }) => username));
    const isTaken = (username) => named.has(username) || table.findByUsername(lodgeId, username);

    return list.map((details) => {
      const username = details.username ?? deriveUsername(details.displayName, isTaken);
      const member = { ...details, id: newId(), lodgeId, username };
      assertUsernameFree(member);
      named.add(username);
      table.insert(member);
      app.audit.record(actor, `Added ${member.displayName}${member.isAdmin ? ' as an admin' : ''}`);
      return table.find(member.id);
    });
  }

  function change(actor, memberId, input) {
    const before = get(actor, memberId);
    const after = { ...before, ...tidy(actor, input) };
    const changed = Object.keys(CHANGE_WORDS).filter((field) => after[field] !== before[field]);
    if (changed.length === 0) return before;

    assertUsernameFree(after);
    assertCodesReach(after);
    if (!after.isAdmin) {
      assertNotLastAdmin(before);
      app.adminSessions.endFor(memberId);
    }
    // A code that went to the old address must stop working.
    if (changed.includes('email') || changed.includes('mobile')) app.challenges.endFor(memberId);

    table.update(after);
    app.sync.touch('member', memberId);
    const words = changed.map((field) => CHANGE_WORDS[field](after[field]));
    app.audit.record(actor, `Changed ${before.displayName}: ${words.join(', ')}`);
    return table.find(memberId);
  }

  return { get, tidy, insertMany, change, assertNotLastAdmin };
}
