import type { Bill } from '@repair/contract/payments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/common/category-icons';
import { Card, Divider } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { RowText } from '@/components/ui/row-text';
import { Text } from '@/components/ui/text';
import { formatDate, formatMoney } from '@/lib/format';

export function Total({ value }: { value: string }) {
  const { t } = useTranslation('payments');
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="strong">{t('total')}</Text>
      <Text testID="total" tone="heading" className="text-2xl font-bold">
        {value}
      </Text>
    </View>
  );
}

/** The itemised amount, which becomes the receipt. */
export function BillCard({ bill }: { bill: Bill }) {
  const { t } = useTranslation(['payments', 'categories']);
  const { amount, payment, category } = bill;
  if (!amount) return null;
  const money = (minor: number) => formatMoney(minor, amount.currency);
  const facts = [
    ['technician', bill.businessName || t('deleted_account')],
    ['customer', bill.requesterName],
    ['paid_on', payment?.paidAt && formatDate(payment.paidAt)],
    ['refunded_on', payment?.refundedAt && formatDate(payment.refundedAt)],
  ] as const;

  return (
    <Card testID="bill">
      <View className="flex-row items-center gap-3">
        <IconDisc as={categoryIcons[category]} size={44} />
        <RowText label={t(`categories:${category}`)} hint={formatDate(bill.createdAt)} />
      </View>
      <Divider />
      {amount.lines.map(({ label, amountMinor }, index) => (
        <View accessible key={index} className="flex-row flex-wrap gap-x-4">
          <Text className="min-w-0 shrink grow basis-[7rem]">{label || t('unnamed_line')}</Text>
          <Text tone="heading" className="font-medium">
            {money(amountMinor)}
          </Text>
        </View>
      ))}
      <Divider />
      <Total value={money(amount.totalMinor)} />
      <Divider />
      {facts.map(([fact, value]) =>
        value ? <LabelledValue key={fact} inline label={t(`facts.${fact}`)} value={value} /> : null,
      )}
    </Card>
  );
}
