import { DAY, HOUR } from '#protocol/time';
import { unlock } from '#test/browser/support/entry';
import { fromNow, guestsNamed, secretaryOf } from '#test/support/event-fixtures';

const LONG_TITLE =
  'Sesquicentennial Installation of the Worshipful Master and Rededication of the Lodge Banner';
const LONG_NAME = 'W. Bro. Sir Bartholomew Featherstonehaugh-Cholmondeley, Bt';

const dateIn = (days) => fromNow(days * DAY).slice(0, 10);
const card = ({ title }) => new RegExp(`^(Meeting|Social|Installation|Other) .*${title}`);

async function arrive({ server, phone, addSampleLodge }, options) {
  const lodge = await addSampleLodge(options);
  const member = await server.addMember(lodge, { degree: 2, password: `key to ${lodge.name}` });
  await phone.signIn(lodge, member);
  const sync = () => phone.control('sync', lodge.lodgeId);
  return { lodge, member, sync, secretary: secretaryOf(server, lodge) };
}

async function visit({ phone, shot }, event, words, name) {
  await phone.press(card(event));
  await phone.see(words);
  await shot(name);
  await phone.press('Back');
}

export default {
  async 'answering an invitation'(scene) {
    const { phone, shot } = scene;
    const { lodge, member, secretary, sync } = await arrive(scene, { events: true, content: true });
    const { past, closesTomorrow } = lodge.events;
    const guests = guestsNamed('Robert Haldane', 'Émile Fournier');
    await secretary.answerFor(past, member, { status: 'attending', guests });
    await sync();
    await shot('list');

    await phone.press(card(closesTomorrow));
    await phone.see('Open in maps');
    await shot('detail');
    await phone.press('Attend');
    await phone.see('The lodge has your reply');
    await shot('detail-attending');

    await phone.press(/^Your dietary needs/);
    await phone.type('What should the caterer know?', 'No shellfish');
    await shot('dietary-needs');
    await phone.press('Save');
    await phone.press('Add Robert Haldane');
    await phone.see('1 of 2 places remaining');
    await phone.type('Guest’s name', 'robert  haldane');
    await phone.press('Add guest');
    await phone.see('already on the guest list');
    await shot('guest-twice');

    await phone.type('Guest’s name', LONG_NAME);
    await phone.type('Guest’s dietary needs', 'Coeliac, and no dairy');
    await phone.press('Back');
    await shot('guest-not-added');
    await phone.press('Stay here');
    await phone.press('Add guest');
    await phone.see('0 of 2 places remaining');
    await phone.gone('Not sent yet');
    await shot('guests');
    await phone.press('Edit Robert Haldane');
    await shot('guest-edit');
    await phone.press('Cancel');
    await phone.press('Remove Robert Haldane');
    await shot('guest-remove');
    await phone.press('Keep');

    await phone.control('allowCalendar', false);
    await phone.press(/^Add to my calendar/);
    await phone.see('Open settings');
    await shot('calendar-not-allowed');
    await phone.press('Cancel attendance');
    await shot('cancel-attendance');
    await phone.press('Yes, cancel');
    await phone.see('You have given your apologies');
    await phone.gone('Not sent yet');
    await shot('detail-apologies');

    await phone.press('Back');
    await phone.press('Past events');
    await phone.see(past.title);
    await shot('past');
    await visit(scene, past, 'This event has ended', 'detail-past');
  },

  async 'the lodge changes its plans'(scene) {
    const { member, secretary, sync } = await arrive(scene);
    const party = { status: 'attending', guests: guestsNamed(LONG_NAME, '李明') };
    const publish = (title, days, more) =>
      secretary.publish({
        title,
        startAt: `${dateIn(days)} 18:30`,
        location: 'Masonic Hall',
        ...more,
      });
    const underWay = await secretary.publish({ title: 'Open day', startAt: fromNow(-HOUR) });
    const moved = await publish(LONG_TITLE, 3, { type: 'installation' });
    const cancelled = await publish('Harbour cruise', 9, { type: 'social' });
    const raised = await publish('Emergency meeting', 12);
    for (const event of [underWay, moved, raised]) await secretary.answerFor(event, member, party);
    await secretary.edit(moved, {
      startAt: `${dateIn(4)} 16:00`,
      location: 'Provincial Grand Temple, Llanfairpwllgwyngyll, Isle of Anglesey',
      guestAllowance: 1,
    });
    await secretary.cancel(cancelled, 'The boat is in dry dock.');
    await secretary.edit(raised, { minDegree: 3 });
    await sync();

    await scene.shot('list-changes');
    await visit(scene, underWay, 'Tell the Secretary', 'detail-closed');
    await visit(scene, moved, 'The lodge has changed this event', 'detail-changed');
    await visit(scene, cancelled, 'This event is cancelled', 'detail-cancelled');

    await scene.phone.press(card(moved));
    await secretary.edit(moved, { minDegree: 3 });
    await sync();
    await scene.phone.see('This item is no longer available');
    await scene.shot('detail-gone');
  },

  async 'with no signal'(scene) {
    const { phone, shot } = scene;
    const { secretary, sync } = await arrive(scene);
    await phone.see('No upcoming events');
    await shot('list-empty');

    const event = await secretary.publish({
      location: 'Masonic Hall',
      startAt: `${dateIn(7)} 18:30`,
      rsvpDeadline: `${dateIn(1)} 18:00`,
    });
    await sync();
    await phone.press('Attending');
    await shot('filter-empty');
    await phone.press(/^Needs my reply/);
    await phone.setOffline(true);
    await phone.press(`Attend: ${event.title}`);
    await phone.see('Not sent yet');
    await shot('list-not-sent');

    await phone.press(card(event));
    await phone.type('Guest’s name', 'Robert Haldane');
    await phone.press('Add guest');
    await phone.see('1 of 2 places remaining');
    await shot('detail-not-sent');
    await phone.press('Back');

    await secretary.close(event);
    await phone.setOffline(false);
    await phone.see('Your change was not saved');
    await phone.see('No reply');
    await shot('list-refused');
  },

  async 'in two lodges, from abroad'(scene) {
    const phone = await scene.openPhone({ timeZone: 'America/New_York', locale: 'en-US' });
    const { lodge } = await arrive({ ...scene, phone }, { sample: 1 });
    const { member, secretary, sync } = await arrive({ ...scene, phone });
    const day = dateIn(5);
    await secretary.publish({ startAt: `${day} 18:30` });
    await secretaryOf(scene.server, lodge).publish({
      title: 'Burns supper',
      type: 'social',
      startAt: `${day} 19:30`,
    });
    await Promise.all([sync(), phone.control('sync', lodge.lodgeId)]);

    await phone.press('All my lodges');
    await phone.see('Clashes with');
    await scene.shot('agenda', { phone });

    await phone.relaunch();
    await unlock(phone, member);
    await phone.press('All my lodges');
    await phone.see('is locked');
    await scene.shot('agenda-locked', { phone });
  },

  async 'before the first list arrives'({ server, phone, page, shot, addSampleLodge }) {
    const lodge = await addSampleLodge();
    await page.route('**/sync*', (route) => route.abort());
    const release = await phone.hold('/sync');
    const signingIn = phone.signIn(lodge, await server.addMember(lodge));
    await phone.see('Loading');
    await shot('list-loading');
    release();
    await signingIn;
    await phone.see('Retry');
    await shot('list-error');
  },
};
