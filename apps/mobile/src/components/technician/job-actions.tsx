import type { RepairRequest } from '@repair/contract/requests';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/api/threads';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { openDirections } from '@/lib/directions';

export function JobActions({ job }: { job: RepairRequest }) {
  const { t } = useTranslation('technician');
  const [mapsOpened, setMapsOpened] = useState(true);
  const place = job.address || `${job.lat.toFixed(5)}, ${job.lng.toFixed(5)}`;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('job.navigate')}
          icon={Navigation}
          size="lg"
          className="grow basis-[8rem]"
          onPress={() => void openDirections(job).then(setMapsOpened)}
        />
        <Button
          label={t('job.chat')}
          icon={MessageCircle}
          count={useUnreadCount(job.threadId)}
          size="lg"
          variant="outline"
          className="grow basis-[8rem]"
          onPress={() => router.push(`/threads/${job.threadId}`)}
        />
      </View>
      <FieldError message={mapsOpened ? undefined : t('job.no_maps', { place })} />
    </>
  );
}
