import { hardware } from '#test/app/support/hardware';

const state = hardware.state('expo-clipboard', () => ({ text: '' }));

export const getStringAsync = async () => state.text;

export async function setStringAsync(text) {
  state.text = text;
  return true;
}
