import { MAX_AUTOMATIC_OFFERS } from '@repair/contract/offers';
import { isWaiting } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';
import { useTranslation } from 'react-i18next';

/** What is happening to a request now, and what that means for the person waiting. */
export function useStatusWords(request: RepairRequest) {
  const { t } = useTranslation('tracking');
  const { status, events, technician, offersMade, offeredBySupport } = request;
  const isAskedBySupport = status === 'dispatched' && offeredBySupport;
  const isReplacing = isWaiting(status) && events.some((event) => event.status === 'accepted');
  return {
    headline: t(`headline.${isAskedBySupport ? 'by_support' : status}`, {
      name: technician?.name,
      number: offersMade,
      most: MAX_AUTOMATIC_OFFERS,
    }),
    detail: t(`detail.${isReplacing ? 'replacing' : status}`),
  };
}
