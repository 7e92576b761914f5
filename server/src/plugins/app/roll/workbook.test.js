import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { readRoll } from './read-roll.js';

const ROLL = [
  ['Harbour Light Lodge'],
  [],
  [null, 'Name', 'Mobile', 'Degree'],
  [null, 'W.Bro. Arthur Pellew', 7400123456, 3],
  [null, 'José Reed', null, 'FC'],
];

const workbookOf = (sheets) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

async function withMoreXml(xml) {
  const parts = unzipSync(await workbookOf({ Roll: ROLL }));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace('</sheetData>', `${xml}$&`));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

test('the roll is found among other sheets, with its own row numbers', async () => {
  const dues = [
    ['Name', 'Paid'],
    ['Arthur Pellew', 120],
  ];
  const { entries } = await readRoll(
    await workbookOf({ Cover: [['2027']], Dues: dues, Roll: ROLL }),
  );
  assert.deepEqual(
    entries.map(({ row, displayName, mobile, degree }) => [row, displayName, mobile, degree]),
    [
      [4, 'Arthur Pellew', '7400123456', 3],
      [5, 'José Reed', undefined, 2],
    ],
  );
});

test('two sheets that each look like a roll are refused by name', async () => {
  const workbook = await workbookOf({ Current: ROLL, Resigned: ROLL });
  await assert.rejects(readRoll(workbook), /“Current” and “Resigned” each look like a roll/);
});

test('a damaged workbook and an old .xls are refused with what to do', async () => {
  const workbook = await workbookOf({ Roll: ROLL });
  await assert.rejects(readRoll(workbook.subarray(0, -200)), /damaged.*Save it again/);
  const xls = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
  await assert.rejects(readRoll(xls), /old \.xls workbook.*Save the roll as/);
});

const SMALL_BUT_HUGE = {
  'megabytes of padding': ' '.repeat(21 * 1024 * 1024),
  'a cell in the farthest corner': '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  'an impossible row number': '<row r="4000000000"></row>',
};

for (const [content, xml] of Object.entries(SMALL_BUT_HUGE)) {
  test(`a small workbook with ${content} is refused`, async () => {
    await assert.rejects(
      readRoll(await withMoreXml(xml)),
      /unpacks to more than the limit of 20 MB/,
    );
  });
}
