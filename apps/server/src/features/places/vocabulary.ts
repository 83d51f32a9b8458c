import streetTypes from 'street-types';

const list = (words: string) => words.trim().split(/\s+/);
const tidy = (word: string) => word.trim().toLowerCase();
const countFromOne = (words: string) =>
  new Map(list(words).map((word, index) => [word, String(index + 1)]));

const DIRECTION_BY_INITIALS = {
  n: 'north',
  s: 'south',
  e: 'east',
  w: 'west',
  ne: 'northeast',
  nw: 'northwest',
  se: 'southeast',
  sw: 'southwest',
};

const EVERYDAY_FORMS = {
  // "St" and "Dr" each stand for two words, which must therefore compare equal.
  saint: 'street',
  doctor: 'drive',
  // The postal table gives these to the plurals too.
  pkwy: 'parkway',
  mdw: 'meadow',
  pk: 'park',
  terrance: 'terrace',
  so: 'south',
  no: 'north',
  junior: 'jr',
  msgr: 'monsignor',
  cpl: 'corporal',
  jfk: 'johnfkennedy',
  mlk: 'martinlutherking',
  mass: 'massachusetts',
  penn: 'pennsylvania',
  calif: 'california',
  conn: 'connecticut',
  comm: 'commonwealth',
};

export const DIRECTIONS = new Set(Object.values(DIRECTION_BY_INITIALS));
export const SUFFIXES = new Set(streetTypes.map(({ suffix }) => tidy(suffix)));

/** Words are compared in their long form, so that "Lake View" and "Lakeview" join up alike. */
export const LONG_FORMS = new Map([
  ...streetTypes
    .flatMap(({ suffix, standardAbbr, abbrs }) =>
      [standardAbbr, ...abbrs].map((short) => [tidy(short), tidy(suffix)] as const),
    )
    .filter(([short]) => !SUFFIXES.has(short)),
  ...Object.entries({ ...DIRECTION_BY_INITIALS, ...EVERYDAY_FORMS }),
]);

export const CARDINALS = countFromOne('one two three four five six seven eight nine ten');

const FIRST_ORDINALS = countFromOne(`first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`);
export const TENS = list('twenty thirty forty fifty sixty seventy eighty ninety');
export const ORDINALS = new Map([
  ...FIRST_ORDINALS,
  ...TENS.flatMap((ten, index): [string, string][] => [
    [ten.replace(/y$/, 'ieth'), `${index + 2}0`],
    ...[...FIRST_ORDINALS]
      .slice(0, 9)
      .map(([word, digit]): [string, string] => [ten + word, `${index + 2}${digit}`]),
  ]),
]);

/** Words that come before a flat's number. */
export const FLAT_MARKERS = list(`apartment apt appt unit flat suite ste room rm floor flr fl
  building bldg lot trailer trlr dept number no`);

/** Words that say where in a building, or only join one part to the next. */
export const FILLERS = new Set([
  ...list(`basement bsmt upstairs downstairs front back side left right lower upper top ground
    penthouse ph door in`),
  ...FLAT_MARKERS.filter((word) => word !== 'fl' && word !== 'no'),
]);
