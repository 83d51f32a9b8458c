import { useHousehold } from '@/api/household';
import type { SavedHome } from '@/lib/requests/place';

/** What a request needs of the household profile. It comes from the saved copy when offline. */
export function useSavedHome(): SavedHome | null {
  const household = useHousehold().data;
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
