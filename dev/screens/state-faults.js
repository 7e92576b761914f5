import { axeFaults } from '#test/browser/support/axe';
import { unroll } from '#test/browser/support/display';
import { layoutFaults } from '#test/browser/support/layout';

async function faultsIn(phone, look) {
  // Dark differs from light in its colours alone.
  if (look === 'dark') return axeFaults(phone.page, ['color-contrast']);
  const onScreen = await phone.faults();
  // A list draws only the rows that are near the screen.
  return (await unroll(phone.page)) ? [...onScreen, ...(await layoutFaults(phone.page))] : onScreen;
}

export async function stateFaults({ phone, name, look }) {
  const faults = new Set(await faultsIn(phone, look));
  return [...faults].map((fault) => `${name} (${look}): ${fault}`);
}
