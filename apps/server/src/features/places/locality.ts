import { distance } from 'fastest-levenshtein';

import type { Reading } from './readings';
import type { StreetRow } from './tables';
import { FILLERS } from './vocabulary';
import { isDirection, keyOf, textKey, type Word } from './words';
import type { ZipCodes } from './zip-codes';

/** How the words around a street bear on one stored street of that name. */
export interface LocalityFit {
  /** They go on with the street's name, as "Pl" does after "Ash Street". */
  continuesStreet: boolean;
  /** They name its town. */
  namesTown: boolean;
  /** They name, or may name, some other place. */
  pointsElsewhere: boolean;
  /** They name its town straight after the street. */
  townFollows: boolean;
}

export const MAX_TOWN_WORDS = 4;
const MIN_LETTERS_FOR_A_SLIP = 6;
const MAX_STATE_WORDS = 3;

function toPhrases(words: Word[]): Word[][] {
  const phrases: Word[][] = [[]];
  for (const word of words) {
    if (word.gap === 'break' || word.kind === 'digits') phrases.push([]);
    if (word.kind !== 'digits') phrases.at(-1)?.push(word);
  }
  return phrases.filter((phrase) => phrase.length > 0);
}

const isFiller = (word: Word) =>
  FILLERS.has(word.text) ||
  (word.kind === 'letter' && !(isDirection(word) && word.gap === 'space'));

function withoutFillers(phrase: Word[]) {
  const kept = phrase.map((word) => !isFiller(word));
  return kept.includes(true) ? phrase.slice(kept.indexOf(true), kept.lastIndexOf(true) + 1) : [];
}

export const stateKeys = (state: string, zips: ZipCodes) =>
  [state, zips.stateNames.get(state) ?? state].map(textKey);

const namesAnyTown = (phrase: Word[], zips: ZipCodes) =>
  phrase.slice(0, MAX_TOWN_WORDS).some((_, index) => {
    const rest = keyOf(phrase.slice(index + 1));
    const namesakes = zips.byTownKey.get(keyOf(phrase.slice(0, index + 1)));
    return namesakes?.some(({ state }) => !rest || stateKeys(state, zips).includes(rest));
  });

export function fitLocality(reading: Reading, street: StreetRow, zips: ZipCodes): LocalityFit {
  const postalTown = zips.byCode.get(street.postcode)?.city ?? '';
  const towns = [street.city_key, textKey(postalTown)].filter(Boolean);
  const states = stateKeys(street.region, zips);

  function isTown(words: Word[]) {
    const key = keyOf(words);
    if (towns.includes(key)) return true;
    const namesakes = zips.byTownKey.get(key) ?? [];
    // "East Cambridge" is a part of Cambridge, but "North Andover" is a town of its own.
    if (isDirection(words[0]) && towns.includes(keyOf(words.slice(1)))) {
      return !namesakes.some(({ state }) => state === street.region);
    }
    const mayBeSlip = key.length >= MIN_LETTERS_FOR_A_SLIP && namesakes.length === 0;
    return mayBeSlip && towns.some((town) => distance(town, key) === 1);
  }

  function recognise(phrase: Word[]) {
    if (isTown(phrase)) return { town: true, state: false };
    for (let length = 1; length <= MAX_STATE_WORDS; length += 1) {
      if (!states.includes(keyOf(phrase.slice(-length)))) continue;
      const rest = phrase.slice(0, -length);
      if (rest.length === 0 || isTown(rest)) return { town: rest.length > 0, state: true };
    }
    return undefined;
  }

  // Before the number comes a person's or a building's name, unless it is a town's.
  const leading = toPhrases(reading.before).filter((phrase) => namesAnyTown(phrase, zips));
  const phrases = [...toPhrases(reading.after), ...leading]
    .filter((phrase) => withoutFillers(phrase).length > 0 || recognise(phrase))
    .map((phrase) => ({ phrase, names: recognise(phrase) ?? recognise(withoutFillers(phrase)) }));

  const townAt = phrases.findIndex(({ names }) => names?.town);
  const namesState = phrases.some(({ names }) => names?.state);
  // A note or a district may stand before the town, or anywhere once the state is named too.
  const excused = (index: number) => townAt >= 0 && (namesState || index < townAt);
  const [first] = phrases;
  const adjoining = first && first.phrase[0] === reading.after[0] ? first : undefined;
  return {
    continuesStreet:
      adjoining !== undefined &&
      !adjoining.names &&
      adjoining.phrase[0]?.gap !== 'break' &&
      !towns.some((town) => keyOf(withoutFillers(adjoining.phrase)).startsWith(town)),
    namesTown: townAt >= 0,
    pointsElsewhere: phrases.some(({ names }, index) => !names && !excused(index)),
    townFollows: adjoining?.names?.town ?? false,
  };
}
