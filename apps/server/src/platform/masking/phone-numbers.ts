import { isPossiblePhoneNumber, isValidPhoneNumber } from 'libphonenumber-js';

import { type DigitGroup, findDigitGroups } from './digit-groups';
import { contextOf } from './number-context';
import { withoutQuantities } from './quantities';
import { type Span, spanOf } from './span';

const INTERNATIONAL = /(?<!\d ?)\(?\+ ?(?!\d{1,6}\.\d\d(?![\d.]))[1-9](?:[-. ()/]{0,3}\d){6,14}/g;
const VANITY =
  /(?<![\w-])(?:(?:1[-. ])?8(?:00|33|44|55|66|77|88)[-.](?:[A-Z]-?){6,9}[A-Z]|(?:1[-. ])?\(?[2-9]\d\d(?:\) ?|[-.])[2-9]\d\d[-.][A-Z]{4})(?![\w-])/g;
const NORTH_AMERICAN = /^1?[2-9]\d\d[2-9]\d{6}$/;
const LOCAL = /^[2-9]\d{6}$/;
const WITH_TRUNK_PREFIX = /^0[1-9]\d{7,10}$|^0(?:0|11)[1-9]\d{7,12}$/;

const CLOSE_GAP = /^(?:[^\p{L}\d,;&=$%"'×]{0,6}| ?[([]?(?:dash|dot|hyphen|space)[)\]]? ?)$/iu;
const LOOSE_GAP = /^[^\p{L}\d]{0,4}(?:x|and|then|and then|followed by|then the rest is)? ?$/iu;

/** Groups of digits that may be one number. */
interface Candidate extends Span {
  groups: DigitGroup[];
  digits: string;
}

function candidateOf(groups: DigitGroup[]): Candidate {
  const digits = groups.map((group) => group.digits).join('');
  return { groups, digits, start: groups[0]?.start ?? 0, end: groups.at(-1)?.end ?? 0 };
}

function runsOf(text: string, groups: DigitGroup[], gaps: RegExp[]): DigitGroup[][] {
  const runs: DigitGroup[][] = [];
  for (const group of groups) {
    const run = runs.at(-1);
    const gap = text.slice(run?.at(-1)?.end, group.start);
    if (run && gaps.some((pattern) => pattern.test(gap))) run.push(group);
    else runs.push([group]);
  }
  return runs;
}

/** Every stretch of a run whose groups have these lengths. */
const shaped = (run: DigitGroup[], lengths: number[]) =>
  run.flatMap((_, first) =>
    lengths.every((length, index) => run[first + index]?.digits.length === length)
      ? [candidateOf(run.slice(first, first + lengths.length))]
      : [],
  );

/** "800-1200" and "250 400 1500" are amounts. */
const isRound = ({ groups }: Candidate) =>
  groups.length > 1 && groups.every(({ digits }) => /^[1-9]\d*(?:0|25|75)$/.test(digits));

const isDictated = ({ groups }: Candidate) =>
  groups.some((group) => group.spelled) || groups.every((group) => group.digits.length === 1);

/** Written as 617-555-0142 with an area code that exists, it is a phone number whatever its label. */
function isUnmistakable(text: string, number: Candidate): boolean {
  const written = text.slice(number.start, number.end);
  const partOfCode = /[\dA-Z]-$/.test(text.slice(Math.max(0, number.start - 2), number.start));
  return (
    /^\d{3}(?:\) ?|[-. ])\d{3}[-. ]\d{4}$/.test(written) &&
    !partOfCode &&
    isValidPhoneNumber(number.digits, 'US')
  );
}

function isWholeNumber(text: string, number: Candidate): boolean {
  const { digits, groups } = number;
  if (digits.length < 7) return false;
  const context = contextOf(text, number);
  if (context === 'other') return false;
  if (isDictated(number)) return true;
  if (digits.length > 15) return false;
  if (context === 'phone') return true;
  if (isRound(number)) return false;
  if (LOCAL.test(digits)) return groups.length === 1 || groups[0]?.digits.length === 3;
  if (NORTH_AMERICAN.test(digits) || WITH_TRUNK_PREFIX.test(digits)) return true;
  if (groups.map((group) => group.digits.length).join() === '3,3,4') return true;
  const isList =
    groups.length > 2 && new Set(groups.map((group) => group.digits.length)).size === 1;
  return digits.length > 10 && !isList && isPossiblePhoneNumber(`+${digits}`);
}

/** A number with other digits beside it, or with words between its groups, must look the part. */
function isNumberAmongOthers(text: string, number: Candidate): boolean {
  const { digits } = number;
  if (!NORTH_AMERICAN.test(digits) && !LOCAL.test(digits)) return false;
  const context = contextOf(text, number);
  if (context === 'other') return isUnmistakable(text, number);
  return context === 'phone' || !isRound(number) || isUnmistakable(text, number);
}

const standsAlone = (text: string, { start, end }: Span) =>
  !/\d[-./]$/.test(text.slice(Math.max(0, start - 2), start)) &&
  !/^-\d/.test(text.slice(end, end + 2));

function withOpeningBracket(text: string, { start, end }: Span): Span {
  const opens = text[start - 1] === '(' && text.slice(start, end).includes(')');
  return { start: opens ? start - 1 : start, end };
}

export function findPhoneNumbers(original: string): Span[] {
  const text = withoutQuantities(original);
  const groups = findDigitGroups(text);
  const closeRuns = runsOf(text, groups, [CLOSE_GAP]);
  const looseRuns = runsOf(text, groups, [CLOSE_GAP, LOOSE_GAP]);

  const whole = closeRuns.map(candidateOf).filter((number) => isWholeNumber(text, number));
  const amongOthers = [
    ...looseRuns.map(candidateOf).filter((run) => isDictated(run) || run.groups.length === 3),
    ...looseRuns.flatMap((run) => shaped(run, [3, 3, 4])),
    ...closeRuns
      .flatMap((run) => [[3, 4], [3, 7], [7], [10], [11]].flatMap((shape) => shaped(run, shape)))
      .filter((number) => standsAlone(text, number)),
  ].filter((number) => isNumberAmongOthers(text, number));

  return [
    ...[...whole, ...amongOthers].map((number) => withOpeningBracket(text, number)),
    ...[...original.matchAll(INTERNATIONAL), ...original.matchAll(VANITY)].map(spanOf),
  ];
}
