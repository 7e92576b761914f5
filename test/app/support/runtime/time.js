/** `Date` and `Intl` as a phone with its own clock and time zone has them. */
export function clockGlobals(handset) {
  const now = () => Date.now() + handset.clockOffset;
  const inZone = (Format, [locales, options]) =>
    new Format(locales, { ...options, timeZone: options?.timeZone ?? handset.timeZone });
  const DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: inZone,
    apply: (Format, self, args) => inZone(Format, args),
  });

  return {
    Date: new Proxy(Date, {
      construct: (Real, args) => (args.length > 0 ? new Real(...args) : new Real(now())),
      get: (Real, name) => (name === 'now' ? now : Real[name]),
    }),
    Intl: Object.create(Intl, { DateTimeFormat: { value: DateTimeFormat } }),
  };
}

export function newTimers(hardware) {
  const handles = [];
  const tracked =
    (start) =>
    (...args) => {
      if (!hardware.isAlive) return undefined;
      handles.push(start(...args));
      return handles.at(-1);
    };
  return {
    globals: { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) },
    stopAll: () => handles.forEach(clearTimeout),
  };
}
