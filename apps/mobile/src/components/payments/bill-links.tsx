import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useBill } from '@/api/payments';
import { useOwnReview } from '@/api/reviews';
import { Button, type ButtonProps } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatMoney } from '@/lib/format';

type LinkProps = { requestId: string } & Pick<ButtonProps, 'variant' | 'className'>;

const openBill = (requestId: string) => router.push(`/requests/${requestId}/bill`);
export const openAmountForm = (requestId: string) => router.push(`/requests/${requestId}/amount`);

/** Nothing until there is an amount. */
export function BillRow({ requestId }: LinkProps) {
  const { t } = useTranslation('payments');
  const bill = useBill(requestId).data;
  if (!bill?.amount) return null;
  return (
    <RowGroup>
      <ListRow
        icon={ReceiptText}
        label={t(bill.status === 'paid' ? 'receipt' : 'amount')}
        hint={bill.payment?.refundedAt ? t('standing.refunded.title') : undefined}
        value={formatMoney(bill.amount.totalMinor, bill.amount.currency)}
        onPress={() => openBill(requestId)}
      />
    </RowGroup>
  );
}

export function GoPayButton({ requestId, ...look }: LinkProps) {
  const { t } = useTranslation('payments');
  return (
    <Button
      size="lg"
      icon={CreditCard}
      label={t('go_pay')}
      onPress={() => openBill(requestId)}
      {...look}
    />
  );
}

export function ReviewButton({ requestId, ...look }: LinkProps) {
  const { t } = useTranslation('reviews');
  const isWritten = Boolean(useOwnReview(requestId).data);
  return (
    <Button
      size="lg"
      icon={Star}
      label={t(isWritten ? 'yours' : 'write')}
      onPress={() => router.push(`/requests/${requestId}/review`)}
      {...look}
    />
  );
}

export function SendAmountButton({ requestId, ...look }: LinkProps) {
  const { t } = useTranslation('payments');
  const isSent = Boolean(useBill(requestId).data?.amount);
  return (
    <Button
      size="lg"
      icon={ReceiptText}
      label={t(isSent ? 'form.change' : 'form.send')}
      onPress={() => openAmountForm(requestId)}
      {...look}
    />
  );
}
