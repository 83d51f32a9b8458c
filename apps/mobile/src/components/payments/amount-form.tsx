import { parseAmount } from '@repair/contract/money';
import { type Bill, MAX_BILL_LINES, totalOf } from '@repair/contract/payments';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendAmount } from '@/api/payments';
import { useService } from '@/api/service';
import { ErrorBanner } from '@/components/common/banner';
import { LeaveGuard } from '@/components/common/leave-guard';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useZodForm } from '@/hooks/use-zod-form';
import { formatMoney, locale } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { amountSchema, EMPTY_LINE, linesAsTyped } from './amount-schema';
import { Total } from './bill-card';

export function AmountForm({ bill }: { bill: Bill }) {
  const { t } = useTranslation(['payments', 'categories']);
  const { currency } = useService();
  const money = { currency, locale: locale() };
  const { mutateAsync: send, isSuccess: isSent } = useSendAmount(bill.requestId);
  const form = useZodForm(amountSchema(money), { lines: linesAsTyped(bill.amount?.lines, money) });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { isDirty, errors } = useFormState({ control });
  const readable = useWatch({ control, name: 'lines' }).map((line) => ({
    amountMinor: parseAmount(line.amountMinor, money).minor ?? 0,
  }));

  // In an effect, so that the guard has let go before the screen is left.
  useEffect(() => {
    if (!isSent) return;
    showToast({ title: t('form.sent') });
    goBack('/work');
  }, [isSent, t]);

  return (
    <Screen
      title={t('amount')}
      subtitle={t(`categories:${bill.category}`)}
      backTo="/work"
      footer={
        <>
          <ErrorBanner message={form.failure ?? (errors.lines?.root ?? errors.lines)?.message} />
          <Total value={formatMoney(totalOf(readable), currency)} />
          <Button size="lg" label={t('form.send')} busy={form.busy} onPress={form.submit(send)} />
        </>
      }
    >
      <Text tone="muted">{t('form.intro')}</Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormTextField
            control={control}
            name={`lines.${index}.label`}
            label={t('form.label', { number: index + 1 })}
            placeholder={t('form.label_example')}
          />
          <View className="flex-row items-start gap-2">
            <FormTextField
              control={control}
              name={`lines.${index}.amountMinor`}
              label={t('form.price', { number: index + 1, currency })}
              inputMode="decimal"
              className="flex-1"
            />
            {fields.length > 1 ? (
              <IconButton
                icon={Trash}
                label={t('form.remove', { number: index + 1 })}
                onPress={() => remove(index)}
                className="mt-[1.625rem]"
              />
            ) : null}
          </View>
        </Card>
      ))}
      {fields.length < MAX_BILL_LINES ? (
        <Button
          variant="outline"
          icon={Plus}
          label={t('form.add')}
          onPress={() => append(EMPTY_LINE)}
        />
      ) : null}
      <LeaveGuard unsaved={isDirty && !isSent} />
    </Screen>
  );
}
