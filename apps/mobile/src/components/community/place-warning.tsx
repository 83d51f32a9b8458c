import type { Unit } from '@repair/contract/community';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';

/** Draws nothing for a unit with an exact pin. */
export function PlaceWarning({ place }: Pick<Unit, 'place'>) {
  const { t } = useTranslation('community');
  const precision = place?.precision ?? 'none';
  if (precision === 'address') return null;
  return (
    <Banner
      tone={place ? 'info' : 'warning'}
      title={t(`unit.place.${precision}.title`)}
      message={t(`unit.place.${precision}.message`)}
    />
  );
}
