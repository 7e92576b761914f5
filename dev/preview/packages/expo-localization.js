// The package's own web build cannot tell Chromium's hour form.
const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export const useCalendars = () => [{ timeZone, uses24hourClock: !hour12 }];
