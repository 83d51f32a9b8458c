import type { AlertStatus, Answer } from '@repair/contract/alerts';
import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Tone } from '@/components/ui/tones';

interface Look {
  icon: LucideIcon;
  tone: Tone;
}

export const statusLooks: Record<AlertStatus, Look> = {
  safe: { icon: ShieldCheck, tone: 'success' },
  help_needed: { icon: Megaphone, tone: 'danger' },
};

export const answerLooks: Record<Answer, Look> = {
  on_it: { icon: Footprints, tone: 'success' },
  called_emergency: { icon: PhoneCall, tone: 'success' },
  cannot_help: { icon: CircleSlash, tone: 'primary' },
};
