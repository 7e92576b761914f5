import { DeviceEventEmitter, Platform } from 'react-native';
import { atHomeOf, enterCredentials, press, see } from '#test/app/support/journeys';
import { atSignIn, freshInstall, memberOfNewLodge } from './support';

afterEach(() => jest.restoreAllMocks());

test('a screen that fails to draw says so, and trying again finds him still signed in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const useUnreadElsewhere = jest.fn(() => {
    throw new Error('A fault in the top bar');
  });
  const { lodge, member } = await memberOfNewLodge();
  const faulty = { useUnreadElsewhere };
  const phone = await freshInstall({ modules: { 'Hooks/useUnreadElsewhere': faulty } });
  await phone.signIn(lodge, member);
  await see(phone, 'Something went wrong');

  useUnreadElsewhere.mockReturnValue(0);
  await press(phone, 'Try again');
  await atHomeOf(phone, lodge);
});

if (Platform.OS === 'android') {
  test('Android’s Back button goes back a step of the sign-in, not out of the app', async () => {
    const { member, phone } = await atSignIn();
    await enterCredentials(phone, member);
    await press(phone, 'I cannot get a code');

    DeviceEventEmitter.emit('hardwareBackPress');
    await see(phone, 'Enter your code');
  });
}
