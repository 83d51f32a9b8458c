import { type Span, spanOf } from './span';

/** Digits written together, as numerals or as words. */
export interface DigitGroup extends Span {
  digits: string;
  spelled: boolean;
}

const numbered = (words: string, first: number, step = 1) =>
  words.split(' ').map((word, index) => [word, String(first + index * step)] as const);

const NUMBER_WORDS = new Map([
  ...numbered('zero one two three four five six seven eight nine', 0),
  ...numbered(
    'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    10,
  ),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...numbered('cero uno dos tres cuatro cinco seis siete ocho nueve', 0),
  ...numbered('oh o nought', 0, 0),
  ['hundred', '00'],
]);
const REPEATS = new Map([
  ['double', 2],
  ['triple', 3],
]);

const NUMBER_WORD = [...NUMBER_WORDS.keys()].sort((a, b) => b.length - a.length).join('|');
const PIECE = new RegExp(`\\d+|double|triple|${NUMBER_WORD}`, 'giy');
/** A zero typed as O, or a one as l or I, among numerals. */
const LOOKALIKE_NUMBER = /^(?=.*\d)[\doOlI]+$/;

/** The numbers in one word: all of "six17", but only the numerals of "phone617". */
function piecesOf(word: string, offset: number) {
  const written = LOOKALIKE_NUMBER.test(word)
    ? word.replace(/o/gi, '0').replace(/[lI]/g, '1')
    : word;
  const pieces = [...written.matchAll(PIECE)];
  const last = pieces.at(-1);
  const wholeWord = last && spanOf(last).end === word.length;
  return (wholeWord ? pieces : [...word.matchAll(/\d+/g)]).map((piece) => ({
    text: piece[0].toLowerCase(),
    start: offset + piece.index,
    end: offset + spanOf(piece).end,
  }));
}

export function findDigitGroups(text: string): DigitGroup[] {
  const pieces = [...text.matchAll(/[a-z\d]+/gi)].flatMap((word) => piecesOf(word[0], word.index));
  const groups: DigitGroup[] = [];
  pieces.forEach(({ text: piece, start, end }, index) => {
    if (REPEATS.has(piece)) return;
    const digits = NUMBER_WORDS.get(piece) ?? piece;
    const group = { start, end, digits, spelled: digits !== piece };
    const before = pieces[index - 1];
    const last = groups.at(-1);
    if (before && start - before.end <= 1) {
      const times = REPEATS.get(before.text);
      if (times) {
        groups.push({ start: before.start, end, digits: digits.repeat(times), spelled: true });
        return;
      }
      if (last && before.text.endsWith('ty') && group.spelled && /^[1-9]$/.test(digits)) {
        Object.assign(last, { end, digits: last.digits.charAt(0) + digits });
        return;
      }
    }
    groups.push(group);
  });
  return groups;
}
