import type { Bill } from '@repair/contract/payments';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';

const TONES = {
  not_due: 'info',
  unavailable: 'warning',
  due: 'info',
  open: 'warning',
  pending: 'warning',
  failed: 'danger',
  expired: 'warning',
  paid: 'success',
  refunding: 'warning',
  refunded: 'info',
} as const;

export function standingOf({ status, payment, paymentsAvailable }: Bill): keyof typeof TONES {
  if (payment?.status === 'paid' && payment.refundAskedAt) return 'refunding';
  if (status !== 'paid' && !paymentsAvailable) return 'unavailable';
  return payment?.status ?? (status === 'completed' ? 'due' : 'not_due');
}

/** Where the payment stands, in words for the one who pays or for anyone else. */
export function BillStanding({ bill, reader }: { bill: Bill; reader: 'payer' | 'other' }) {
  const { t } = useTranslation('payments');
  const standing = standingOf(bill);
  return (
    <Banner
      urgent
      testID="bill-standing"
      tone={TONES[standing]}
      title={t(`standing.${standing}.title`)}
      message={t(`standing.${standing}.${reader}`)}
    />
  );
}
