import { z } from 'zod';

export const CATEGORIES = [
  'water_damage',
  'fire',
  'smoke',
  'mold',
  'storm_damage',
  'flooding',
  'roof_leak',
  'burst_pipe',
  'sewage_backup',
  'gas_leak_follow_up',
  'electrical',
  'hvac_failure',
  'broken_window_door',
  'tree_fall',
  'lockout',
  'other',
] as const;

export const category = z.enum(CATEGORIES);
export type Category = z.infer<typeof category>;
