import { fileTypeFromBuffer } from 'file-type';
import { quoted } from './cells.js';
import { doubledHeadings, findHeader, unusedHeadings } from './columns.js';
import { readCsv } from './csv.js';
import { MAX_ROLL_BYTES, MAX_ROLL_ROWS, refuseRoll, rollTooLarge, tooManyRows } from './limits.js';
import { readRow } from './rows.js';
import { readWorkbook } from './workbook.js';

const OTHER_FORMATS = {
  cfb: 'an old .xls workbook, or one with a password',
  ods: 'an OpenDocument spreadsheet',
  numbers: 'a Numbers spreadsheet',
  docx: 'a Word document',
  pdf: 'a PDF',
};

async function sheetsOf(bytes) {
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (OTHER_FORMATS[ext]) {
    throw refuseRoll(`The file is ${OTHER_FORMATS[ext]}. Save the roll as plain .xlsx or CSV.`);
  }
  return ['xlsx', 'xlsm', 'zip'].includes(ext) ? readWorkbook(bytes) : readCsv(bytes);
}

function chooseSheet(sheets) {
  const headed = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }))
    .filter(({ header }) => header);
  if (headed.length === 0) {
    throw refuseRoll(
      'No Name column was found. The roll needs a row of headings: Name (or First name and ' +
        'Surname), Email, Mobile and Degree.',
    );
  }
  const withDegrees = headed.filter(({ header }) => header.positions.degree);
  const rolls = withDegrees.length > 0 ? withDegrees : headed;
  if (rolls.length > 1) {
    const names = rolls.map(({ name }) => quoted(name)).join(' and ');
    throw refuseRoll(`The sheets ${names} each look like a roll. Save the right one by itself.`);
  }
  return rolls[0];
}

/**
 * Reads a CSV or .xlsx roll into `{ entries, faults, notes, unusedColumns }`. Faults and notes are
 * `{ row, text }`. A file that cannot be read at all is refused with its cause.
 */
export async function readRoll(bytes) {
  if (bytes.length === 0) throw refuseRoll('The file is empty.');
  if (bytes.length > MAX_ROLL_BYTES) throw rollTooLarge();

  const { rows, header } = chooseSheet(await sheetsOf(bytes));
  if (rows.length > MAX_ROLL_ROWS) throw tooManyRows();
  const [doubled] = doubledHeadings(header);
  if (doubled) {
    const names = doubled.slice(0, 2).map(quoted).join(' and ');
    throw refuseRoll(`Row ${header.number}: the columns ${names} mean the same. Rename one.`);
  }

  const read = rows
    .filter(({ number }) => number > header.number)
    .map((row) => ({ row: row.number, ...readRow(row, header) }));
  const entries = read.flatMap(({ entry }) => entry ?? []);
  const faults = read.flatMap(({ row, fault }) => (fault ? { row, text: fault } : []));
  const notes = read.flatMap(({ row, note }) => (note ? { row, text: note } : []));
  if (entries.length + faults.length === 0) {
    throw refuseRoll(`There are no members under the headings in row ${header.number}.`);
  }
  return { entries, faults, notes, unusedColumns: unusedHeadings(header) };
}
