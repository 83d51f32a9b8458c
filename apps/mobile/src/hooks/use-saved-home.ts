import type { Household } from '@repair/contract/household';
import { useQuery } from '@tanstack/react-query';

import { householdQuery } from '@/api/household';
import type { SavedHome } from '@/lib/requests/place';

function toSavedHome(household: Household | null): SavedHome | null {
  if (!household) return null;
  const { address, lat, lng, precision, shutoffs, accessNote } = household;
  const isPlaced = lat !== null && lng !== null;
  return {
    address,
    pin: isPlaced ? { lat, lng, precision: precision ?? 'address' } : null,
    shutoffs,
    hasAccessNote: accessNote !== '',
  };
}

/** What a request needs of the household profile. It comes from the saved copy when offline. */
export const useSavedHome = () => useQuery({ ...householdQuery, select: toSavedHome }).data ?? null;
