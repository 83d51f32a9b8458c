import type { Span } from './span';

const INVISIBLE = /[\p{Cf}\p{M}]/u;
const DIGIT = /\p{Nd}/u;
const DASH = /[\p{Pd}−ー]/u;
const DINGBAT_DIGITS = ['⓿❶❷❸❹❺❻❼❽❾', '🄋➀➁➂➃➄➅➆➇➈', '🄌➊➋➌➍➎➏➐➑➒', '〇一二三四五六七八九'];
const LOOKALIKES = new Map([
  ['。', '.'],
  ...DINGBAT_DIGITS.flatMap((set) => [...set].map((sign, value) => [sign, `${value}`] as const)),
]);

/** Unicode lays out every script's digits in rows of ten, from zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

function foldCharacter(character: string): string {
  if (character < '\u0080') return character;
  if (INVISIBLE.test(character)) return '';
  if (DASH.test(character)) return '-';
  const plain = character.normalize('NFKC');
  if (DIGIT.test(character) && !/\d/.test(plain)) return String(digitValue(character));
  return LOOKALIKES.get(character) ?? plain;
}

/** The text with ASCII digits and punctuation and nothing invisible, and the way back from it. */
export function fold(original: string) {
  let text = '';
  const sources: Span[] = [];
  let offset = 0;
  for (const character of original) {
    const folded = foldCharacter(character);
    const source = { start: offset, end: offset + character.length };
    const previous = sources.at(-1);
    if (!folded && previous) previous.end = source.end;
    for (let unit = 0; unit < folded.length; unit += 1) sources.push(source);
    text += folded;
    offset = source.end;
  }
  const toOriginal = ({ start, end }: Span): Span => ({
    start: sources[start]?.start ?? offset,
    end: sources[end - 1]?.end ?? offset,
  });
  return { text, toOriginal };
}
