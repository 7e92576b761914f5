import { notify } from '../../../Components';
import { othersSignedOut } from '../Parts/wording';

/** What he is asked before each action on his devices, and what he is told after it. */
export const questionsFor = ({ signOut, signOutOthers, remove }) => ({
  signOut: (device) => ({
    title: `Sign out ${device.deviceName}?`,
    message: 'It will need your password and a code to get back in. Its downloads are kept.',
    confirmTitle: 'Sign it out',
    async onPassword(password) {
      await signOut(device, password);
      notify({ title: `${device.deviceName} was signed out` });
    },
  }),
  signOutOthers: () => ({
    title: 'Sign out all other devices?',
    message: 'They will need your password and a code to get back in. This one stays signed in.',
    confirmTitle: 'Sign them out',
    async onPassword(password) {
      const { signedOutDevices } = await signOutOthers(password);
      notify({ title: 'Only this phone is signed in', message: othersSignedOut(signedOutDevices) });
    },
  }),
  remove: (device) => ({
    title: `Remove ${device.deviceName}?`,
    message:
      'The lodge refuses it at once. When it next connects, it erases all that it holds of this lodge.',
    confirmTitle: 'Remove and erase',
    destructive: true,
    async onPassword(password) {
      await remove(device, password);
      notify({ title: `${device.deviceName} was removed` });
    },
  }),
});
