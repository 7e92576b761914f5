import {
  invitedMember,
  memberChanges,
  memberDetails,
  newMember,
} from '#server/plugins/app/members/schemas';
import { idParams, listOf } from '#server/schemas';

export default async function memberRoutes(app) {
  const { members } = app;

  app.get(
    '/admin/api/members',
    {
      schema: { summary: 'List members, past ones too', response: { 200: listOf(memberDetails) } },
    },
    async ({ actor }) => members.list(actor),
  );

  app.post(
    '/admin/api/members',
    {
      schema: {
        summary: 'Add a member and issue his temporary password',
        body: newMember,
        response: { 201: invitedMember },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await members.add(actor, body)),
  );

  const addMemberRoute = (method, ending, act, { answer = memberDetails, ...schema }) =>
    app.route({
      method,
      url: `/admin/api/members/:id${ending}`,
      schema: { ...schema, params: idParams, response: { 200: answer } },
      handler: async ({ actor, params, body }) => act(actor, params.id, body),
    });

  addMemberRoute('GET', '', members.get, { summary: 'Get a member' });
  addMemberRoute('PATCH', '', members.update, {
    summary: 'Change a member’s details or degree',
    body: memberChanges,
  });
  addMemberRoute('POST', '/end', members.end, {
    summary: 'End a membership and revoke its devices',
  });
  addMemberRoute('POST', '/reinstate', members.reinstate, { summary: 'Reinstate a past member' });
  addMemberRoute('POST', '/reset-password', members.resetPassword, {
    summary: 'Sign a member out and issue a temporary password; his second factor stays',
    answer: invitedMember,
  });
  addMemberRoute('POST', '/reset-second-factor', members.resetSecondFactor, {
    summary: 'Sign a member out and have him enrol a second factor again; his password stays',
  });
}
