import { MAX_NOTICE_LENGTH, MAX_TITLE_LENGTH } from '#protocol/content';
import { anyText, degree, fields, id, instant, text } from '#server/schemas';

const wording = { title: text(MAX_TITLE_LENGTH), body: text(MAX_NOTICE_LENGTH) };

export const noticeDetails = fields(wording, { minDegree: { ...degree, default: 1 } });

export const noticeChanges = fields({}, { ...wording, minDegree: degree });

export const notice = fields({
  id,
  lodgeId: id,
  title: anyText,
  body: anyText,
  minDegree: degree,
  publishedAt: instant,
});
