import { type AlertPlace, type AlertStatus, coordinatesOf, mapLink } from '@repair/contract/alerts';

import { formatDuration } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export interface AlertContent {
  status: AlertStatus;
  note: string;
  place: AlertPlace | null;
}

export const placeLabel = (place: AlertPlace | null) =>
  i18n.t(`alerts:place.${place?.source ?? 'unknown'}`, {
    age: formatDuration(place?.ageSeconds ?? 0),
  });

/** An alert as a text from the sender's own phone. */
export const ownText = ({ status, note, place }: AlertContent) =>
  [
    i18n.t(`alerts:own_text.${status}`),
    placeLabel(place),
    place?.address,
    place && coordinatesOf(place),
    place?.homeAddress && i18n.t('alerts:place.home_is', { address: place.homeAddress }),
    note.trim(),
    status === 'help_needed' && i18n.t('alerts:not_called'),
    place && mapLink(place),
  ]
    .filter(Boolean)
    .join('\n');
