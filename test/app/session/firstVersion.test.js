import { restoreStorage } from '#test/app/support/storage';
import kept from '../../fixtures/phone-v1/storage.json';
import { BOOK_LINE, GUEST, newPhone, readBook, sessionOf } from './support';

const { lodgeId, keptAt, bookId, eventId } = kept;

test.each([
  ['his password', (phone) => phone.unlock(kept, kept)],
  ['biometrics', (phone) => sessionOf(phone, 'unlock').unlockWithBiometrics()],
])('what the first version stored opens whole, offline, with %s', async (way, unlock) => {
  const phone = newPhone({ clockOffset: keptAt - Date.now() });
  restoreStorage(phone, kept.storage);
  await phone.setOnline(false);
  await unlock(await phone.launch());

  expect(await readBook({ phone, lodgeId, book: { id: bookId } })).toContain(BOOK_LINE);
  expect(phone.load('Services/outbox').readQueue(lodgeId).waiting).toMatchObject([
    { key: eventId, payload: { reply: { status: 'attending', guests: [{ name: GUEST }] } } },
  ]);

  await phone.launch({ screens: true });
  expect(await phone.screen.findByText(/Attending with 1 guest/)).toBeOnTheScreen();
  expect(phone.screen.getByText(/Not sent yet/)).toBeOnTheScreen();
});
