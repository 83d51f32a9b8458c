import {
  formatAgo,
  formatDate,
  formatDistance,
  formatDuration,
  formatMargin,
  formatMoney,
} from './format';

test('distances are in miles in the United States, and never zero', () => {
  expect([0, 3, 80].map(formatDistance)).toEqual(['0.1 mi', '1.9 mi', '50 mi']);
});

test('a margin of error is in feet there, and rounded up', () => {
  expect([10, 100].map(formatMargin)).toEqual(['33 ft', '329 ft']);
});

test('money follows the minor unit of its currency', () => {
  expect(formatMoney(15_000, 'USD')).toBe('$150.00');
  expect(formatMoney(15_000, 'JPY')).toBe('¥15,000');
});

test('a calendar date is that day in every time zone', () => {
  expect(formatDate('2030-03-01')).toBe('Mar 1, 2030');
});

test('durations round to the unit that is shown', () => {
  const durations = [-2, 59.9, 700, 3590, 3900].map(formatDuration);
  expect(durations).toEqual(['0 s', '59 s', '12 min', '1 h', '1 h 5 min']);
});

test('an age is never in the future', () => {
  const ages = [-90, 45, 300, 86_400].map((seconds) => formatAgo(0, seconds * 1000));
  expect(ages).toEqual(['Just now', '45 s ago', '5 min ago', '1 day ago']);
});
