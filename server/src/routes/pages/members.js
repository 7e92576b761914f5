import { degreeField } from '#server/pages/fields';
import { addForm, addPage } from '#server/pages/forms';
import { linkToMember } from '#server/pages/links';
import { memberChanges, newMember } from '#server/plugins/app/members/schemas';
import { nameKey } from '#server/plugins/app/roll/names';
import { fields, text } from '#server/schemas';

const MEMBER_FIELDS = [
  { name: 'displayName', label: 'Name', half: true },
  degreeField,
  { name: 'email', label: 'E-mail', type: 'email', optional: true, half: true },
  { name: 'mobile', label: 'Mobile', type: 'tel', optional: true, half: true },
  {
    name: 'username',
    label: 'Username',
    optional: true,
    hint: 'At first it is made from his name.',
  },
  { name: 'isAdmin', label: 'Admin: he can do everything on these pages', type: 'checkbox' },
];

// Each asks first, and calls the members' function that its `verb` names.
const CONFIRMED_ACTIONS = {
  end: {
    verb: 'end',
    button: 'End his membership',
    question: (name) => `End the membership of ${name}?`,
    explanation:
      'He can no longer sign in, and the lodge is wiped from his phones when they next connect.',
    outcome: 'His membership has ended.',
    danger: true,
  },
  reinstate: {
    verb: 'reinstate',
    button: 'Reinstate him',
    question: (name) => `Reinstate ${name}?`,
    explanation: 'He can sign in again, with the degree and any admin rights that he had before.',
    outcome: 'He is a member again.',
  },
  'reset-second-factor': {
    verb: 'resetSecondFactor',
    button: 'Reset his second factor',
    question: (name) => `Reset the second factor of ${name}?`,
    explanation:
      'Be sure that it is he who asks. He is signed out everywhere, and sets up his sign-in codes ' +
      'again. His password stays.',
    outcome: 'He will set up his codes when he next signs in.',
    danger: true,
  },
};

export default async function memberPages(app) {
  const memberOf = ({ actor, params }) => app.members.get(actor, params.id);

  const listing = { summary: 'List the members', query: fields({}, { find: text(200, 0) }) };
  addPage(app, '/admin/members', listing, ({ actor, query: { find = '' } }, reply) => {
    const members = app.members
      .list(actor)
      .filter(({ displayName }) => !find || nameKey(displayName).includes(nameKey(find)));
    return reply.page('members', { members, find });
  });

  addPage(app, '/admin/members/:id', { summary: 'Show a member' }, (request, reply) => {
    const member = memberOf(request);
    const devices = app.licences
      .list(request.actor)
      .filter(({ memberId }) => memberId === member.id);
    return reply.page('member', { member, devices });
  });

  addForm(app, '/admin/members/new', {
    summary: 'Add a member',
    schema: newMember,
    describe: () => ({
      title: 'Add a member',
      back: { href: '/admin/members', label: 'Members' },
      fields: MEMBER_FIELDS,
      values: { degree: 1 },
      button: 'Add him',
    }),
    async submit(input, { actor }) {
      const [member] = await app.write(() => app.members.insertMany(actor, [input]));
      return { to: `${linkToMember(member).href}/invite`, outcome: 'He is added.' };
    },
  });

  addForm(app, '/admin/members/:id/edit', {
    summary: 'Edit a member',
    schema: memberChanges,
    describe: (request) => ({
      title: 'Edit the member',
      back: linkToMember(memberOf(request)),
      fields: MEMBER_FIELDS,
      values: memberOf(request),
      button: 'Save',
    }),
    async submit(input, { actor, params }) {
      await app.members.update(actor, params.id, input);
      return { outcome: 'His details are saved.' };
    },
  });

  for (const [path, { verb, question, outcome, ...form }] of Object.entries(CONFIRMED_ACTIONS)) {
    addForm(app, `/admin/members/:id/${path}`, {
      summary: form.button,
      describe(request) {
        const member = memberOf(request);
        return { ...form, title: question(member.displayName), back: linkToMember(member) };
      },
      async submit(input, { actor, params }) {
        await app.members[verb](actor, params.id);
        return { outcome };
      },
    });
  }
}
