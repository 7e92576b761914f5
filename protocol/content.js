import { isId } from './ids.js';

export const MEGABYTE = 1024 * 1024;

export const PDF_TYPE = 'application/pdf';
export const MARKDOWN_TYPE = 'text/markdown';

export const MAX_DOCUMENT_BYTES = 100 * MEGABYTE;
export const MAX_TITLE_LENGTH = 150;
export const MAX_NOTICE_LENGTH = 4000;

export const FILE_CATEGORIES = ['circular', 'minutes', 'bylaws', 'other'];

export const FILE_CATEGORY_NAMES = {
  circular: 'Circular',
  minutes: 'Minutes',
  bylaws: 'By-laws',
  other: 'Other',
};

/** The synced collection that holds each type of item. It is also the start of the item's paths. */
export const COLLECTION_OF = { event: 'events', file: 'files', book: 'books', notice: 'notices' };

export const ITEM_TYPES = Object.keys(COLLECTION_OF);

/** The three routing fields of a push and nothing else, or null if they are not there. */
export function toPushRoute(payload) {
  const { lodgeId, itemType, itemId } = payload ?? {};
  const isRoute = isId(lodgeId) && ITEM_TYPES.includes(itemType) && isId(itemId);
  return isRoute ? { lodgeId, itemType, itemId } : null;
}
