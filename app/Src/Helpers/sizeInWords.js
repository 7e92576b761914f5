import { MEGABYTE } from '#protocol/content';

/** Rounded up, so that freeing the stated amount is always enough. */
export function sizeInWords(bytes) {
  if (bytes <= 999 * 1024) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = bytes / MEGABYTE;
  return `${megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.ceil(megabytes)} MB`;
}
