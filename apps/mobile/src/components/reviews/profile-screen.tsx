import type { PublicReview, TechnicianProfile } from '@repair/contract/reviews';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTechnicianProfile } from '@/api/reviews';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { RowText } from '@/components/ui/row-text';
import { Heading, Text } from '@/components/ui/text';
import { formatMonth, formatNumber } from '@/lib/format';

import { Stars } from './stars';

export function ProfileScreen({ id }: { id: string }) {
  const { t } = useTranslation('reviews');
  const query = useTechnicianProfile(id);
  return (
    <Screen title={t('profile.title')} scroll={false}>
      <QueryView<TechnicianProfile> query={query}>
        {(profile) => (
          <PagedList
            query={query}
            items={profile.items}
            header={<Summary profile={profile} />}
            renderItem={(review) => <ReviewCard review={review} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Summary({ profile }: { profile: TechnicianProfile }) {
  const { t } = useTranslation('reviews');
  const { name, businessName, rating, ratingCount: count } = profile;
  return (
    <Card className="mb-4 items-center gap-1">
      <Avatar name={name} size={72} tone="info" />
      <Heading size="lg" className="max-w-full pt-2 text-center">
        {name || t('unnamed_technician')}
      </Heading>
      <Text className="max-w-full text-center">{businessName}</Text>
      {rating ? (
        <View className="flex-row items-center gap-2 pt-2">
          <Text testID="average" tone="heading" className="text-3xl font-bold">
            {formatNumber(rating)}
          </Text>
          <Stars value={Math.round(rating)} size={22} />
        </View>
      ) : null}
      <Text variant="small" className="text-center">
        {rating ? t('profile.count', { count }) : t('profile.none')}
      </Text>
    </Card>
  );
}

function ReviewCard({ review: { firstName, month, stars, text } }: { review: PublicReview }) {
  const { t } = useTranslation('reviews');
  return (
    <Card testID="review">
      <View className="flex-row items-center gap-3">
        <Avatar name={firstName} />
        <RowText label={firstName || t('profile.unnamed')} hint={formatMonth(month)} />
        <Stars value={stars} />
      </View>
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}
