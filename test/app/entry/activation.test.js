import { Resvg } from '@resvg/resvg-js';
import { processColor } from 'react-native';
import { activationLink } from '#protocol/activation-link';
import {
  activate,
  atHomeOf,
  findLodge,
  gone,
  openSwitcher,
  press,
  see,
  signIn,
  unlock,
} from '#test/app/support/journeys';
import { newPhone } from '#test/app/support/phone';
import { until } from '#test/app/support/until';
import { server } from '#test/app/support/server';
import { freshInstall, memberOfNewLodge, signedIn } from './support';

const CREST = new Resvg('<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"/>')
  .render()
  .asPng();

async function atActivation() {
  const phone = await freshInstall();
  await press(phone, 'Add lodge');
  return phone;
}

const gradientAround = (element) => element.props.colors ?? gradientAround(element.parent);

test('acceptance 1: a valid number, a password and a code lead to the lodge’s own home', async () => {
  const { lodge, member } = await memberOfNewLodge({}, { crest: CREST, primaryColor: '#5B1A2E' });
  const phone = await atActivation();
  const crestOnShow = () =>
    JSON.stringify(phone.screen.getByTestId('crest', { includeHiddenElements: true }).props.source);
  expect(phone.state('expo-splash-screen').held).toBe(false);

  await findLodge(phone, lodge.lodgeNumber);
  await see(phone, lodge.name);
  expect(crestOnShow()).toContain(lodge.crestUrl);
  await press(phone, 'This is my lodge');
  await signIn(phone, member);

  const topBar = await atHomeOf(phone, lodge);
  expect(gradientAround(topBar)[0]).toBe(processColor('#5B1A2E'));
  expect(crestOnShow()).toContain(lodge.crestUrl);
  await see(phone, 'Last updated just now');
});

test('acceptance 2: an unknown number says “No lodge found” and offers no sign-in', async () => {
  const phone = await atActivation();
  await findLodge(phone, 'NOSUCH');

  await see(phone, 'No lodge found');
  expect(phone.screen.queryByText('This is my lodge')).toBeNull();
  expect(phone.screen.queryByLabelText('Password')).toBeNull();
});

test('case and stray spaces do not matter, and “Not mine” clears the field', async () => {
  const lodge = await server.addLodge({ number: 'OAK412' });
  const phone = await atActivation();
  await findLodge(phone, ' oak 412 ');
  await see(phone, lodge.name);

  await press(phone, 'Not mine');
  expect(await phone.screen.findByLabelText('Lodge number')).toHaveDisplayValue('');
});

test('Back from the lodge that he found leads to the number, and from there to Welcome', async () => {
  const lodge = await server.addLodge();
  const phone = await atActivation();
  await findLodge(phone, lodge.lodgeNumber);
  await see(phone, lodge.name);

  await press(phone, 'Back');
  await see(phone, 'Add your lodge');
  await press(phone, 'Back');
  await see(phone, 'Cabletow');
});

test('a pasted invitation gives up its number, and an empty clipboard changes nothing', async () => {
  const phone = await atActivation();
  phone.state('expo-clipboard').text = `Brother, open ${activationLink('ELM77')}.\n`;
  await press(phone, 'Paste the number');

  expect(await phone.screen.findByDisplayValue('ELM77')).toBeTruthy();

  phone.state('expo-clipboard').text = '';
  await press(phone, 'Paste the number');
  await see(phone, 'There is nothing to paste');
  expect(phone.screen.getByLabelText('Lodge number')).toHaveDisplayValue('ELM77');
});

test('a number that cannot be one is explained, and costs no lookup', async () => {
  const phone = await atActivation();
  await findLodge(phone, '12');

  await see(phone, 'A lodge number has 4 to 10 letters or digits.');
  expect(await server.proxy.requests({ path: '/lookup' })).toEqual([]);
});

test('a suspended lodge, no connection and the 11th try each have their own message', async () => {
  const lodge = await server.addLodge();
  await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
  const phone = await atActivation();

  await phone.setOnline(false);
  await findLodge(phone, lodge.lodgeNumber);
  await see(phone, /You are offline/);
  await phone.setOnline(true);
  await press(phone, 'Retry');
  await see(phone, 'This lodge is suspended');

  for (let tries = 1; tries < 10; tries += 1) {
    await findLodge(phone, `NOSUCH${tries}`);
    await see(phone, 'No lodge found');
  }
  await findLodge(phone, 'NOSUCH');
  await see(phone, /^Please wait (9|10) minutes/);
});

test('a lodge that is already added says so, and opens', async () => {
  const { lodge, phone } = await signedIn();
  const second = await memberOfNewLodge();
  await openSwitcher(phone);
  await activate(phone, second.lodge);
  await signIn(phone, second.member);

  await openSwitcher(phone);
  await press(phone, 'Add lodge');
  await findLodge(phone, lodge.lodgeNumber);
  await see(phone, `${lodge.name} is already on this phone.`);
  await press(phone, 'Open it');
  await atHomeOf(phone, lodge);
});

test('a link that starts the app finds the lodge and still asks him', async () => {
  const lodge = await server.addLodge();
  const phone = newPhone({ server });
  phone.state('expo-linking').launchedWith = activationLink(lodge.lodgeNumber.toLowerCase());
  await phone.launch({ screens: true });

  await see(phone, lodge.name);
  expect(phone.screen.queryByLabelText('Password')).toBeNull();
  await press(phone, 'This is my lodge');
  await phone.screen.findByLabelText('Password');
});

test('a link to the running app replaces the one before, and other links are ignored', async () => {
  const { lodge, phone } = await signedIn();
  const [first, second] = [await server.addLodge(), await server.addLodge()];
  await phone.emit('url', { url: 'cabletow://elsewhere/ABCD' });
  await atHomeOf(phone, lodge);

  await phone.emit('url', { url: activationLink(first.lodgeNumber) });
  await see(phone, first.name);
  await phone.emit('url', { url: activationLink(second.lodgeNumber) });
  await see(phone, second.name);
  await press(phone, 'Back');
  await atHomeOf(phone, lodge);
});

test('a link opens no locked lodge, and outlasts a sign-out beneath it', async () => {
  const { lodge, member, phone } = await signedIn();
  const linked = await server.addLodge();
  const url = activationLink(linked.lodgeNumber);
  phone.state('expo-linking').launchedWith = url;
  await phone.relaunch();
  await see(phone, linked.name);
  await press(phone, 'Back');
  await unlock(phone, member);
  await atHomeOf(phone, lodge);

  await phone.emit('url', { url });
  await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/reset-password`);
  await phone.sync(lodge.lodgeId);
  await until(() => expect(phone.lodge(lodge.lodgeId).access).toBe('signedOut'));
  await see(phone, linked.name);
  await press(phone, 'Back');
  await gone(phone, linked.name);
  await phone.screen.findByDisplayValue(member.username);
});
