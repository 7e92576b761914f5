import { DAY } from '#protocol/time';

const WIPED_DEVICE_SHOWN_FOR = 30 * DAY;

const isWorthShowing = ({ wipedAt }) =>
  !wipedAt || Date.now() < Date.parse(wipedAt) + WIPED_DEVICE_SHOWN_FOR;

/** What a signed-in member does about his own devices. `proof` holds his password. */
export const ownDevices = (app, devices, withdraw) => ({
  list: (caller) =>
    devices
      .ofMember(caller.memberId)
      .filter(isWorthShowing)
      .map((device) => ({ ...device, current: device.id === caller.licenceId }))
      .sort((a, b) => b.current - a.current),

  signOut: (caller, licenceId, proof) =>
    app.passwords.writeConfirmed(caller, proof, () => {
      const { memberId, status } = devices.getOfMember(caller.memberId, licenceId);
      app.sessions.end({ memberId, licenceId }, 'signed-out-remotely');
      if (status !== 'signedIn') return { signedOutDevices: 0 };
      app.activity.record(memberId, 'device-signed-out', licenceId);
      return { signedOutDevices: 1 };
    }),

  signOutOthers: (caller, proof) =>
    app.passwords.writeConfirmed(caller, proof, () => {
      const { memberId, licenceId } = caller;
      app.activity.record(memberId, 'others-signed-out', licenceId);
      return { signedOutDevices: app.sessions.endFor(memberId, 'signed-out-remotely', licenceId) };
    }),

  remove: (caller, licenceId, proof) =>
    app.passwords.writeConfirmed(caller, proof, () => {
      withdraw(devices.getOfMember(caller.memberId, licenceId), 'device-removed');
    }),
});
