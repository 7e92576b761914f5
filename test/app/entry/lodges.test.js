import { fireEvent } from '@testing-library/react-native/pure';
import { DAY, MINUTE } from '#protocol/time';
import { activationLink } from '#protocol/activation-link';
import {
  atHomeOf,
  gone,
  openSwitcher,
  openTab,
  press,
  see,
  signIn,
  unlock,
} from '#test/app/support/journeys';
import { until } from '#test/app/support/until';
import { server } from '#test/app/support/server';
import { leaveFor, memberOfNewLodge, SECRETARY, signedIn } from './support';

async function inTwoLodges() {
  const { phone, ...other } = await signedIn();
  const current = await memberOfNewLodge();
  await phone.signIn(current.lodge, current.member);
  await atHomeOf(phone, current.lodge);
  return { phone, other, current };
}

async function switchTo(phone, lodge) {
  await openSwitcher(phone);
  await press(phone, new RegExp(`^${lodge.name}(,|$)`));
  await atHomeOf(phone, lodge);
}

const licencesOf = (lodge) => server.call('app.licences.list', lodge.actor);

async function revoke(phone, lodge) {
  const [{ id }] = await licencesOf(lodge);
  await server.admin(lodge, 'POST', `/admin/api/devices/${id}/revoke`);
  await leaveFor(phone, MINUTE);
  await see(phone, 'This device has been removed by your lodge');
}

describe('the Switcher', () => {
  test('shows another lodge’s unread notices, and switches with no signal', async () => {
    const { phone, other } = await inTwoLodges();
    await server.admin(other.lodge, 'POST', '/admin/api/notices', {
      title: 'Parking',
      body: 'Use the yard.',
    });
    await phone.sync(other.lodge.lodgeId);
    await phone.setOnline(false);

    await press(phone, /1 unread in other lodges/);
    await press(phone, `${other.lodge.name}, 1 unread`);
    await atHomeOf(phone, other.lodge);
    expect(phone.screen.getByRole('tab', { name: 'Notices, 1 unread' })).toBeTruthy();
  });

  test('keeps each lodge’s list as he left it, out of sight, until that lodge closes', async () => {
    const { phone, other, current } = await inTwoLodges();
    const startAt = new Date(Date.now() + 30 * DAY).toISOString();
    await server.admin(current.lodge, 'POST', '/admin/api/events', { title: 'Supper', startAt });
    await phone.sync(current.lodge.lodgeId);
    await press(phone, /^Needs my reply/, 'radio');
    await see(phone, 'Supper');

    await switchTo(phone, other.lodge);
    await see(phone, 'No upcoming events');
    expect(phone.screen.queryByText('Supper')).toBeNull();

    await switchTo(phone, current.lodge);
    await see(phone, 'Supper');
    expect(
      phone.screen.getByRole('radio', { name: /^Needs my reply/, checked: true }),
    ).toBeTruthy();

    await switchTo(phone, other.lodge);
    await phone.load('Services/session/signOut').signOut(current.lodge.lodgeId);
    await until(() =>
      expect(phone.screen.queryByText('Supper', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('leaves him on the same tab, with only the chosen lodge’s things', async () => {
    const { phone, other, current } = await inTwoLodges();
    for (const [{ lodge }, title] of [
      [other, 'Parking'],
      [current, 'Dues'],
    ]) {
      await server.admin(lodge, 'POST', '/admin/api/notices', { title, body: 'Please note.' });
      await phone.sync(lodge.lodgeId);
    }
    await openTab(phone, 'Notices');
    await see(phone, 'Dues');

    await switchTo(phone, other.lodge);
    await see(phone, 'Parking');
    expect(phone.screen.queryByText('Dues', { includeHiddenElements: true })).toBeNull();
  });

  test('says which lodges are locked or signed out, and each has a way to the others', async () => {
    const { phone, other, current } = await inTwoLodges();
    await phone.load('Services/session/signOut').signOut(other.lodge.lodgeId);
    await phone.relaunch();

    await press(phone, 'My lodges');
    await press(phone, `${other.lodge.name}, Signed out`);
    await phone.screen.findByDisplayValue(other.member.username);
    await press(phone, 'My lodges');
    await press(phone, `${current.lodge.name}, Locked`);
    await unlock(phone, current.member);
    await atHomeOf(phone, current.lodge);
  });

  test('asks after a swipe, naming the unsent changes, and can keep the lodge', async () => {
    const { lodge, phone } = await signedIn();
    const startAt = new Date(Date.now() + 30 * DAY).toISOString();
    await server.admin(lodge, 'POST', '/admin/api/events', { title: 'Ladies’ Night', startAt });
    await phone.sync(lodge.lodgeId);
    await phone.setOnline(false);
    await press(phone, 'Attend');
    await see(phone, /Not sent yet/);

    await openSwitcher(phone);
    fireEvent(await see(phone, 'Current lodge · 1 unsent change'), 'swipeableOpen');
    await see(phone, '1 unsent change will be lost');
    await see(phone, 'Your reply to “Ladies’ Night”');
    await press(phone, 'Keep it');
    expect(phone.lodge(lodge.lodgeId)).toMatchObject({ access: 'open', unsentCount: 1 });
  });

  test('removes a lodge, gives up its licence, and moves on to the next or to Welcome', async () => {
    const { phone, other, current } = await inTwoLodges();
    await phone.load('Services/session/signOut').signOut(other.lodge.lodgeId);
    await openSwitcher(phone);

    for (const { lodge } of [current, other]) {
      await phone.screen.findByLabelText(`${lodge.name}, Current lodge`, { exact: false });
      await press(phone, 'Remove a lodge');
      await press(phone, /Current lodge.*remove$/);
      await press(phone, 'Remove lodge');
      await gone(phone, lodge.name);
      await until(async () => expect((await licencesOf(lodge))[0].revokedAt).toBeTruthy());
    }
    await press(phone, 'Close');
    await see(phone, 'Cabletow');
  });
});

describe('the top bar', () => {
  test('says how old the lists are while there is no signal', async () => {
    const { phone } = await signedIn();
    await phone.setOnline(false);
    await leaveFor(phone, 3 * MINUTE);
    await see(phone, 'Last updated 3 minutes ago');

    await phone.setOnline(true);
    await see(phone, 'Last updated just now');
    await gone(phone, 'You are offline');
  });

  test('says that the lodge is suspended, until it is not', async () => {
    const { lodge, phone } = await signedIn();
    await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
    await phone.sync(lodge.lodgeId);
    await see(phone, /This lodge is suspended/);

    await server.admin(lodge, 'POST', '/admin/api/lodge/resume');
    await phone.sync(lodge.lodgeId);
    await gone(phone, /This lodge is suspended/);
    await atHomeOf(phone, lodge);
  });
});

describe('the Revoked screen', () => {
  test('names the lodge and its Secretary, after a restart too, and leads to the Switcher', async () => {
    const { phone, other, current } = await inTwoLodges();
    await revoke(phone, other.lodge);
    await phone.relaunch();
    await see(phone, new RegExp(other.lodge.name));
    await see(phone, SECRETARY.email);

    await press(phone, 'Back to my lodges');
    await phone.screen.findByLabelText(`${current.lodge.name}, Current lodge, Locked`);
    expect(phone.lodge(other.lodge.lodgeId)).toBeNull();
  });

  test('leaves his only lodge with a way to add one', async () => {
    const { lodge, phone } = await signedIn();
    await phone.load('Services/session/signOut').signOut(lodge.lodgeId);
    await revoke(phone, lodge);
    await press(phone, 'Back to my lodges');

    await see(phone, 'There are no lodges on this phone.');
    await press(phone, 'Close');
    await see(phone, 'Cabletow');
  });

  test('gives way to a link for the same lodge, which needs a full sign-in', async () => {
    const { lodge, member, phone } = await signedIn();
    await revoke(phone, lodge);
    await phone.emit('url', { url: activationLink(lodge.lodgeNumber) });
    await press(phone, 'This is my lodge');

    await signIn(phone, member);
    await atHomeOf(phone, lodge);
  });
});
