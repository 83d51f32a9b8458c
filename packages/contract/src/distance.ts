const KM_PER_MILE = 1.609344;
const COUNTRIES_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** A distance as people in that country say it: their unit, rounded, and never zero. */
export function localDistance(km: number, country: string) {
  const unit = COUNTRIES_WITH_MILES.includes(country) ? 'mile' : 'kilometer';
  const length = Math.max(unit === 'mile' ? km / KM_PER_MILE : km, 0.1);
  return { unit, length: Number(length.toFixed(length < 10 ? 1 : 0)) } as const;
}
