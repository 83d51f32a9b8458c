import type { Category } from '@repair/contract/categories';
import type { LucideIcon } from 'lucide-react-native';
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Biohazard from 'lucide-react-native/icons/biohazard';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Toilet from 'lucide-react-native/icons/toilet';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const categoryIcons: Record<Category, LucideIcon> = {
  water_damage: Droplets,
  fire: Flame,
  smoke: AlarmSmoke,
  mold: Biohazard,
  storm_damage: CloudLightning,
  flooding: WavesArrowUp,
  roof_leak: CloudRain,
  burst_pipe: ShowerHead,
  sewage_backup: Toilet,
  gas_leak_follow_up: Gauge,
  electrical: Zap,
  hvac_failure: ThermometerSnowflake,
  broken_window_door: DoorOpen,
  tree_fall: TreeDeciduous,
  lockout: KeyRound,
  other: Wrench,
};
