import { CARDINALS, FLAT_MARKERS, ORDINALS } from './vocabulary';
import { simplify, toWords, type Word } from './words';

export interface TypedPostcode {
  code: string;
  /** Five digits at the very end. Other numbers may be something else, such as a flat. */
  certain: boolean;
}

export interface TypedAddress {
  /** All but the country, ZIP code and flat. */
  words: Word[];
  flat: Word[];
  postcode?: TypedPostcode;
}

const anyOf = (words: Iterable<string>) => `(?:${[...words].join('|')})`;

const COUNTRY =
  /\b(?:united states(?: of america)?|usa?)\b(?=\W*(?:\d{5}(?:\W*\d{4})?\W*)?$)|\bzip(?: ?code)?\b(?=\W*\d)/g;
const NTH_FLOOR = new RegExp(
  String.raw`\b(?:\d+(?:st|nd|rd|th)|${anyOf(ORDINALS.keys())}|top|ground)[ -]*(?:floor|flr|fl)\b`,
  'g',
);
const FLAT = new RegExp(
  String.raw`((?:(?:\b${anyOf(FLAT_MARKERS)}(?![a-z])|#)[ .:-]*){1,3})` +
    String.raw`((?:[a-z]{1,2}-?)?\d{1,4}(?:-?[a-z]{1,2}|-\d{1,2})?|[a-z]|${anyOf(CARDINALS.keys())})(?![a-z\d])`,
  'g',
);
const POSTCODE =
  /(?<!\d|(?:#|\b(?:apartment|apt|unit|suite|room|box))[ .]*)(\d{5})(?:[ +-]{0,3}\d{4})?(?!\d)/g;
const POSTCODE_WITHOUT_ZERO = /(?<![\d-])(\d{4})(?:-\d{4})?\W*$/;

const hasDigit = (text: string) => /\d/.test(text);

function takeFlat(text: string) {
  let flat = '';
  const rest = text
    .replace(NTH_FLOOR, ',')
    .replace(FLAT, (...match: [string, string, string, number, string]) => {
      const [whole, marker, id, at, all] = match;
      const isHouseNumber =
        /^(#|no|number)\W*$/.test(marker) &&
        !hasDigit(all.slice(0, at)) &&
        /^ +(?:[a-z]|\d+(?:st|nd|rd|th)\b)/.test(all.slice(at + whole.length));
      if (isHouseNumber) return ` ${id}`;
      flat = id;
      return ',';
    });
  return { rest, flat };
}

function takePostcode(text: string): { rest: string; postcode?: TypedPostcode } {
  const before = (match: RegExpExecArray) => text.slice(0, match.index);
  const after = (match: RegExpExecArray) => text.slice(match.index + match[0].length);
  const isHouseNumber = (match: RegExpExecArray) =>
    !hasDigit(before(match)) && /[a-z]/.test(after(match)) && !/^[,\r\n]\s*\d+ /.test(after(match));
  const whole = [...text.matchAll(POSTCODE)].filter((match) => !isHouseNumber(match)).at(-1);
  const short = POSTCODE_WITHOUT_ZERO.exec(text);
  const match = whole ?? (short && hasDigit(before(short)) ? short : undefined);
  if (!match?.[1]) return { rest: text };
  return {
    rest: `${before(match)},${after(match)}`,
    postcode: {
      code: match[1].padStart(5, '0'),
      certain: match === whole && !/[a-z]/.test(after(match)),
    },
  };
}

/** Sets aside the parts that can be told by their shape. The rest is settled against the data. */
export function parseAddress(address: string): TypedAddress {
  const text = simplify(address)
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(COUNTRY, ',');
  const { rest: withoutFlat, flat } = takeFlat(text);
  const { rest, postcode } = takePostcode(withoutFlat);
  return { words: toWords(rest), flat: toWords(flat), postcode };
}
