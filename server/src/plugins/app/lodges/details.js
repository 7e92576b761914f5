import { isLodgeNumber, LODGE_NUMBER_RULE, tidyLodgeNumber } from '#protocol/lodge-number';
import { readColour } from '#server/typed/colours';
import { readEmail } from '#server/typed/contacts';
import { oneLine, optional, readFields, readName, Unreadable } from '#server/typed/fields';
import { readTimeZone } from '#server/typed/time-zones';

export const LODGE_DEFAULTS = {
  primaryColor: '#1C467C',
  accentColor: '#D4AF37',
  secretaryName: null,
  secretaryEmail: null,
  secretaryPhone: null,
};

const readNumber = (typed) =>
  isLodgeNumber(typed) ? tidyLodgeNumber(typed) : new Unreadable(LODGE_NUMBER_RULE);

export const readLodgeDetails = (input) =>
  readFields(input, {
    number: readNumber,
    name: readName,
    timeZone: readTimeZone,
    primaryColor: readColour,
    accentColor: readColour,
    secretaryName: optional(oneLine),
    secretaryEmail: optional(readEmail),
    secretaryPhone: optional(oneLine),
  });
