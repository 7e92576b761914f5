import { parse } from 'csv-parse/sync';
import { findHeader } from './columns.js';
import { MAX_ROLL_COLUMNS, MAX_ROLL_ROWS, refuseRoll } from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];

function parseWith(delimiter, bytes) {
  const rows = [];
  let rowsRead = 0;
  const keepIfFilled = (cells, { records, empty_lines: emptyLines }) => {
    rowsRead = records + emptyLines;
    if (cells.some(Boolean))
      rows.push({ number: rowsRead, cells: cells.slice(0, MAX_ROLL_COLUMNS) });
    if (rows.length > MAX_ROLL_ROWS) throw new RangeError('Too many rows');
  };
  try {
    parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: keepIfFilled,
    });
  } catch (error) {
    if (!(error instanceof RangeError)) return { rows, brokenRow: rowsRead + 1 };
  }
  // A stray quotation mark swallows the rows up to the next one.
  const swallowsRows = (cell) => /^".*[\r\n]/.test(cell) && cell.split(delimiter).length > 2;
  return { rows, brokenRow: rows.find(({ cells }) => cells.some(swallowsRows))?.number };
}

/** The separator is the one under which the most headings can be read. */
export function readCsv(bytes) {
  const headingCount = ({ rows }) => findHeader(rows)?.headingCount ?? 0;
  const [{ rows, brokenRow }] = SEPARATORS.map((separator) => parseWith(separator, bytes)).sort(
    (a, b) => headingCount(b) - headingCount(a),
  );
  if (brokenRow && findHeader(rows)) {
    throw refuseRoll(`Row ${brokenRow}: a quotation mark (") is opened and never closed.`);
  }
  return [{ rows }];
}
