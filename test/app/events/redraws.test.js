import { invited } from './support/lodge';
import { attendFromList, seeSaved } from './support/screens';

test('a reply and its sync do not redraw the navigator', async () => {
  const { phone, event, sync } = await invited();
  await sync();
  const drawn = jest.spyOn(phone.load('Navigation/useKeptPlace'), 'default');

  await attendFromList(phone, event);
  await seeSaved(phone);
  await sync();
  expect(drawn).not.toHaveBeenCalled();
});
