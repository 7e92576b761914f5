import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';

const { bytes, maxBytes, maxRows } = workerData;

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
      cells.some((cell) => cell !== null) ? { number: index + 1, cells: cells.map(asText) } : [],
    )
    .slice(0, maxRows + 1);

if (unpackedSize() > maxBytes) {
  parentPort.postMessage({ tooLarge: true });
} else {
  const sheets = await readSheets(bytes);
  parentPort.postMessage({
    sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) })),
  });
}
