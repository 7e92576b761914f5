import { parentPort, workerData as bytes } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { MAX_ROLL_COLUMNS, MAX_ROLL_ROWS, MAX_UNPACKED_MEGABYTES } from './limits.js';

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

if (unpackedSize() > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
  parentPort.postMessage({ tooLarge: true });
} else {
  const sheets = await readSheets(bytes);
  parentPort.postMessage({
    sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) })),
  });
}
