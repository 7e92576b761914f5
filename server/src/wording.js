import { LRUCache } from 'lru-cache';
import { degreeName } from '#protocol/degrees';

export const audience = (minDegree) =>
  minDegree === 1 ? 'All members' : `${degreeName(minDegree)} and above`;

function timeWording(timeZone) {
  const styled = (options) => {
    const style = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      ...options,
    });
    return (instant) => style.format(new Date(instant));
  };
  return {
    date: styled(),
    dateTime: styled({ weekday: 'short', hour: '2-digit', minute: '2-digit' }),
  };
}

const wordingByZone = new LRUCache({ max: 50, memoMethod: timeWording });

export const timesIn = (timeZone) => wordingByZone.memo(timeZone);
