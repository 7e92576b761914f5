import { validateNewPassword } from '../../Helpers/newPassword';
import { changePassword } from '../../Services/session/changePassword';
import { useCurrentLodge } from '../useCurrentLodge';
import { usePasswordForm } from '../usePasswordForm';

export function usePasswordChange(onChanged) {
  const { lodgeId, username } = useCurrentLodge();
  return usePasswordForm({
    initialValues: { username, current: '', password: '', confirm: '' },
    validate: validateNewPassword,
    fields: { currentPassword: 'current', newPassword: 'password' },
    send: async ({ current, password }) =>
      onChanged(await changePassword(lodgeId, { currentPassword: current, newPassword: password })),
  });
}
