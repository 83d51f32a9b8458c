const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const COUNTRIES_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** A distance as people in that country say it: their unit, rounded, and never zero. */
export function localDistance(km: number, country: string) {
  const unit = COUNTRIES_WITH_MILES.includes(country) ? 'mile' : 'kilometer';
  const length = Math.max(unit === 'mile' ? km / KM_PER_MILE : km, 0.1);
  return { unit, length: Number(length.toFixed(length < 10 ? 1 : 0)) } as const;
}

/** A position's margin of error in that country's unit, rounded up so that it never flatters. */
export const localMargin = (metres: number, country: string) =>
  COUNTRIES_WITH_MILES.includes(country)
    ? ({ unit: 'feet', length: Math.ceil(metres / METRES_PER_FOOT) } as const)
    : ({ unit: 'metres', length: Math.ceil(metres) } as const);
