import type { RequestStatus } from '@repair/contract/request-status';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import Radar from 'lucide-react-native/icons/radar';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/status-pill';
import type { Tone } from '@/components/ui/tones';

export const statusTones: Record<RequestStatus, Tone> = {
  submitted: 'warning',
  matching: 'warning',
  dispatched: 'warning',
  unmatched: 'warning',
  accepted: 'info',
  en_route: 'info',
  on_site: 'info',
  completed: 'success',
  paid: 'success',
  cancelled: 'primary',
};

export const statusIcons: Record<RequestStatus, LucideIcon> = {
  submitted: Send,
  matching: Radar,
  dispatched: Radar,
  unmatched: Headset,
  accepted: UserCheck,
  en_route: Truck,
  on_site: Wrench,
  completed: CircleCheck,
  paid: CircleCheck,
  cancelled: Ban,
};

export function RequestStatusPill({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('requests');
  return (
    <StatusPill
      testID="request-status"
      label={t(`status.${status}`)}
      tone={statusTones[status]}
      icon={statusIcons[status]}
    />
  );
}
