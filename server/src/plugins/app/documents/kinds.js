import { bookSchemas, fileSchemas } from './schemas.js';

/** All that differs between books and files. */
export const DOCUMENT_KINDS = [
  { itemType: 'book', collection: 'books', takesMarkdown: true, schemas: bookSchemas },
  { itemType: 'file', collection: 'files', takesMarkdown: false, schemas: fileSchemas },
];
