import { parentPort, workerData as bytes } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { MAX_ROLL_COLUMNS, MAX_ROLL_ROWS, MAX_UNPACKED_MEGABYTES } from './limits.js';

const MAX_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;

function unpackedSize() {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize, size }) {
      total += Math.max(originalSize, size);
      return false;
    },
  });
  return total;
}

const asText = (cell) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

const filledRows = (data) =>
  data
    .flatMap((cells, index) =>
      cells.some((cell) => cell !== null)
        ? { number: index + 1, cells: cells.slice(0, MAX_ROLL_COLUMNS).map(asText) }
        : [],
    )
    .slice(0, MAX_ROLL_ROWS + 1);

// Any number of cells can share one stored text, so their size is counted again.
const textLength = (sheets) =>
  sheets
    .flatMap(({ rows }) => rows.flatMap(({ cells }) => cells))
    .reduce((total, { length }) => total + length, 0);

async function read() {
  if (unpackedSize() > MAX_BYTES) return { tooLarge: true };
  const sheets = (await readSheets(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: filledRows(data),
  }));
  return textLength(sheets) > MAX_BYTES ? { tooLarge: true } : { sheets };
}

parentPort.postMessage(await read());
