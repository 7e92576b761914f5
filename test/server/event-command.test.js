import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { commandIn } from '#test/support/command';

const cabletow = commandIn();
after(() => cabletow.remove());
await cabletow.ok('init');
await cabletow.ok('lodge', 'add', '--number=OAK1', '--name=Oak Lodge', '--zone=Europe/London');

const event = (verb, ...rest) => ['event', verb, '--lodge', 'oak1', ...rest];

test('the command publishes, lists, counts and cancels an event', async () => {
  const added = await cabletow.ok(
    ...event(
      'add',
      '--title=Soirée',
      '--start=1 July 2099 6.30pm',
      '--type=Social',
      '--guests=2',
      '--dining-cost=£32',
    ),
  );
  assert.match(added, /Starts Wed, 1 Jul 2099, 18:30/);
  const [{ id, startAt, type, guestAllowance, hasMeal }] = JSON.parse(
    await cabletow.ok(...event('list', '--json')),
  );
  assert.deepEqual(
    [startAt, type, guestAllowance, hasMeal],
    ['2099-07-01T17:30:00.000Z', 'social', 2, true],
  );

  assert.match(await cabletow.ok(...event('attendance', id)), /Members 0, guests 0, dining 0/);
  assert.match(await cabletow.ok(...event('attendance', id, '--csv')), /^\ufeffName,Guest of/);
  await cabletow.ok(...event('cancel', id, '--reason=Snow'));
  assert.match(await cabletow.ok(...event('list')), /Soirée +cancelled/);
});

test('the command refuses a date that could be read two ways', async () => {
  const { code, stderr } = await cabletow.run(
    ...event('add', '--title=Meeting', '--start=03/04/2099 18:30'),
  );
  assert.equal(code, 1);
  assert.match(stderr, /Write the month as a word/);
});
