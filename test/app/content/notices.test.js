import { joinNewLodge } from '../support/content';
import { openSwitcher, press, see, unlock } from '../support/journeys';
import { until } from '../support/until';

const noticesTab = (phone, name) => phone.screen.findByRole('tab', { name });

test('a notice is unread until he opens it, and the tab’s badge counts those that are left', async () => {
  const { phone, member, publish, sync, showTab } = await joinNewLodge();
  const withdrawn = await publish.notice({ title: 'Rehearsal' });
  await publish.notice({ title: 'Parking' });
  await showTab('Notices');
  await noticesTab(phone, 'Notices, 2 unread');

  await press(phone, /Parking/);
  await press(phone, 'Back');
  await noticesTab(phone, 'Notices, 1 unread');
  await until(() => expect(phone.screen.getAllByText('Unread')).toHaveLength(1));

  await phone.relaunch();
  await unlock(phone, member);
  await noticesTab(phone, 'Notices, 1 unread');
  await publish.admin('DELETE', `notices/${withdrawn.id}`);
  await sync();
  await until(() => expect(phone.screen.queryByLabelText(/unread/)).toBeNull());
});

test('the Switcher counts a locked lodge’s unread notices, new ones too', async () => {
  const locked = await joinNewLodge();
  const { phone } = locked;
  await locked.publish.notice();
  await locked.sync();
  const { member } = await joinNewLodge({ phone });
  await locked.publish.notice();
  await locked.publish.file();

  await phone.relaunch({ screens: true });
  await unlock(phone, member);
  await openSwitcher(phone);

  await see(phone, locked.lodge.name);
  await phone.screen.findAllByLabelText(/2 unread/);
  expect(phone.lodge(locked.lodgeId).access).toBe('locked');
});
