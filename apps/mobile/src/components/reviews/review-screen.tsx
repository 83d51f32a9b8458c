import { type OwnReview, REVIEW_EDIT_DAYS } from '@repair/contract/reviews';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useBill } from '@/api/payments';
import { useOwnReview } from '@/api/reviews';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { ReviewForm } from './review-form';
import { Stars } from './stars';

export function ReviewScreen({ id }: { id: string }) {
  const { t } = useTranslation('reviews');
  const billQuery = useBill(id);
  const reviewQuery = useOwnReview(id);
  const [bill, review] = [billQuery.data, reviewQuery.data];

  if (bill?.status === 'paid' && (review === null || review?.editable)) {
    return <ReviewForm bill={bill} review={review} />;
  }
  const unpaid = <EmptyState icon={Star} title={t('unpaid.title')} message={t('unpaid.message')} />;
  return (
    <Screen title={t('title')} backTo={`/requests/${id}`}>
      <QueryView query={billQuery}>
        {() => (
          <QueryView query={reviewQuery}>
            {(written) => (written ? <LockedReview review={written} /> : unpaid)}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function LockedReview({ review }: { review: OwnReview }) {
  const { t } = useTranslation('reviews');
  return (
    <>
      <Card>
        <Stars value={review.stars} size={24} />
        {review.text ? <Text>{review.text}</Text> : null}
      </Card>
      <Text variant="small">{t('locked', { days: REVIEW_EDIT_DAYS })}</Text>
    </>
  );
}
