import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutTitle } from '#server/typed/titles';
import { readDegree } from './degrees.js';
import { nameKey } from './names.js';
import { readRoll } from './read-roll.js';

const HEADER = 'Name,Email,Mobile,Degree';
const ARTHUR = 'Arthur Pellew,arthur@example.org,07400 123456,3';
const JOSE = "José O'Brien,,,1";
const PLAIN = `${HEADER}\n${ARTHUR}\n${JOSE}\n`;

const read = (text, encoding) => readRoll(Buffer.from(text, encoding));
const factsOf = ({ entries }) =>
  entries.map(({ displayName, email, mobile, degree }) => [displayName, email, mobile, degree]);

const SAVED_AS = {
  plain: [PLAIN],
  'Windows line ends and a byte-order mark': [`\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  'old Mac line ends': [PLAIN.replaceAll('\n', '\r')],
  'Excel’s Unicode text': [
    `\ufeff${PLAIN.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
    'utf16le',
  ],
  semicolons: [PLAIN.replaceAll(',', ';')],
  tabs: [PLAIN.replaceAll(',', '\t')],
  bars: [PLAIN.replaceAll(',', ' | ')],
  'a sep= line': [`sep=;\n${PLAIN.replaceAll(',', ';')}`],
  'quoted cells with spaces round them': [PLAIN.replace(/[^,\n]+/g, ' "$&" ')],
  'a title and empty rows': [
    `Members\nName,Harbour Light\n,,,\n\n${PLAIN.replaceAll('\n', '\n,,,\n')}`,
  ],
  'other headings': [PLAIN.replace(HEADER, 'FULL NAME ,E-mail address,Mobile No.,Degree (1-3)')],
  'headings repeated on each page': [`${HEADER}\n${ARTHUR}\n${HEADER}\n${JOSE}`],
  'a total, sections and notes': [
    `${HEADER}\nMaster Masons,,,\n${ARTHUR}\nHonorary\n${JOSE}\nTotal,,7400123456,4\nPlease do not copy\nChecked 3/1/27`,
  ],
  'pasted text': [PLAIN.normalize('NFD').replace("'", '’').replace('r P', 'r\u00a0 P')],
  'dashes for nothing': [PLAIN.replace(',,,', ',n/a,-,')],
  'names apart, titles and other columns': [
    'No.,Degree,Surname,Forename,Phone,Mobile,Email,Dues\n' +
      '1,MM,Pellew,W.Bro. Arthur,01632 960001,07400 123456,arthur@example.org,£120\n' +
      "2,E.A.,O'Brien,Bro José,,,,£90\nTotal,,,,,,,£210",
  ],
  'those who have left': [`${HEADER},Status\n${ARTHUR},Active\nTom Gone,,,3,Deceased\n${JOSE},`],
};

for (const [form, file] of Object.entries(SAVED_AS)) {
  test(`a roll reads the same with ${form}`, async () => {
    const roll = await read(...file);
    assert.deepEqual(roll.faults, []);
    assert.deepEqual(factsOf(roll), [
      ['Arthur Pellew', 'arthur@example.org', '07400 123456', 3],
      ["José O'Brien", undefined, undefined, 1],
    ]);
  });
}

test('a degree is read from a number, initials or words, and never guessed', () => {
  const spellings = [
    [1, '1', '1.0', '1st', '1°', '1º', 'I', 'ea', 'E.A.', 'Entered Apprentice', 'First Degree'],
    [2, '2', '２', '2nd degree', 'FC', 'F. C.', 'Fellowcraft', 'fellow-craft'],
    [3, '3', '3E+00', 'III', 'M.M.', 'Master Mason', 'MM (3rd)', '3 - Master Mason', 'PM'],
    [18, '18°'],
    [null, '0', '-1', '2.5', '1-2', '1 2', '100', '3?', 'EA/FC', 'M', 'Candidate', 'not MM'],
  ];
  for (const [degree, ...texts] of spellings) {
    for (const text of texts) assert.equal(readDegree(text), degree, text);
  }
});

test('a mobile that a spreadsheet treated as a number keeps its digits', async () => {
  for (const cell of ['7400123456.0', '"7,400,123,456"', '7.400123456E+09', '="7400123456"']) {
    const { entries } = await read(`Name,Mobile\nAlan Reed,${cell}`);
    assert.equal(entries[0].mobile, '7400123456', cell);
  }
});

test('half a name is pointed out', async () => {
  const { notes } = await read('First,Last,Rank\nAlan,,MM\nMin,Na,EA');
  assert.deepEqual(notes, [{ row: 2, text: '“Alan” may be only half of a name.' }]);
});

test('a title is dropped, and an initial or a name that looks like one is kept', () => {
  const titles = [
    'Bro.',
    'W.Bro.',
    'WBro',
    'V.W. Bro',
    'Rt. Wor. Bro.',
    'Worshipful Brother',
    'Mr',
  ];
  for (const title of titles) assert.equal(withoutTitle(`${title} Alan Reed`), 'Alan Reed');
  for (const name of ['W. Brown', 'Brock Reed', 'M.R. James', 'Dr Alan Reed']) {
    assert.equal(withoutTitle(name), name);
  }
});

test('a name is the same in any case or with the surname first, but not in another order', () => {
  assert.equal(nameKey('O’BRIEN, W.Bro. JOSE'), nameKey("José O'Brien"));
  assert.equal(nameKey('John Smith, Jr.'), nameKey('John Smith Jr'));
  assert.notEqual(nameKey('John Smith, Jr.'), nameKey('John Smith'));
  assert.notEqual(nameKey('James Thomas'), nameKey('Thomas James'));
});

test('a name alone is a member with no degree, and each row left out is reported', async () => {
  const roll = await read(`${HEADER},Joined\nPiet van der Berg\n李明,,,\nTotal: 2`);
  assert.deepEqual(factsOf(roll), [
    ['Piet van der Berg', undefined, undefined, undefined],
    ['李明', undefined, undefined, undefined],
  ]);
  assert.deepEqual(roll.notes, [
    { row: 4, text: '“Total: 2” does not look like a member, and is left out.' },
  ]);
  assert.deepEqual(roll.unusedColumns, ['Joined']);
});

const UNCLEAR_ROWS = [
  ['Alan Reed,,,PPrGSD', /the degree “PPrGSD” is not clear/],
  [',alan@example.org,,3', /the name is missing/],
  ['Reed, Alan,,,3', /more cells than there are headings/],
  ['Alan Reed,,4.474E+11,3', /shortened the mobile to “4.474E\+11”/],
  ['René Reed,,,3', /has a letter that cannot be read. Save the roll as .xlsx/, 'latin1'],
];

for (const [row, cause, encoding] of UNCLEAR_ROWS) {
  test(`${row} is reported with the row that a spreadsheet shows`, async () => {
    const { faults } = await read(`"The\nroll"\n\n${HEADER}\n${ARTHUR}\n,,,\n${row}`, encoding);
    assert.deepEqual(
      faults.map((fault) => fault.row),
      [6],
    );
    assert.match(faults[0].text, cause);
  });
}

const UNREADABLE_FILES = [
  ['', /The file is empty/],
  [`${ARTHUR}\n${JOSE}`, /No Name column/],
  [`${HEADER}\n,,,`, /no members under the headings in row 1/],
  ['Name,Email,E-mail\nAlan Reed,,', /Row 1: the columns “Email” and “E-mail” mean the same/],
  [`${HEADER}\n${ARTHUR}\n"${JOSE}\n${ARTHUR}`, /Row 3: a quotation mark/],
  [`${HEADER},Note\n${ARTHUR},"Art\n${JOSE},\n${ARTHUR},"Pell"`, /Row 2: a quotation mark/],
  ['%PDF-1.7\n', /The file is a PDF/],
  [`${HEADER}\n${`${JOSE}\n`.repeat(5000)}`, /limit of 5000 rows/],
  [`Name\n${',\n'.repeat(500_000)}`, /than the limit of 5000 rows/],
  [`Name\n${','.repeat(500_000)}`, /Row 2 is over the limit of 64 KB/],
  ['x'.repeat(2 * 1024 * 1024 + 1), /limit of 2 MB/],
];

for (const [text, cause] of UNREADABLE_FILES) {
  test(`a file is refused with its cause: ${cause.source}`, () =>
    assert.rejects(read(text), cause));
}
