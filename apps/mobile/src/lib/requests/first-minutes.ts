import type { Category } from '@repair/contract/categories';

/** The advice is to get out and call, before anything else. */
export const LEAVE_FIRST: readonly Category[] = ['fire', 'smoke', 'gas_leak_follow_up'];

/** The advice includes cutting the power, which is only safe when dry. */
export const POWER_SHUTOFF: readonly Category[] = [
  'water_damage',
  'storm_damage',
  'flooding',
  'roof_leak',
  'burst_pipe',
  'sewage_backup',
  'electrical',
  'hvac_failure',
  'other',
];

/** Elsewhere a shutoff note is no use, or would draw someone back inside. */
export const ANY_SHUTOFF: readonly Category[] = [...POWER_SHUTOFF, 'mold'];
