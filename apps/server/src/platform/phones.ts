import {
  type CountryCode,
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

/** Reads a number as people type it: any punctuation, with or without a country code or 00. */
export function parsePhone(typed: string, country: CountryCode) {
  const cleaned = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return [cleaned, cleaned.replace(/^\s*00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((phone) => phone?.isValid());
}

/** "+1 617 555 2001", from a stored number. */
export const displayPhone = (phone: string) => formatIncompletePhoneNumber(phone);
