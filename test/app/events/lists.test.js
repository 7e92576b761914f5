import { DAY, HOUR, MINUTE } from '#protocol/time';
import { gone, press, see } from '#test/app/support/journeys';
import { fromNow, guestsNamed } from '#test/support/event-fixtures';
import { invited, newLodge } from './support/lodge';
import { attendFromList, openEvent, seeSaved } from './support/screens';

const textsLike = (phone, pattern) =>
  phone.screen.queryAllByText(pattern).map(({ props }) => props.children);

test('events come by start under their months, one under way stays, and past ones are apart', async () => {
  const { secretary, signIn, lodgeId } = await newLodge();
  const phone = await signIn();
  await see(phone, 'No upcoming events');

  await secretary.publish({ title: 'Night C', startAt: '1 July 2099 00:30' });
  await secretary.publish({ title: 'Night B', startAt: fromNow(-HOUR) });
  await secretary.publish({ title: 'Night A', startAt: fromNow(-DAY) });
  await phone.sync(lodgeId);
  await see(phone, 'Night C');
  expect(textsLike(phone, /^(Night .|Under way|\w+ 2099)$/)).toEqual([
    'Night B',
    'Under way',
    'July 2099',
    'Night C',
  ]);

  await press(phone, 'Past events');
  await see(phone, 'Night A');
  expect(textsLike(phone, /^Night/)).toEqual(['Night A']);
});

test('the filters show what needs a reply and what he attends, and an answered card stays put', async () => {
  const { phone, event, secretary, sync } = await invited({ title: 'Night open' });
  await secretary.close(await secretary.publish({ title: 'Night closed' }));
  await secretary.cancel(await secretary.publish({ title: 'Night off' }), 'Snow');
  await sync();
  await see(phone, 'Cancelled');
  await see(phone, 'Snow');

  await press(phone, 'Needs my reply (1)', 'radio');
  await attendFromList(phone, event);
  await seeSaved(phone);
  expect(textsLike(phone, /^Night/)).toEqual(['Night open']);
  await press(phone, 'Attending', 'radio');
  expect(textsLike(phone, /^Night/)).toEqual(['Night open']);
  await press(phone, 'Needs my reply', 'radio');
  await see(phone, 'Nothing needs your reply');
});

test('a reply redraws one card', async () => {
  const { phone, event, secretary, sync } = await invited();
  await secretary.publish({ title: 'Another night' });
  await sync();
  await see(phone, 'Another night');

  // Each card words its standing once as it is drawn. All are drawn when the minute turns.
  const drawn = jest.spyOn(phone.load('Helpers/events/wording'), 'standingOf');
  await attendFromList(phone, event);
  await seeSaved(phone);
  await sync();
  const [[, , firstNow]] = drawn.mock.calls;
  const sameMinute = drawn.mock.calls.filter(([, , now]) => now < firstNow + MINUTE);
  expect(new Set(sameMinute.map(([{ id }]) => id))).toEqual(new Set([event.id]));
});

test('the card says what changed, and guests over a lowered allowance are pointed out', async () => {
  const { phone, event, member, secretary, sync } = await invited({
    startAt: '1 July 2099 18:30',
    location: 'The Hall',
  });
  await secretary.answerFor(event, member, {
    status: 'attending',
    guests: guestsNamed('Al', 'Bo'),
  });
  await secretary.edit(event, {
    startAt: '2 July 2099 19:00',
    location: 'The Club',
    guestAllowance: 1,
  });
  await sync();
  await see(phone, 'Moved from Wed 1 July 2099, 18:30');
  await see(phone, 'Place changed from The Hall');
  await see(phone, 'Guest allowance lowered from 2 to 1');

  await openEvent(phone, event);
  await press(phone, 'Dismiss');
  await press(phone, 'Back');
  await gone(phone, /Moved from/);
  await see(phone, /You have booked 2 guests, but the lodge now allows 1 guest/);
});

test('an event raised above his degree goes, and he is told who is no longer counted', async () => {
  const { phone, event, member, secretary, sync } = await invited();
  await secretary.answerFor(event, member, { status: 'attending', guests: guestsNamed('Ann Lee') });
  await openEvent(phone, event);
  await secretary.edit(event, { minDegree: 2 });
  await sync();
  await see(phone, 'This item is no longer available');

  await press(phone, 'Go back');
  await see(phone, 'No upcoming events');
  await see(phone, /You and your guest \(Ann Lee\) are no longer counted/);
  await press(phone, 'Dismiss');
  await gone(phone, /no longer counted/);
});

test('a phone abroad shows the lodge’s time and its own, in its own hour form', async () => {
  const { phone, event } = await invited(
    { startAt: '1 July 2099 18:30' },
    { timeZone: 'Australia/Sydney', screens: false },
  );
  phone.state('expo-localization').uses24hourClock = false;
  await phone.launch({ screens: true });
  await see(phone, 'Wed 1 July 2099, 6:30 pm');
  await see(phone, 'Thu 2 July, 3:30 am your time');
  await openEvent(phone, event);
  await see(phone, /6:30 pm to 9:30 pm/);
});

test('one agenda marks clashes across lodges, until he declines one', async () => {
  const first = await invited({ title: 'Burns supper', startAt: '1 July 2099 18:30' });
  const { phone } = first;
  const second = await newLodge();
  await second.secretary.publish({ title: 'Rehearsal', startAt: '1 July 2099 21:00' });
  await second.secretary.publish({ title: 'Nightcap', startAt: '1 July 2099 21:30' });
  await second.signIn({ phone });

  await press(phone, 'All my lodges');
  await see(phone, /Clashes with “Burns supper”/);
  expect(textsLike(phone, /^Clashes/)).toEqual([
    `Clashes with “Rehearsal” (${second.lodge.name})`,
    `Clashes with “Burns supper” (${first.lodge.name})`,
  ]);
  await press(phone, 'Apologies: Burns supper');
  await seeSaved(phone);
  await gone(phone, /^Clashes/);
  expect(await first.booked()).toEqual(['declined']);

  await first.secretary.close(first.event);
  await first.sync();
  await openEvent(phone, first.event);
  await press(phone, 'Tell the Secretary');
  await phone.screen.findByDisplayValue('RSVP: Burns supper');
  expect(phone.reduxState().lodges.currentId).toBe(first.lodgeId);
});
