import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '#protocol/time';
import { MAX_UNPACKED_MEGABYTES, refuseRoll } from './limits.js';

const TOO_LARGE =
  `The workbook unpacks to more than the limit of ${MAX_UNPACKED_MEGABYTES} MB. ` +
  'Copy the roll alone into a new workbook, or save it as CSV.';
const UNREADABLE =
  'The workbook is damaged or is not an .xlsx file. Save it again as .xlsx or CSV.';

/** A few bytes can describe a billion empty cells, so a worker reads them with bounded means. */
export async function readWorkbook(bytes) {
  const worker = new Worker(new URL('workbook-worker.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: 160 },
    execArgv: [],
  });
  const [{ sheets, tooLarge }] = await once(worker, 'message', {
    signal: AbortSignal.timeout(30 * SECOND),
  })
    .catch(({ code }) => [{ tooLarge: ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(code) }])
    .finally(() => worker.terminate());
  if (!sheets) throw refuseRoll(tooLarge ? TOO_LARGE : UNREADABLE);
  return sheets;
}
