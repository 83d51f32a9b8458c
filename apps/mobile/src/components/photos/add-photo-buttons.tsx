import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

import type { PhotoAdder } from './use-photo-adder';

/** What an adder has to say, and its camera while that is open. */
export function PhotoAdderStatus({ adder }: { adder: PhotoAdder }) {
  const { t } = useTranslation('photos');
  return (
    <>
      {adder.busy ? (
        <View role="status" className="flex-row items-center gap-2">
          <Spinner />
          <Text variant="small">{t('preparing')}</Text>
        </View>
      ) : null}
      {adder.problem ? <Banner urgent tone="warning" title={adder.problem} /> : null}
      {adder.viewfinder}
    </>
  );
}

export function AddPhotoButtons({ adder }: { adder: PhotoAdder }) {
  const { t } = useTranslation('photos');
  const look = { variant: 'outline', disabled: adder.busy, className: 'grow px-2' } as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} icon={Camera} label={t('add.camera')} onPress={adder.fromCamera} />
        <Button {...look} icon={Images} label={t('add.library')} onPress={adder.fromLibrary} />
      </View>
      <PhotoAdderStatus adder={adder} />
    </>
  );
}
