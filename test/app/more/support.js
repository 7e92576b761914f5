import { RefreshControl } from 'react-native';
import { openTab, press, type } from '#test/app/support/journeys';
import { newPhone } from '#test/app/support/phone';
import { server } from '#test/app/support/server';

/** A member of a new lodge, and a way to open phones on which he is signed in. */
export async function newMember(details) {
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge, details);
  async function openPhone({ screens = true, ...options } = {}) {
    const phone = newPhone({ server, ...options });
    await phone.signIn(lodge, member);
    return phone.launch({ screens });
  }
  return { lodge, member, openPhone };
}

export async function openSecurity(phone, row) {
  await openTab(phone, 'More');
  await press(phone, /Security/);
  await press(phone, new RegExp(row));
}

export async function confirmWithPassword(phone, password, answer) {
  await type(phone, 'Your password', password);
  await press(phone, answer);
}

// `fireEvent` reaches only the phone that was drawn last, and this has to reach either.
export function pullToRefresh(phone) {
  phone.screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
}
