import type { Role } from '@repair/contract/route';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';

export const roleIcons: Record<Role, LucideIcon> = {
  requester: House,
  technician: Wrench,
  manager: Building,
  support: Headset,
};
