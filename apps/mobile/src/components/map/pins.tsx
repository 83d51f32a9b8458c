import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Truck from 'lucide-react-native/icons/truck';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

export const PIN_SIZE = 36;

function Pin({ icon, ground, testID }: { icon: LucideIcon; ground: string; testID: string }) {
  return (
    <View
      testID={testID}
      className={cn('items-center justify-center rounded-full border-[3px] border-on-fill', ground)}
      style={{ width: PIN_SIZE, height: PIN_SIZE }}
    >
      <Icon as={icon} size={17} tone="on-fill" />
    </View>
  );
}

export function HomePin() {
  return <Pin icon={House} ground="bg-danger" testID="home-pin" />;
}

export function TechnicianPin({ stale }: { stale?: boolean }) {
  return stale ? (
    <Pin icon={Truck} ground="bg-control" testID="technician-pin-stale" />
  ) : (
    <Pin icon={Truck} ground="bg-info" testID="technician-pin" />
  );
}
