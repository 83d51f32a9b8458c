import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJobEnding } from '@/api/job-ending';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useUrgentText } from '@/hooks/use-urgent-text';
import { forgetJob, type HeldJob } from '@/stores/held-job';

const TONES = {
  completed: 'success',
  cancelled: 'danger',
  removed: 'danger',
  unknown: 'primary',
} as const;

export function EndedJobCard({ job }: { job: HeldJob }) {
  const { t } = useTranslation(['technician', 'categories']);
  const ending = useJobEnding(job.id).data ?? 'unknown';
  const title = t(`ended.${ending}.title`);
  const tone = TONES[ending];
  useUrgentText(title);

  return (
    <Card role="alert" tone={tone} testID="ended-job">
      <View className="flex-row items-center gap-3">
        <IconDisc solid as={ending === 'completed' ? CircleCheck : CircleX} tone={tone} />
        <View className="flex-1">
          <Heading>{title}</Heading>
          <Text variant="small">{t(`categories:${job.category}`)}</Text>
        </View>
      </View>
      <Text>{t(`ended.${ending}.message`)}</Text>
      <Button label={t('dismiss')} variant="outline" onPress={forgetJob} />
    </Card>
  );
}
