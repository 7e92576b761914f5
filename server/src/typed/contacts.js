import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js';
import { LRUCache } from 'lru-cache';
import { tidySignInName } from '#protocol/sign-in';
import { Unreadable } from './fields.js';

const ADDRESS = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** Also takes an address as mail programs copy it: `Name <address>` or `mailto:address`. */
export function readEmail(typed) {
  const address = tidySignInName(/^[^@<]*<([^<>]*)>\s*$/.exec(typed)?.[1] ?? typed).replace(
    /^mailto:|[;,]$/g,
    '',
  );
  return ADDRESS.test(address)
    ? address
    : new Unreadable(`“${typed.trim()}” is not an e-mail address.`);
}

function zonesOf(country) {
  const locale = new Intl.Locale('und', { region: country });
  // Node 20 has the getter, and later versions the method.
  return locale.getTimeZones?.() ?? locale.timeZones;
}

const countries = new LRUCache({
  max: 500,
  memoMethod: (zone) => getCountries().find((country) => zonesOf(country).includes(zone)) ?? '',
});

/** Gives E.164. A number with no country code is read in the country of the lodge's time zone. */
export function readMobile(typed, timeZone) {
  const digits = tidySignInName(typed);
  const parse = (text) =>
    parsePhoneNumberFromString(text, {
      defaultCountry: countries.memo(timeZone) || undefined,
      extract: false,
    });
  const readings = [digits, digits.replace(/^00/, '+')].map(parse);
  return (
    readings.find((reading) => reading?.isPossible() && !reading.ext)?.number ??
    new Unreadable(
      `“${typed.trim()}” is not a mobile number. Write it in full, such as +44 7400 123456.`,
    )
  );
}
