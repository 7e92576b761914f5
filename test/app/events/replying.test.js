import { Platform } from 'react-native';
import { DAY, HOUR, SECOND } from '#protocol/time';
import { gone, press, see, type } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { publisherOf } from '#test/support/documents';
import { fromNow } from '#test/support/event-fixtures';
import { invited } from './support/lodge';
import { addGuest, attendFromList, button, openEvent, seeSaved } from './support/screens';

test('acceptance 4: two guests are saved, and a third cannot be added', async () => {
  const { phone, event, booked } = await invited({ guestAllowance: 2, rsvpDeadline: fromNow(DAY) });
  await openEvent(phone, event);
  await press(phone, 'Attend');
  await addGuest(phone, 'Émile Fournier');
  await addGuest(phone, '李明');
  await seeSaved(phone);

  expect(await booked()).toEqual(['attending', 'Émile Fournier', '李明']);
  expect(button(phone, 'Add guest')).toBeDisabled();
  await press(phone, 'Back');
  await see(phone, 'Attending with 2 guests');
});

test('acceptance 5: after the deadline Attend and Cancel are disabled, with "RSVP closed"', async () => {
  const { phone, event } = await invited({ rsvpDeadline: fromNow(-HOUR) });
  await openEvent(phone, event);
  await see(phone, 'RSVP closed');
  expect(button(phone, 'Attend')).toBeDisabled();
  expect(button(phone, 'Cancel attendance')).toBeDisabled();

  await press(phone, 'Tell the Secretary');
  await phone.screen.findByDisplayValue('RSVP: Regular meeting');
});

test.each([-9, 9])(
  'an open screen closes by the server’s clock, on a phone %i hours out',
  async (hours) => {
    const { phone, event, secretary, sync } = await invited(
      { rsvpDeadline: fromNow(HOUR) },
      { clockOffset: hours * HOUR },
    );
    await openEvent(phone, event);
    await press(phone, 'Attend');
    await addGuest(phone, 'Ann Lee');
    await seeSaved(phone);

    await secretary.edit(event, { rsvpDeadline: fromNow(3 * SECOND) });
    await sync();
    await phone.setOnline(false);
    await see(phone, 'RSVP closed');
    for (const name of ['Cancel attendance', 'Add guest', 'Edit Ann Lee', 'Remove Ann Lee']) {
      expect(button(phone, name)).toBeDisabled();
    }
  },
);

test('guests are checked, corrected and removed, and go when he cancels', async () => {
  const { phone, event, booked } = await invited();
  await attendFromList(phone, event);
  await press(phone, `Add guests: ${event.title}`);
  await addGuest(phone, "Pat O'Neill");
  for (const [name, fault] of [
    ['P', /at least 2 characters/],
    ['P'.repeat(61), /at most 60 characters/],
    [' PAT  o’neill', /already on the guest list/],
  ]) {
    await type(phone, 'Guest’s name', name);
    await press(phone, 'Add guest');
    await see(phone, fault);
  }
  await addGuest(phone, 'An Lee');
  await press(phone, 'Edit An Lee');
  await type(phone, 'Name', 'Ann Lee');
  await press(phone, 'Save');
  await gone(phone, 'Edit guest');
  await press(phone, "Remove Pat O'Neill");
  await press(phone, 'Yes, remove');
  await see(phone, '1 of 2 places remaining');
  await seeSaved(phone);
  expect(await booked()).toEqual(['attending', 'Ann Lee']);

  await press(phone, 'Cancel attendance');
  await see(phone, /Your guest \(Ann Lee\) will be removed too/);
  await press(phone, 'Yes, cancel');
  await until(async () => expect(await booked()).toEqual(['declined']));
});

test.each([
  ['replies close', { rsvpDeadline: fromNow(-HOUR) }, 'Replies have closed.'],
  ['the allowance falls', { guestAllowance: 1 }, 'You have no places left.'],
])(
  'a guest who is typed but not added is never dropped in silence: %s',
  async (_, changes, why) => {
    const { phone, event, secretary, sync, booked } = await invited();
    await openEvent(phone, event);
    await press(phone, 'Attend');
    await addGuest(phone, 'Ann Lee');
    await seeSaved(phone);
    await type(phone, 'Guest’s name', 'Bo Chan');
    await press(phone, 'Back');
    await see(phone, 'Bo Chan is not booked until you tap Add guest.');
    await press(phone, 'Stay here');

    await secretary.edit(event, changes);
    await sync();
    await see(phone, 'Bo Chan was not added');
    await see(phone, why);
    expect(await booked()).toEqual(['attending', 'Ann Lee']);
  },
);

test('the card names the dinner’s cost before he attends, and his choice afterwards', async () => {
  const { phone, event } = await invited({ diningCost: '£32' });
  await see(phone, 'Dining: £32');
  await attendFromList(phone, event);
  await see(phone, 'You are dining: £32');
  await openEvent(phone, event);
  await press(phone, 'Meeting only', 'radio');
  await press(phone, 'Back');
  await see(phone, 'You are not dining');
});

test('his dietary needs and his guests are remembered for next time', async () => {
  const { phone, event, secretary, member, sync, line } = await invited({ diningCost: '£32' });
  await openEvent(phone, event);
  await see(phone, '£32');
  await press(phone, 'Attend');
  await press(phone, /^Your dietary needs/);
  await type(phone, 'What should the caterer know?', 'No nuts');
  await press(phone, 'Save');
  await gone(phone, 'Save');
  await type(phone, 'Guest’s name', 'Ann');
  await type(phone, 'Guest’s dietary needs', 'Vegan');
  await addGuest(phone, 'Ann Lee');
  await seeSaved(phone);
  await press(phone, 'Back');

  const next = await secretary.publish({ title: 'Installation night', hasMeal: true });
  await sync();
  await attendFromList(phone, next);
  await openEvent(phone, next);
  await press(phone, 'Add Ann Lee');
  const party = {
    dining: true,
    dietaryNeeds: 'No nuts',
    guests: [{ name: 'Ann Lee', dining: true, dietaryNeeds: 'Vegan' }],
  };
  expect(await line()).toMatchObject(party);
  await until(async () => expect(await secretary.lineOf(next, member)).toMatchObject(party));

  await press(phone, 'Meeting only', 'radio');
  await until(async () => expect((await secretary.attendance(next)).totals.dining).toBe(1));
});

test('the place opens the map app, and an event with no allowance has no guest section', async () => {
  const { phone, event } = await invited({ location: 'Rose & Crown #2', guestAllowance: 0 });
  await openEvent(phone, event);
  await press(phone, 'Attend');
  await seeSaved(phone);
  expect(phone.screen.queryByText('Your guests')).toBeNull();

  await press(phone, /Open in maps/);
  const app = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  expect(phone.state('expo-linking').opened).toEqual([`${app}?q=Rose%20%26%20Crown%20%232`]);
});

test('an event opens its summons', async () => {
  const { phone, event, lodge, secretary, sync } = await invited();
  const summons = await publisherOf(server, lodge).file({ title: 'March summons' });
  await secretary.edit(event, { summonsFileId: summons.id });
  await sync();
  await openEvent(phone, event);
  await press(phone, /^Read the summons/);
  await see(phone, 'PDF “March summons” at page 1');
});
