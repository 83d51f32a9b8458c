import { useTranslation } from 'react-i18next';

import type { Standing } from '@/components/technician/standing';
import { StatusPill } from '@/components/ui/status-pill';
import type { Tone } from '@/components/ui/tones';

const TONES: Record<Standing, Tone> = {
  needs_document: 'warning',
  pending: 'warning',
  refused: 'danger',
  approved: 'success',
  suspended: 'danger',
};

export function StandingPill({ standing }: { standing: Standing }) {
  const { t } = useTranslation('support');
  return <StatusPill testID="standing" label={t(`standing.${standing}`)} tone={TONES[standing]} />;
}
