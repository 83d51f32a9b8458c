export interface Clock {
  now(): Date;
}

export interface MovableClock extends Clock {
  advance(seconds: number): void;
}

export const systemClock: Clock = { now: () => new Date() };

export function createMovableClock(base: Clock = systemClock): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(base.now().getTime() + offsetMs),
    advance(seconds) {
      offsetMs += Math.round(seconds * 1000);
    },
  };
}

export const addSeconds = (time: Date, seconds: number) =>
  new Date(time.getTime() + seconds * 1000);

export const secondsBetween = (earlier: Date, later: Date) =>
  (later.getTime() - earlier.getTime()) / 1000;

/** The date in UTC, as YYYY-MM-DD. */
export const calendarDateOf = (time: Date) => time.toISOString().slice(0, 10);

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
