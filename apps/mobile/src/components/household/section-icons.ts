import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

export const sectionIcons = {
  address: MapPin,
  occupants: Users,
  pets: PawPrint,
  shutoffs: Power,
  hazards: TriangleAlert,
  accessNote: KeyRound,
  updatedAt: CalendarCheck,
};
