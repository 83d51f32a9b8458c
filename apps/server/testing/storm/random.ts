import { createHash } from 'node:crypto';

/** A stream of choices that depends only on `name`. */
export function createRandom(name) {
  let drawn = 0;
  const next = () =>
    createHash('sha256').update(`${name} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    chance: (share) => next() < share,
    between: (low, high) => low + next() * (high - low),
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}
