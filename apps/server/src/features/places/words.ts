import { CARDINALS, DIRECTIONS, LONG_FORMS, ORDINALS, SUFFIXES, TENS } from './vocabulary';

export interface Word {
  text: string;
  /** The same for every spelling: "St" and "Street", "Fifth" and "5th". */
  key: string;
  kind: 'digits' | 'cardinal' | 'ordinal' | 'letter' | 'name';
  /** What parts it from the word before: "11A" and "11-A" are joined, a comma is a break. */
  gap: 'joined' | 'space' | 'break';
}

const MAX_HOUSE_NUMBER_PARTS = 4;
const TEN_AND_UNIT = new RegExp(`\\b(${TENS.join('|')})[ -]([a-z]+)`, 'g');
const WORD = /([^\p{L}\d]*)(\d+(?:st|nd|rd|th|d(?= (?:st|ave)\b))(?!\p{L})|\d+|\p{L}+)/gu;

/** Lower case, with no accents, apostrophes, invisible characters or dots between initials. */
export const simplify = (text: string) =>
  text
    .replace(/[¼½¾]/g, ' $&')
    .replace(/['’‘`´ʼ\p{Cf}]/gu, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase()
    .replace(TEN_AND_UNIT, (apart, ten, unit) => (ORDINALS.has(ten + unit) ? ten + unit : apart))
    .replace(/\b[a-z](?:\.[a-z]\b)+/g, (initials) => initials.replaceAll('.', ''));

function gapOf(between: string): Word['gap'] {
  if (/[,;:()|\n\r]| - /.test(between)) return 'break';
  return /^[-/⁄]?$/.test(between) ? 'joined' : 'space';
}

function meaningOf(text: string): Pick<Word, 'key' | 'kind'> {
  const digits = /^0*(\d+)/.exec(text)?.[1];
  if (digits) return { key: digits, kind: /\d$/.test(text) ? 'digits' : 'ordinal' };
  const ordinal = ORDINALS.get(text);
  if (ordinal) return { key: ordinal, kind: 'ordinal' };
  const cardinal = CARDINALS.get(text);
  if (cardinal) return { key: cardinal, kind: 'cardinal' };
  return { key: LONG_FORMS.get(text) ?? text, kind: text.length === 1 ? 'letter' : 'name' };
}

export const toWords = (text: string): Word[] =>
  [
    ...simplify(text)
      .replace(/[^\p{L}\d]+$/u, '')
      .matchAll(WORD),
  ].map(([, between = '', typed = ''], index) => {
    const word = typed === 'rear' ? 'r' : typed;
    return { text: word, gap: index === 0 ? 'break' : gapOf(between), ...meaningOf(word) };
  });

/** Spacing does not count ("De Wolfe", "Dewolfe"), except between two numbers. */
export const keyOf = (words: Word[]) =>
  words
    .map(({ key }) => key)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');

export const textKey = (text: string) => keyOf(toWords(text));

export const isNumber = (word?: Word) => word?.kind === 'digits' || word?.kind === 'cardinal';
export const isDirection = (word?: Word) => DIRECTIONS.has(word?.key ?? '');
export const isSuffix = (word?: Word) => SUFFIXES.has(word?.key ?? '');
export const fitsHouseNumber = (word?: Word) => isNumber(word) || word?.kind === 'letter';

/** "11A", "11-a" and "11 A" give one key. Undefined if the words are not a house number. */
export function houseKey(words: Word[]): string | undefined {
  const valid =
    words.length <= MAX_HOUSE_NUMBER_PARTS && words.every(fitsHouseNumber) && words.some(isNumber);
  return valid ? words.map((word) => (isNumber(word) ? word.key : word.text)).join('-') : undefined;
}
