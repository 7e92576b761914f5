import { MARKDOWN_TYPE, MAX_DOCUMENT_BYTES, MEGABYTE, PDF_TYPE } from '#protocol/content';
import { Problem } from '#protocol/problem';

const HEAD_BYTES = 4100;
const MARKUP_START = /^\s*(?:\{\\(rtf)|<(?:!doctype |\?)?(html|xml|svg)\b)/i;

export function refusePastLimit(sizeBytes) {
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    const detail = `The file is over the limit of ${MAX_DOCUMENT_BYTES / MEGABYTE} MB.`;
    throw new Problem('too-large', { detail });
  }
}

function cannotShow(cause, { takesMarkdown }) {
  const formats = takesMarkdown ? 'a PDF, or as Markdown in UTF-8,' : 'a PDF';
  const detail = `${cause}, so the app cannot show it. Save it as ${formats} and try again.`;
  return new Problem('unsupported-type', { detail });
}

async function mimeTypeOf(head, kind) {
  if (head.length === 0) throw Problem.invalid([{ field: 'file', message: 'The file is empty.' }]);
  const { fileTypeFromBuffer } = await import('file-type');
  const found = await fileTypeFromBuffer(head);
  if (found?.mime === PDF_TYPE) return PDF_TYPE;

  // Prose can begin with a short signature such as "BM" or "MZ", so only binary files are named.
  const isBinary = head.includes('\0\0');
  const format = isBinary ? found?.ext : MARKUP_START.exec(head)?.findLast(Boolean);
  if (format) throw cannotShow(`The file is in ${format.toUpperCase()} format`, kind);
  if (!kind.takesMarkdown) throw cannotShow('The file is not a PDF', kind);
  return MARKDOWN_TYPE;
}

/** Returns a check to call with each chunk, and with nothing at the end. */
function textCheck(kind) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const isText = (chunk) => {
    try {
      return !decoder.decode(chunk, { stream: chunk !== undefined }).includes('\0');
    } catch {
      return false;
    }
  };
  return (chunk) => {
    if (!isText(chunk)) throw cannotShow('The file is neither a PDF nor UTF-8 text', kind);
  };
}

/** The stream's chunks, the first being long enough to tell the type by. */
async function* chunksOf(stream) {
  let head = Buffer.alloc(0);
  let sizeBytes = 0;
  // Destroying a request would drop its connection before the refusal could be sent.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    refusePastLimit((sizeBytes += chunk.length));
    if (head.length >= HEAD_BYTES) {
      yield chunk;
    } else {
      head = Buffer.concat([head, chunk]);
      if (head.length >= HEAD_BYTES) yield head;
    }
  }
  if (head.length < HEAD_BYTES) yield head;
}

/** Checks an upload while `chunks` is read. `mimeType` is known from the first chunk on. */
export function checkedUpload(stream, kind) {
  const upload = { mimeType: null, chunks: read() };
  async function* read() {
    const checkText = textCheck(kind);
    for await (const chunk of chunksOf(stream)) {
      upload.mimeType ??= await mimeTypeOf(chunk.subarray(0, HEAD_BYTES), kind);
      if (upload.mimeType === MARKDOWN_TYPE) checkText(chunk);
      yield chunk;
    }
    checkText();
  }
  return upload;
}
