import Camera from 'lucide-react-native/icons/camera';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoPicker } from '@/components/photos/photo-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { openStep } from '@/hooks/use-request-steps';
import type { Draft } from '@/lib/requests/draft';
import { editDraft } from '@/stores/draft';

import { StepScreen } from './step-screen';

export const PhotosStep = memo(function PhotosStep({ photos }: Pick<Draft, 'photos'>) {
  const { t } = useTranslation(['requests', 'common']);
  const [isPreparing, setPreparing] = useState(false);
  const hasPhotos = photos.length > 0;

  return (
    <StepScreen
      step="photos"
      title={t('photos.question')}
      footer={
        <Button
          label={hasPhotos ? t('common:actions.continue') : t('photos.skip')}
          size="lg"
          busy={isPreparing}
          onPress={() => openStep('review')}
        />
      }
    >
      <View className="grow items-center justify-center gap-4 py-2">
        <IconDisc as={Camera} size={hasPhotos ? 56 : 96} />
        <Text className="w-full max-w-[20rem] text-center">{t('photos.hint')}</Text>
      </View>
      <Card>
        <PhotoPicker
          value={photos}
          onChange={(picked) => editDraft({ photos: picked })}
          onBusyChange={setPreparing}
        />
      </Card>
    </StepScreen>
  );
});
