import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startLodgeServer } from '#test/support/lodge-server';

const HEADER = 'Name,Email,Mobile,Degree,Username';

const server = await startLodgeServer();
after(() => server.stop());
const { app } = server;

async function lodgeWith(...firstRows) {
  const { actor } = await server.addLodge();
  const importRows = async (...rows) =>
    app.roll.import(actor, await app.roll.read(Buffer.from([HEADER, ...rows].join('\n'))));
  const members = () =>
    app.members
      .list(actor)
      .map(({ username, email, mobile, degree }) => [username, email, mobile, degree]);
  const idOf = (username) => app.members.findByName(actor.lodgeId, username).id;
  if (firstRows.length > 0) await importRows(...firstRows);
  return { actor, importRows, members, idOf };
}

test('namesakes, a shared mailbox and mobiles that lost a zero or a plus all come in', async () => {
  const { members } = await lodgeWith(
    'W.Bro. John Smith,Smiths@Example.org,7400123456,MM',
    'John Smith,smiths@example.org,447400123457,EA',
    'John Smith,,,FC',
    'Peter Smith,smiths@example.org,,,John.Smith2',
  );
  assert.deepEqual(members(), [
    ['john.smith', 'smiths@example.org', '+447400123456', 3],
    ['john.smith3', 'smiths@example.org', '+447400123457', 1],
    ['john.smith4', null, null, 2],
    ['john.smith2', 'smiths@example.org', null, 1],
  ]);
});

test('a later roll changes what it states, and erases, removes and reinstates nothing', async () => {
  const { actor, importRows, members, idOf } = await lodgeWith(
    'Alan Reed,alan@example.org,07400 123456,1',
    'Bob Ray,bob@example.org,,3',
    'Ian Vale,,,2',
    'Tom Gone,,,2',
  );
  await app.members.end(actor, idOf('tom.gone'));
  const plan = await importRows(
    '"REED, Alan",new@example.org,+44 7400 123456,FC',
    'Bro. Bob Ray,,,',
    'Tom Gone,,,3',
  );
  assert.deepEqual(members(), [
    ['alan.reed', 'new@example.org', '+447400123456', 2],
    ['bob.ray', 'bob@example.org', null, 3],
    ['ian.vale', null, null, 2],
    ['tom.gone', null, null, 2],
  ]);
  assert.deepEqual(plan.notes, ['Row 4: the membership of Tom Gone has ended, and stays ended.']);
});

const DOUBTFUL_ROWS = [
  ['Ian Vale,ian@example,,1', /Row 3: “ian@example” is not an e-mail address/],
  ['Ian Vale,,0740,1', /Row 3: “0740” is not a mobile number/],
  [`${'Ian '.repeat(40)},,,1`, /Row 3: the name may have at most 120 characters/],
  ['Bob Ray,bob@example.org,,3', /Row 3: Bob Ray is also in row 2/],
  ['Ian Vale,,,1,ian\nIan Dale,,,1,IAN', /Row 4: the username ian is also in row 3/],
  ['Ian Vale,ian@example.org,,3,alan.reed', /Row 3: the username alan.reed belongs to Alan Reed/],
  ['Alan Reed,other@example.org,,3', /Row 3: Alan Reed may be the member.*put alan.reed if he is/],
  ['Al Reed,alan@example.org,07400 123456,1', /Row 3: Al Reed may be the member Alan Reed/],
];

for (const [row, cause] of DOUBTFUL_ROWS) {
  test(`nothing is imported when ${cause.source}`, async () => {
    const { importRows, members } = await lodgeWith('Alan Reed,alan@example.org,07400 123456,1');
    await assert.rejects(importRows('Bob Ray,bob@example.org,,1', row), cause);
    assert.deepEqual(members(), [['alan.reed', 'alan@example.org', '+447400123456', 1]]);
  });
}

test('a Username column settles which namesake is meant', async () => {
  const { importRows, members } = await lodgeWith('Alan Reed,alan@example.org,,1');
  await importRows(
    'Alan Reed,father@example.org,,3,alan.senior',
    'Alan Reed,son@example.org,,2,alan.reed',
  );
  assert.deepEqual(members(), [
    ['alan.reed', 'son@example.org', null, 2],
    ['alan.senior', 'father@example.org', null, 3],
  ]);
});

test('a Username column added to an imported roll makes no second copy of anybody', async () => {
  for (const row of ['Alan Reed,alan@example.org,,1', 'Alan Reed,,,1']) {
    const { importRows } = await lodgeWith(row);
    await assert.rejects(
      importRows(`${row},areed`),
      /Row 2: Alan Reed is a member already, as alan.reed/,
    );
  }
});

test('namesakes told apart only by degree are not guessed at once a degree has changed', async () => {
  const { importRows } = await lodgeWith('John Smith,,,1', 'John Smith,,,2');
  await assert.rejects(importRows('John Smith,,,2', 'John Smith,,,3'), /may be the member/);
});

test('two imports at once add each member once', async () => {
  const { importRows, members } = await lodgeWith();
  await Promise.all([importRows('Alan Reed,,,1'), importRows('Alan Reed,,,1')]);
  assert.equal(members().length, 1);
});

test('any roll that is taken changes nothing the second time, in any order', async () => {
  const row = fc
    .tuple(
      fc.constantFrom('John Smith', 'W.Bro. JOHN SMITH', 'Peter Smith'),
      fc.constantFrom('', 'a@example.org', 'b@example.org'),
      fc.constantFrom('', '7400123456', '07400 123457'),
      fc.constantFrom('', '1', 'FC', '3'),
      fc.constantFrom('', '', '', '', 'john.smith', 'js'),
    )
    .map((cells) => cells.join());
  const rows = fc.array(row, { minLength: 1, maxLength: 5 });
  let taken = 0;

  async function holdsFor(earlier, later) {
    const { importRows, members } = await lodgeWith();
    const attempt = (list) =>
      importRows(...list).catch(({ kind }) => assert.equal(kind, 'invalid-input'));
    for (const list of [earlier, later]) {
      if (!(await attempt(list))) continue;
      taken += 1;
      const once = members();
      assert.equal((await importRows(...list.toReversed())).unchanged, list.length);
      assert.deepEqual(members(), once);
    }
  }
  await fc.assert(fc.asyncProperty(rows, rows, holdsFor), { seed: 7, numRuns: 100 });
  assert.ok(taken > 60);
});
