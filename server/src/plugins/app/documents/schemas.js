import { FILE_CATEGORIES, MARKDOWN_TYPE, MAX_TITLE_LENGTH, PDF_TYPE } from '#protocol/content';
import { anyText, choice, count, degree, fields, id, instant, text } from '#server/schemas';

const title = text(MAX_TITLE_LENGTH);

const schemasWith = (own) => ({
  details: fields({ title, ...own }, { minDegree: { ...degree, default: 1 } }),
  changes: fields({}, { title, ...own, minDegree: degree }),
  item: fields({
    id,
    lodgeId: id,
    title: anyText,
    ...own,
    minDegree: degree,
    version: count,
    mimeType: choice([PDF_TYPE, MARKDOWN_TYPE]),
    sizeBytes: count,
    objectKey: anyText,
    sha256: anyText,
    publishedAt: instant,
  }),
});

export const bookSchemas = schemasWith({});
export const fileSchemas = schemasWith({ category: choice(FILE_CATEGORIES) });

export const blobQuery = fields({}, { version: count });
