import { hardware } from '#test/app/support/hardware';

const state = hardware.state('expo-splash-screen', () => ({ held: false }));

export async function preventAutoHideAsync() {
  state.held = true;
  return true;
}

export function hide() {
  state.held = false;
}
