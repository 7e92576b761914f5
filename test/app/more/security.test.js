import { fireEvent } from '@testing-library/react-native/pure';
import { MINUTE } from '#protocol/time';
import { enterCode, gone, openTab, press, see, type } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { confirmWithPassword, newMember, openSecurity, pullToRefresh } from './support';

async function accessAfterSync(phone, { lodgeId }) {
  await phone.sync(lodgeId);
  return phone.lodge(lodgeId).access;
}

describe('My devices', () => {
  async function withThreePhones() {
    const { openPhone, ...account } = await newMember();
    const tablet = await openPhone({ name: 'Tablet', screens: false });
    const spare = await openPhone({ name: 'Spare', screens: false });
    const phone = await openPhone({ name: 'Mine' });
    await openSecurity(phone, 'My devices');
    await see(phone, 'This device');
    return { ...account, phone, tablet, spare };
  }

  test('signs out one device and then all the others, each time for the right password', async () => {
    const { lodge, member, phone, tablet, spare } = await withThreePhones();
    expect(phone.screen.queryByLabelText(/(Sign out|Remove) Mine/)).toBeNull();

    await press(phone, 'Sign out Tablet');
    await confirmWithPassword(phone, 'not my password', 'Sign it out');
    await see(phone, 'That is not your current password.');
    expect(await accessAfterSync(tablet, lodge)).toBe('open');

    await confirmWithPassword(phone, member.password, 'Sign it out');
    await see(phone, 'Signed out');
    expect(await accessAfterSync(tablet, lodge)).toBe('signedOut');
    expect(await accessAfterSync(spare, lodge)).toBe('open');

    await press(phone, 'Sign out all other devices');
    await confirmWithPassword(phone, member.password, 'Sign them out');
    await see(phone, 'No other device is signed in.');
    expect(await accessAfterSync(spare, lodge)).toBe('signedOut');
    expect(await accessAfterSync(phone, lodge)).toBe('open');
  });

  test('a removed phone shows as waiting until it confirms its wipe', async () => {
    const { lodge, member, phone, spare } = await withThreePhones();
    await press(phone, 'Remove Spare');
    await confirmWithPassword(phone, member.password, 'Remove and erase');
    await see(phone, 'Waiting for the phone');

    expect(await accessAfterSync(spare, lodge)).toBe('revoked');
    await until(() => {
      pullToRefresh(phone);
      phone.screen.getByText('Removed and erased');
    });

    await press(phone, 'Back');
    await press(phone, /Recent activity/);
    await see(phone, 'Device removed');
    expect(phone.screen.getAllByText('Signed in on a new device')).toHaveLength(3);
  });

  test('offline it says so, and loads by itself when the connection returns', async () => {
    const phone = await (await newMember()).openPhone();
    await phone.setOnline(false);
    await openSecurity(phone, 'My devices');
    await see(phone, /You are offline/);
    await phone.setOnline(true);
    expect(await see(phone, 'This device')).toBeTruthy();
  });
});

describe('codes', () => {
  test('new recovery codes are shown once and kept nowhere on the phone', async () => {
    const { member, openPhone } = await newMember();
    const phone = await openPhone();
    await openSecurity(phone, 'Recovery codes');
    await press(phone, 'Make new codes');
    await confirmWithPassword(phone, member.password, 'Replace them');

    const code = (await see(phone, /^\w{4}-\w{4}-\w{4}$/)).props.children;
    expect(member.recoveryCodes).not.toContain(code);
    await press(phone, 'Back');
    await press(phone, 'Show them again');
    await press(phone, 'I have saved them');
    await gone(phone, code);
    expect(phone.holds(code)).toEqual([]);
  });

  test('a change of second factor that times out can be started again and finished', async () => {
    const { member, openPhone } = await newMember({ mobile: '+447700900123' });
    const phone = await openPhone();
    async function begin() {
      await press(phone, 'Change it');
      await confirmWithPassword(phone, member.password, 'Continue');
      await see(phone, /Choose the new way/);
    }
    await openSecurity(phone, 'How you get codes');
    await begin();
    await server.moveClock(31 * MINUTE);
    await press(phone, /Text message/);
    await see(phone, 'That timed out');

    await begin();
    await press(phone, /Text message/);
    await enterCode(phone, member);
    await press(phone, 'Done');
    expect(await see(phone, 'Text message')).toBeTruthy();
  });

  test('a new factor’s code that could not be sent is asked for again, and its tries are counted', async () => {
    const { member, openPhone } = await newMember({ email: 'owen@example.org' });
    const phone = await openPhone();
    await openSecurity(phone, 'How you get codes');
    await press(phone, 'Change it');
    await confirmWithPassword(phone, member.password, 'Continue');
    await server.setMailDown(true);
    await press(phone, /E-mail/);
    await see(phone, /Your code could not be sent/).finally(() => server.setMailDown(false));

    await press(phone, 'Send a new code');
    await see(phone, /Send a new code in 0:/);
    await type(phone, 'Code', '000000');
    await see(phone, '2 attempts left');
    await enterCode(phone, member);
    await see(phone, 'That is changed');
  });
});

describe('More', () => {
  async function flip(phone, name, value) {
    fireEvent(await phone.screen.findByLabelText(name), 'valueChange', value);
    await until(() => {
      const { props } = phone.screen.getByLabelText(name);
      // Android's native switch calls its value `on`.
      expect(props.value ?? props.on).toBe(value);
      expect(props.accessibilityLabel).toMatch(name);
    });
  }

  test('shows who he is, keeps his two switches, and signs him out after asking', async () => {
    const { lodge, openPhone } = await newMember({ displayName: 'Owen Rhys', degree: 2 });
    const phone = await openPhone({ biometrics: 'fingerprint' });
    await openTab(phone, 'More');
    await see(phone, 'Owen Rhys');
    await see(phone, 'Fellow Craft');

    await press(phone, 'Turn them on');
    await gone(phone, /New notices still appear/);
    await flip(phone, `Notifications from ${lodge.name}`, false);
    await flip(phone, /^Unlock with/, true);
    expect(phone.lodge(lodge.lodgeId)).toMatchObject({ notificationsOff: true, biometrics: true });

    await press(phone, 'Sign out of this lodge');
    await press(phone, 'Sign out');
    await see(phone, 'Sign in');
    expect(phone.lodge(lodge.lodgeId).access).toBe('signedOut');
  });
});
