import { within } from '@testing-library/react-native/pure';
import { Modal } from 'react-native';
import { press, see, type } from '#test/app/support/journeys';
import { invited } from './support/lodge';
import { openEvent, seeSaved } from './support/screens';

async function typingInDialog() {
  const { phone, event, sync } = await invited({ hasMeal: true });
  await openEvent(phone, event);
  await press(phone, 'Attend');
  await seeSaved(phone);
  await sync();
  await press(phone, /^Your dietary needs/);
  await type(phone, 'What should the caterer know?', 'No nuts');
  return phone;
}

test('an open dialog does not show in the app switcher, and keeps what he typed', async () => {
  const phone = await typingInDialog();
  const typed = () => phone.screen.getByDisplayValue('No nuts');

  for (const state of ['inactive', 'background']) {
    await phone.setAppState(state);
    expect(typed()).not.toBeVisible();
  }
  await phone.foreground();
  expect(typed()).toBeVisible();
});

test('a save that fails is told over its dialog, since a modal covers the app’s own toasts', async () => {
  const phone = await typingInDialog();
  phone.disk.free = 0;
  await press(phone, 'Save');

  await see(phone, /storage is full/);
  const dialog = within(phone.screen.UNSAFE_getByType(Modal));
  expect(dialog.getByText(/storage is full/)).toBeTruthy();
  expect(dialog.getByDisplayValue('No nuts')).toBeTruthy();
});
