import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import type { PickedImage } from '@/lib/photos/picked-image';

import { FullScreen } from './full-screen';

/** No images means that the person closed the camera. */
export type Shot = PickedImage[] | 'camera_refused' | 'camera_failed';

export interface CameraControls {
  takePhoto: () => Promise<Shot>;
  /** Draw it anywhere. */
  viewfinder: ReactNode;
}

function Viewfinder({ onDone }: { onDone: (shot: Shot) => void }) {
  const { t } = useTranslation('photos');
  const camera = useRef<CameraView>(null);
  const [canShoot, setCanShoot] = useState(false);
  const fail = () => onDone('camera_failed');

  function shoot() {
    setCanShoot(false);
    camera.current?.takePictureAsync().then((picture) => onDone([picture]), fail);
  }

  return (
    <FullScreen title={t('add.camera')} onClose={() => onDone([])}>
      <CameraView
        ref={camera}
        flash="auto"
        onCameraReady={() => setCanShoot(true)}
        onMountError={fail}
        style={{ flex: 1 }}
      />
      <Tappable
        label={t('camera.shutter')}
        disabled={!canShoot}
        onPress={shoot}
        className="my-5 h-20 w-20 self-center rounded-full border-4 border-control p-1"
      >
        <View className="flex-1 rounded-full bg-heading" />
      </Tappable>
    </FullScreen>
  );
}

export function useCamera(): CameraControls {
  const [viewfinder, setViewfinder] = useState<ReactNode>(null);

  async function takePhoto(): Promise<Shot> {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'camera_refused';
    const shot = await new Promise<Shot>((done) => setViewfinder(<Viewfinder onDone={done} />));
    setViewfinder(null);
    return shot;
  }

  return { takePhoto, viewfinder };
}
