import assert from 'node:assert/strict';
import { newId } from '#server/random';
import { publisherOf } from '#test/support/documents';
import { adminVisitor } from './page-visitor.js';

const lastPartOf = ({ path }) => path.split('/').at(-1);

/** A lodge with one of everything, in which every text that anybody can type is `words`. */
export async function addBusyLodge(server, words) {
  const lodge = await server.addLodge({ name: words, secretary: { name: words, phone: words } });
  const publisher = publisherOf(server, lodge);
  const visitor = await adminVisitor(server, lodge);
  const member = await server.addMember(lodge, { displayName: words });
  const phone = await server.signIn(member, { deviceName: words });

  const file = await publisher.file({ title: words });
  const texts = {
    title: words,
    description: words,
    location: words,
    dress: words,
    diningCost: words,
  };
  const event = await publisher.admin('POST', 'events', {
    ...texts,
    startAt: '2099-03-24T18:30',
    guestAllowance: 1,
  });
  const guests = [{ name: words, dietaryNeeds: words }];
  await publisher.admin('PUT', `events/${event.id}/rsvps/${member.id}`, {
    status: 'attending',
    guests,
  });
  const feedback = { id: newId(), category: 'question', subject: words, body: words };
  await phone.request('POST', '/feedback', { ...feedback, refType: 'file', refId: file.id });

  await server.addMember(lodge, { displayName: words, factor: null, email: 'new@lodge.example' });
  const slips = await visitor.post('/admin/invitations/again', { by: 'print' });
  const roll = new Blob([`Name\tDegree\t${words}\nNew ${words}\t3\t`]);
  const preview = await visitor.post('/admin/members/import', { file: roll });

  const ids = {
    members: member.id,
    replies: member.id,
    rsvps: member.id,
    devices: phone.licenceId,
    events: event.id,
    files: file.id,
    books: (await publisher.book({ title: words })).id,
    notices: (await publisher.notice({ title: words, body: words })).id,
    feedback: feedback.id,
    slips: lastPartOf(slips),
    import: lastPartOf(preview),
    'recovery-codes': newId(),
  };

  /** A route's address with this lodge's own things in it. */
  const pathOf = ({ url }) =>
    url.replace(/([\w-]+)\/:\w+/g, (_, noun) => {
      assert.ok(ids[noun], `This lodge needs one of the ${noun} of ${url}`);
      return `${noun}/${ids[noun]}`;
    });

  return { ...lodge, visitor, phone, ids, pathOf };
}
