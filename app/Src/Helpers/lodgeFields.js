/** What a lodge may change about itself after activation. */
export const BRANDING_FIELDS = [
  'lodgeNumber',
  'name',
  'crestUrl',
  'primaryColor',
  'accentColor',
  'timeZone',
  'secretary',
];

const PINNED_FIELDS = ['lodgeId', 'apiBase', 'signingKey'];

export const LODGE_FIELDS = [...PINNED_FIELDS, ...BRANDING_FIELDS];

export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));
