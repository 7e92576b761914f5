import {
  declineOffers,
  enterCode,
  enterCredentials,
  findLodge,
  openSwitcher,
} from '#test/browser/support/entry';

const AWKWARD_COLOURS = {
  white: { primaryColor: '#FFFFFF', accentColor: '#FFFFFF' },
  yellow: { primaryColor: '#FFE600', accentColor: '#FFF7A8' },
  black: { primaryColor: '#000000', accentColor: '#000000' },
};

const inColours = ([name, colours]) => [
  `the way into a ${name} lodge`,
  async ({ server, phone, shot, addSampleLodge }) => {
    const picture = (state) => shot(`${name}-${state}`, { looks: ['light', 'dark'] });
    const lodge = await addSampleLodge({ events: true, ...colours });
    const member = await server.addMember(lodge, { factor: 'sms' });
    await phone.press('Add lodge');
    await findLodge(phone, lodge.lodgeNumber);
    await phone.see('This is my lodge');
    await picture('found');
    await phone.press('This is my lodge');
    await picture('sign-in');
    await enterCredentials(phone, member);
    await phone.see('Enter your code');
    await picture('code');
    await enterCode(phone, server, member);
    await declineOffers(phone);
    await phone.see('Last updated');
    await picture('home');
    await openSwitcher(phone);
    await picture('switcher');
    await phone.relaunch();
    await phone.see('Welcome back');
    await picture('unlock');
  },
];

export default {
  async 'finding a lodge'({ server, phone, shot, addSampleLodge }) {
    const [lodge, suspended] = await Promise.all([
      addSampleLodge({ number: 'LIGHT7' }),
      addSampleLodge(),
    ]);
    await server.admin(suspended, 'POST', '/admin/api/lodge/suspend');
    async function attempt(number, outcome, name) {
      await findLodge(phone, number);
      await phone.see(outcome);
      await shot(name);
    }

    await shot('welcome');
    await phone.press('Add lodge');
    await shot('empty');
    await attempt('12', '4 to 10', 'too-short');
    await attempt('NOSUCH', 'No lodge found', 'unknown');
    await attempt(suspended.lodgeNumber, 'is suspended', 'suspended');
    await phone.setOffline(true);
    await attempt(lodge.lodgeNumber, 'You are offline', 'offline');
    await phone.setOffline(false);

    const release = await phone.hold('/lodges/lookup');
    await phone.press('Retry');
    await shot('looking');
    release();
    await phone.see(lodge.name);
    await shot('found');

    await phone.press('Not mine');
    for (let tries = 3; tries < 10; tries += 1) {
      await findLodge(phone, `NOSUCH${tries}`);
      await phone.see('No lodge found');
    }
    await attempt('NOSUCH', 'Too many tries', 'too-many-tries');
  },

  ...Object.fromEntries(Object.entries(AWKWARD_COLOURS).map(inColours)),
};
