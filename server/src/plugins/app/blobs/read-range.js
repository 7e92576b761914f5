import { Readable } from 'node:stream';
import pLimit from 'p-limit';

const CHUNK_BYTES = 128 * 1024;

// Downloads take turns, so that a crowd of them does not stand in front of other members' requests.
const inTurn = pLimit(2);

async function* chunksOf(file, start, end) {
  for (let position = start; position <= end; position += CHUNK_BYTES) {
    const chunk = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end + 1 - position));
    const { bytesRead } = await inTurn(() => file.read(chunk, { position }));
    if (bytesRead < chunk.length) throw new Error('A stored file is shorter than its record says.');
    yield chunk;
  }
}

/** A stream of an open file's bytes from `start` to `end` inclusive, which closes the file. */
export const readRange = (file, start, end) =>
  Readable.from(chunksOf(file, start, end), { objectMode: false }).on('close', () => file.close());
