import { HOME, north } from '@repair/server/testing/world';

import { placeOptions } from './place';

const home = { address: '12 Maple St', pin: { ...HOME, precision: 'address' } };
const fixAt = (km, accuracyM = 10) => ({ fix: { ...north(km), accuracyM, ageMs: 0 } });
const noFix = { fix: null, reason: 'no_signal' };

test.each([
  ['still locating', null, home, { suggested: null, kinds: ['home', 'typed'] }],
  ['near the home', fixAt(0.199), home, { suggested: 'home', kinds: ['home', 'typed'] }],
  ['away from the home', fixAt(0.201), home, { suggested: null, kinds: ['home', 'here', 'typed'] }],
  ['perhaps at the home', fixAt(1, 2000), home, { suggested: 'home', kinds: ['home', 'typed'] }],
  [
    'surely away, but not exactly where',
    fixAt(9, 2000),
    home,
    { suggested: null, kinds: ['home', 'typed'] },
  ],
  ['a home and no position', noFix, home, { suggested: 'home', kinds: ['home', 'typed'] }],
  [
    'a home that was never found',
    fixAt(0),
    { ...home, pin: null },
    { suggested: 'here', kinds: ['here', 'typed'] },
  ],
  [
    'a position just good enough',
    fixAt(0, 100),
    null,
    { suggested: 'here', kinds: ['here', 'typed'] },
  ],
  [
    'a position of unknown accuracy',
    fixAt(0, null),
    null,
    { suggested: 'typed', kinds: ['typed'] },
  ],
  ['nothing to go on', noFix, null, { suggested: 'typed', kinds: ['typed'] }],
])('the places offered: %s', (_, located, savedHome, options) => {
  expect(placeOptions(located, savedHome)).toMatchObject(options);
});
