const { raw } = String;
const alone = (shape: string) => raw`(?<!\d|\d[-./])(?:${shape})(?!\d|[-./]\d)`;
const DAY = raw`[0-3]?\d`;
const YEAR = raw`(?:19|20)\d\d`;
const HHMM = raw`[0-2]\d[0-5]\d`;

const SHAPES = {
  time: raw`(?<![\d:])[0-2]?\d(?::[0-5]\d){1,2}(?!\d)|${alone(raw`\d{1,2} ?[ap]m\b`)}`,
  hours: alone(raw`(?<!\d )${HHMM} ?- ?${HHMM}`),
  date: alone(raw`${YEAR}[-/.]${DAY}[-/.]${DAY}|${DAY}[-/.]${DAY}[-/.](?:${YEAR}|\d\d)`),
  dateRange: alone(raw`${DAY}/${DAY}(?:/\d{2,4})?-${DAY}/${DAY}(?:/\d{2,4})?`),
  price: alone(raw`[$€£] ?\d{1,6}(?:[-/]\d{1,6})?`),
  thousands: raw`(?<!\d|\d,)\d{1,3}(?:,\d{3}){1,3}(?:\.\d\d)?(?!\d|,\d)`,
  decimal: raw`(?<!\d|\d\.)(?:\d{1,6}\.\d{1,2}|1?\d{1,2}\.\d{3,9})(?!\d|\.\d)`,
  fraction: alone(raw`\d{1,2}/\d{1,2}`),
  zipPlusFour: alone(raw`(?<!\d\) )\d{5}-\d{4}|(?<!\d )\d{5} \d{4}(?! \d)`),
  ipAddress: alone(raw`[12]?\d{1,2}(?:\.[12]?\d{1,2}){3}`),
};
const QUANTITY = new RegExp(Object.values(SHAPES).join('|'), 'gi');

/** Overwrites the numbers whose shape says what they are, keeping every position. */
export const withoutQuantities = (text: string) =>
  text.replace(QUANTITY, (quantity) => 'q'.repeat(quantity.length));
