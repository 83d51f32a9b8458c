import { type Role, ROLES } from '@repair/contract/route';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

import type { translations } from '@/translations';

export interface Destination {
  /** Its file in app/(app)/(tabs), and its label's key. */
  name: keyof typeof translations.en.common.navigation;
  icon: LucideIcon;
  roles: readonly Role[];
}

/** In menu order. A role lands on its first, and has its first five in the tab bar. */
const DESTINATIONS: Destination[] = [
  { name: 'work', icon: Wrench, roles: ['technician'] },
  { name: 'console', icon: Headset, roles: ['support'] },
  { name: 'community', icon: Building, roles: ['manager'] },
  { name: 'index', icon: House, roles: ROLES },
  { name: 'household', icon: QrCode, roles: ROLES },
  { name: 'network', icon: Users, roles: ROLES },
  { name: 'chats', icon: MessageCircle, roles: ROLES },
  { name: 'settings', icon: Settings, roles: ROLES },
  { name: 'history', icon: ReceiptText, roles: ROLES },
];

export const TAB_BAR_SIZE = 5;

export const destinationsOf = (role: Role) =>
  DESTINATIONS.filter(({ roles }) => roles.includes(role));

export const pathOf = (name: Destination['name']) => (name === 'index' ? '/' : `/${name}`);

export const landingPathOf = (role: Role) => pathOf(destinationsOf(role)[0]?.name ?? 'index');
