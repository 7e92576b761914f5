import { anyText, choice, count, fields, instant, orNull } from '#server/schemas';
import { ACTIVITY_SUMMARIES } from './kinds.js';

export const activityEntry = fields({
  id: count,
  at: instant,
  kind: choice(Object.keys(ACTIVITY_SUMMARIES)),
  summary: anyText,
  deviceName: orNull(anyText),
});
