import { LOOKS } from '#test/browser/support/display';
import { findLodge, openSwitcher, unlock } from '#test/browser/support/entry';

const LONG_NAME = 'The Royal Cumberland and Westmorland Lodge of Perseverance No. 10452';

export default {
  async 'several lodges'({ server, phone, page, shot, addSampleLodge }) {
    const other = await addSampleLodge({ sample: 1 });
    const lodge = await addSampleLodge({ events: true });
    const member = await server.addMember(lodge);
    await phone.signIn(other, await server.addMember(other));
    await phone.signIn(lodge, member);
    for (const each of [other, other, lodge]) {
      await server.admin(each, 'POST', '/admin/api/notices', {
        title: 'Parking',
        body: 'Use the yard.',
      });
      await phone.control('sync', each.lodgeId);
    }
    await shot('home');
    await openSwitcher(phone);
    await phone.press(new RegExp(`^${other.name}`));
    await phone.see('No upcoming events');
    await shot('switched');
    await openSwitcher(phone);
    await phone.press(new RegExp(`^${lodge.name}`));
    await phone.gone('No upcoming events');
    await shot('switched-back');

    await phone.relaunch();
    await unlock(phone, member);
    await phone.setOffline(true);
    await phone.press(/^Attend\b/);
    await phone.see('Not sent yet');
    await shot('home-offline');
    await openSwitcher(phone);
    await phone.see('Locked');
    await shot('switcher');

    const row = await page.getByRole('button', { name: /Current lodge/ }).boundingBox();
    await page.mouse.move(row.x + row.width - 20, row.y + 20);
    await page.mouse.down();
    await page.mouse.move(row.x + row.width - 160, row.y + 20, { steps: 8 });
    await page.mouse.up();
    await phone.see('1 unsent change will be lost');
    await shot('remove');
    await phone.press('Keep it');
    await phone.press('Remove a lodge');
    await shot('switcher-removing');
    await phone.press('Cancel');

    await phone.press('Add lodge');
    await findLodge(phone, other.lodgeNumber);
    await phone.see('already on this phone');
    await shot('already-added');
  },

  async 'a lodge out of reach'({ server, phone, page, shot, addSampleLodge }) {
    const lodge = await addSampleLodge({ name: LONG_NAME });
    await phone.signIn(lodge, await server.addMember(lodge));
    const portal = { contentType: 'text/html', body: '<p>Log in to the hotel’s Wi-Fi</p>' };
    await page.route('**/sync*', (route) => route.fulfill(portal), { times: 1 });
    await phone.control('sync', lodge.lodgeId);
    await phone.see('Cannot reach the lodge');
    await shot('home-unreachable');
    await phone.setLook(LOOKS.large);
    await phone.press(/^Update failed/);
    await phone.see('This Wi-Fi may need you to log in first.');
    await shot('home-unreachable-explained', { looks: ['large'] });
    await phone.gone(/^Cannot reach/);
    await phone.setLook(LOOKS.light);

    await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
    await phone.control('sync', lodge.lodgeId);
    await phone.see('This lodge is suspended');
    await shot('home-suspended');
  },
};
