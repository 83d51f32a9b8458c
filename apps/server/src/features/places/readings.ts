import { fitsHouseNumber, houseKey, isNumber, type Word } from './words';

/** One way to divide the typed words. "39 E Oak St" has two: house 39, and house 39-E. */
export interface Reading {
  house: string;
  street: Word[];
  before: Word[];
  after: Word[];
}

const MAX_STARTS = 3;
const MAX_STREET_WORDS = 8;

function startsHouseNumber(word: Word, index: number, words: Word[]) {
  const next = words[index + 1];
  const gridNumber = word.kind === 'letter' && next?.kind === 'digits' && next.gap === 'joined';
  if (!isNumber(word) && !gridNumber) return false;
  const previous = words[index - 1];
  const afterFlat =
    previous?.kind === 'letter' && previous.gap === 'joined' && word.gap === 'space';
  return word.gap === 'break' || afterFlat || !words.slice(0, index).some(isNumber);
}

function* houseNumbersAt(words: Word[], start: number) {
  for (let end = start + 1; fitsHouseNumber(words[end - 1]); end += 1) {
    const next = words[end];
    const house = houseKey(words.slice(start, end));
    if (house && !(next?.gap === 'joined' && fitsHouseNumber(next))) yield { house, end };
    if (next?.gap === 'break') return;
  }
}

function* streetEnds(words: Word[], start: number) {
  let pastBreak = false;
  for (let end = start + 1; end <= Math.min(words.length, start + MAX_STREET_WORDS); end += 1) {
    const atBreak = (words[end]?.gap ?? 'break') === 'break';
    // "First St, SE" is one street, but "Elm St, North Andover" is a street and a town.
    if (atBreak || !pastBreak) yield end;
    pastBreak ||= atBreak;
  }
}

export function readingsOf(words: Word[]): Reading[] {
  const starts = words.flatMap((word, index) =>
    startsHouseNumber(word, index, words) ? index : [],
  );
  return starts.slice(0, MAX_STARTS).flatMap((start) =>
    [...houseNumbersAt(words, start)].flatMap(({ house, end }) => {
      const before = words.slice(0, start);
      const numberFirst = [...streetEnds(words, end)].map((streetEnd) => ({
        house,
        street: words.slice(end, streetEnd),
        before,
        after: words.slice(streetEnd),
      }));
      const streetFirst = { house, street: before, before: [], after: words.slice(end) };
      return start > 0 && start === starts[0] ? [...numberFirst, streetFirst] : numberFirst;
    }),
  );
}
