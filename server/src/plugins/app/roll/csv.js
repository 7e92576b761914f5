import { parse } from 'csv-parse/sync';
import { findHeader } from './columns.js';
import { MAX_ROLL_COLUMNS, MAX_ROLL_ROWS, refuseRoll, tooManyRows } from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 64 * 1024;

const unclosedQuote = (row) =>
  refuseRoll(`Row ${row}: a quotation mark (") is opened and never closed.`);

function refusalFor(error, row) {
  if (error.code === 'CSV_MAX_RECORD_SIZE') {
    return refuseRoll(
      `Row ${row} is over the limit of ${MAX_ROW_BYTES / 1024} KB. Look for a stray quotation mark.`,
    );
  }
  return error.code?.includes('QUOTE') ? unclosedQuote(row) : error;
}

function parseWith(delimiter, bytes) {
  const rows = [];
  let number = 0;
  // A stray quotation mark swallows the rows up to the next one.
  const swallowsRows = (cell) => /^".*[\r\n]/.test(cell) && cell.split(delimiter).length > 2;

  function keepIfFilled(record, counts) {
    number = counts.records + counts.empty_lines;
    const cells = record.slice(0, MAX_ROLL_COLUMNS);
    if (cells.some(swallowsRows)) throw unclosedQuote(number);
    if (cells.some(Boolean)) rows.push({ number, cells });
    // Rows of uneven length are slow to parse even when they are empty.
    if (Math.max(rows.length, counts.invalid_field_length / 2) > MAX_ROLL_ROWS) throw tooManyRows();
  }

  try {
    parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ignore_last_delimiters: MAX_ROLL_COLUMNS + 1,
      max_record_size: MAX_ROW_BYTES,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: keepIfFilled,
    });
    return { rows };
  } catch (error) {
    return { rows, refusal: refusalFor(error, number + 1) };
  }
}

/** The separator is the one under which the most headings can be read. */
export function readCsv(bytes) {
  const headingCounts = SEPARATORS.map(
    (separator) =>
      findHeader(parseWith(separator, bytes.subarray(0, MAX_ROW_BYTES)).rows)?.headingCount ?? 0,
  );
  const most = Math.max(...headingCounts);
  if (most === 0) return [];

  const { rows, refusal } = parseWith(SEPARATORS[headingCounts.indexOf(most)], bytes);
  if (refusal) throw refusal;
  return [{ rows }];
}
