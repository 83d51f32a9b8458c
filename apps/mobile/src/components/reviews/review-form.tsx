import type { Bill } from '@repair/contract/payments';
import {
  MAX_REVIEW_LENGTH,
  type OwnReview,
  REVIEW_EDIT_DAYS,
  reviewFields,
} from '@repair/contract/reviews';
import { useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveReview } from '@/api/reviews';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { LeaveGuard } from '@/components/common/leave-guard';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { Heading, Text } from '@/components/ui/text';
import { useZodForm } from '@/hooks/use-zod-form';
import { formatMoney, formatWhen } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { StarPicker } from './stars';

export function ReviewForm({ bill, review }: { bill: Bill; review: OwnReview | null }) {
  const { t } = useTranslation(['reviews', 'payments']);
  const { requestId, amount } = bill;
  const name = bill.businessName || t('unnamed_technician');
  const { mutateAsync: save, isSuccess: isSaved } = useSaveReview(requestId);
  const form = useZodForm(reviewFields, { stars: review?.stars ?? 0, text: review?.text ?? '' });
  const { control } = form;
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const { isDirty } = useFormState({ control });

  // In an effect, so that the guard has let go before the screen is left.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ title: t('saved') });
    goBack(`/requests/${requestId}`);
  }, [isSaved, requestId, t]);

  return (
    <Screen
      title={t('title')}
      backTo={`/requests/${requestId}`}
      footer={
        <>
          <ErrorBanner message={form.failure} />
          <Button
            size="lg"
            label={t(review ? 'save' : 'post')}
            busy={form.busy}
            onPress={form.submit(save)}
          />
        </>
      }
    >
      {amount && !review && bill.payment?.status === 'paid' ? (
        <Banner
          urgent
          tone="success"
          title={t('paid', { amount: formatMoney(amount.totalMinor, amount.currency) })}
          message={t('receipt_hint')}
        />
      ) : null}
      <Card className="items-center">
        <Avatar name={bill.businessName ?? ''} size={56} tone="info" />
        <Heading className="max-w-full text-center">{t('ask', { name })}</Heading>
        <StarPicker value={stars.value} onChange={stars.onChange} />
        <FieldError message={fieldState.error && t('choose_stars')} />
      </Card>
      <FormTextField
        multiline
        optional
        control={control}
        name="text"
        label={t('text')}
        limit={MAX_REVIEW_LENGTH}
      />
      <Text variant="small">{t('who_sees')}</Text>
      <Text variant="small">
        {review
          ? t('editable_until', { when: formatWhen(review.editableUntil) })
          : t('editable_for', { days: REVIEW_EDIT_DAYS })}
      </Text>
      <LeaveGuard unsaved={isDirty && !isSaved} />
    </Screen>
  );
}
