import { SIGN_IN_NAME_MAX_LENGTH } from '#protocol/sign-in';
import { anyText, choice, fields, flag, id, orNull, text } from '#server/schemas';

/** As typed, so with room for spaces and dashes. */
export const lodgeNumber = text(40);

const name = text(120);
const timeZone = text(64);
const branding = {
  primaryColor: text(40),
  accentColor: text(40),
  secretaryName: orNull(text(120, 0)),
  secretaryEmail: orNull(text(SIGN_IN_NAME_MAX_LENGTH, 0)),
  secretaryPhone: orNull(text(40, 0)),
};

export const newLodge = fields({ number: lodgeNumber, name, timeZone }, branding);
export const lodgeChanges = fields({}, { name, timeZone, ...branding });

const contact = orNull(anyText);
const entryFields = {
  lodgeId: id,
  lodgeNumber,
  name,
  crestUrl: orNull(anyText),
  primaryColor: anyText,
  accentColor: anyText,
  apiBase: anyText,
  timeZone,
  secretary: fields({ name: contact, email: contact, phone: contact }),
  signingKey: fields({ kty: choice(['EC']), crv: choice(['P-256']), x: anyText, y: anyText }),
};

export const lodgeEntry = fields(entryFields);
export const lodgeDetails = fields({ ...entryFields, suspended: flag });
