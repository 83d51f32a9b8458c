import type { RepairRequest } from '@repair/contract/requests';
import { Platform } from 'react-native';

import { openOutside } from '@/lib/open-outside';

type Place = Pick<RepairRequest, 'lat' | 'lng' | 'address' | 'precision'>;

/** Starts driving directions in the phone's maps app, and says whether it opened. */
export function openDirections({ lat, lng, address, precision }: Place) {
  // A postcode's centre is nobody's door; the maps app may know the typed address.
  const byAddress = precision === 'postcode' && address !== '';
  const destination = encodeURIComponent(byAddress ? address : `${lat},${lng}`);
  return openOutside(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`,
  );
}
