export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 60;
export const MAX_DIETARY_LENGTH = 200;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[`´ʹʻʼ‘’‛′＇]/g;
const GAPS = /[\p{White_Space}\p{Cc}]+/gu;

const evenSpaces = (text) => text.replace(GAPS, ' ').trim();
const asSeen = (name) => evenSpaces(name.replace(INVISIBLE, '')).normalize('NFC');

/** Two names are one guest's when their keys are equal. Accents count; case and spacing do not. */
export function guestKey(name) {
  // NFKC splits an acute accent typed as an apostrophe, and makes apostrophes of its own.
  const plain = asSeen(name).replace(APOSTROPHES, "'").normalize('NFKC').replace(APOSTROPHES, "'");
  // Lower then upper case folds ß, ẞ and a final sigma, which neither does alone.
  return evenSpaces(plain.toLowerCase().toUpperCase().normalize('NFKC'));
}

/** Says what is wrong with a guest's name beside the names of his host's other guests, or null. */
export function guestNameFault(name, otherNames = []) {
  const seen = asSeen(name);
  const { length } = [...seen];
  if (length < MIN_NAME_LENGTH) {
    return `A guest’s name needs at least ${MIN_NAME_LENGTH} characters.`;
  }
  if (length > MAX_NAME_LENGTH || name.trim().length > 4 * MAX_NAME_LENGTH) {
    return `A guest’s name may have at most ${MAX_NAME_LENGTH} characters.`;
  }
  if (otherNames.length === 0) return null;
  const key = guestKey(name);
  const twin = otherNames.find((other) => guestKey(other) === key);
  return twin ? `${asSeen(twin)} is already on the guest list.` : null;
}

export const dietaryNeedsFault = (needs) =>
  [...needs].length > MAX_DIETARY_LENGTH
    ? `Dietary needs may have at most ${MAX_DIETARY_LENGTH} characters.`
    : null;

/**
 * Guests booked before the lodge lowered its allowance may stay or be removed one by one, but no
 * new name joins a list that is over it.
 */
export function passesAllowance(allowance, guests, bookedGuests) {
  if (guests.length <= allowance) return false;
  const booked = new Set(bookedGuests.map(({ name }) => guestKey(name)));
  return guests.some(({ name }) => !booked.has(guestKey(name)));
}
