import { isDirection, isNumber, isSuffix, keyOf, type Word } from './words';

interface StreetName {
  /** Equal only for the same street. */
  key: string;
  /** The name without its direction and suffix: what streets are looked up by. */
  stem: string;
  direction: string;
  suffix: string;
}

export function readStreetName(words: Word[]): StreetName {
  const name = [...words];
  const directions: Word[] = [];
  while (name.length > 1 && isDirection(name.at(-1))) directions.unshift(...name.splice(-1));
  const suffix = name.length > 1 && isSuffix(name.at(-1)) ? name.splice(-1) : [];
  while (name.length > 1 && isDirection(name[0])) directions.push(...name.splice(0, 1));
  // "E St" and "East St" can be two streets of one town.
  const letter = name.length === 1 && name[0]?.kind === 'letter' ? `:${name[0].text}` : '';
  return {
    key: keyOf(words) + letter,
    stem: keyOf(name),
    direction: keyOf(directions),
    suffix: keyOf(suffix),
  };
}

/** Whether the typed words are this street with a part left out, and nothing that contradicts it. */
export function isShortFor(words: Word[], street: StreetName): boolean {
  if (words.every(isNumber)) return false;
  const typed = readStreetName(words);
  const suffixFits =
    !typed.suffix ||
    typed.suffix === street.suffix ||
    (typed.suffix === 'street' && !street.suffix);
  const directionFits = !typed.direction || typed.direction === street.direction;
  return (
    keyOf(words) === street.stem || (typed.stem === street.stem && suffixFits && directionFits)
  );
}

/** The last word may be a suffix or part of the name, as in "Avon Hill" for "Avon Hill St". */
export const stemsOf = (words: Word[]) => [readStreetName(words).stem, keyOf(words)];
