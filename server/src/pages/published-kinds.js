import { FILE_CATEGORY_NAMES, MAX_DOCUMENT_BYTES, MEGABYTE } from '#protocol/content';
import { bookSchemas, fileSchemas } from '#server/plugins/app/documents/schemas';
import { noticeChanges, noticeDetails } from '#server/plugins/app/notices/schemas';
import { fileField, minDegreeField } from './fields.js';

const PREVIEW_LENGTH = 120;
const SIZE_LIMIT = `up to ${MAX_DOCUMENT_BYTES / MEGABYTE} MB`;

const title = { name: 'title', label: 'Title' };

function edition({ version, sizeBytes }) {
  const size =
    sizeBytes < MEGABYTE
      ? `${Math.ceil(sizeBytes / 1024)} KB`
      : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
  return `Version ${version} · ${size}`;
}

/** Books, files and notices share their pages. Each key is the area that holds them. */
export const PUBLISHED_KINDS = {
  books: {
    noun: 'book',
    plural: 'Books',
    intro: 'Members download these to their Library and read them with no signal.',
    empty: 'Publish a lodge history, a book of lectures or other reference material.',
    schemas: bookSchemas,
    fields: [title, minDegreeField],
    upload: fileField('Book', '.pdf,.md,.markdown,.txt', `A PDF or Markdown file, ${SIZE_LIMIT}.`),
    detailOf: edition,
  },
  files: {
    noun: 'file',
    plural: 'Files',
    intro: 'Kept encrypted here and on members’ phones, and shown only inside the app.',
    empty: 'Publish a summons, the minutes or the by-laws as a PDF.',
    schemas: fileSchemas,
    fields: [
      title,
      {
        name: 'category',
        label: 'Category',
        options: Object.entries(FILE_CATEGORY_NAMES),
        half: true,
      },
      minDegreeField,
    ],
    upload: fileField('File', '.pdf', `A PDF, ${SIZE_LIMIT}.`),
    detailOf: (file) => `${FILE_CATEGORY_NAMES[file.category]} · ${edition(file)}`,
  },
  notices: {
    noun: 'notice',
    plural: 'Notices',
    intro: 'Short messages that members read in the app.',
    empty: 'Publish a reminder, a change of plan or news of a brother.',
    schemas: { details: noticeDetails, changes: noticeChanges },
    fields: [title, { name: 'body', label: 'Notice', type: 'textarea' }, minDegreeField],
    detailOf: ({ body }) =>
      body.length > PREVIEW_LENGTH ? `${body.slice(0, PREVIEW_LENGTH).trim()}…` : body,
  },
};
