import { fireEvent } from '@testing-library/react-native/pure';
import { gone, press, see, type } from '#test/app/support/journeys';

export const SAVED = /The lodge has your reply/;
export const NOT_SENT = /Not sent yet/;

export const button = (phone, name) => phone.screen.getByRole('button', { name });

export const attendFromList = (phone, { title }) => press(phone, `Attend: ${title}`);

export async function openEvent(phone, { title }) {
  fireEvent.press(await see(phone, title));
  await phone.screen.findByRole('heading', { name: title });
}

export async function addGuest(phone, name) {
  await type(phone, 'Guest’s name', name);
  await press(phone, 'Add guest');
  await phone.screen.findByLabelText(`Remove ${name}`);
}

export async function cancelAttendance(phone) {
  await press(phone, 'Cancel attendance');
  await press(phone, 'Yes, cancel');
  await see(phone, 'You have given your apologies');
}

export async function seeSaved(phone) {
  await see(phone, SAVED);
  await gone(phone, NOT_SENT);
}
