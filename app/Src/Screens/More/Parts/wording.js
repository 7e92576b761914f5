import { counted } from '#protocol/counted';

export function othersSignedOut(count) {
  if (count === 0) return 'No other device was signed in.';
  return `${counted(count, 'other device was', 'other devices were')} signed out.`;
}
