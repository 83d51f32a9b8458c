import { MAX_PHOTOS } from '@repair/contract/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/lib/ids';
import { keepPhoto } from '@/lib/photos/keep-photo';
import { chooseImages } from '@/lib/photos/library';
import type { PickedImage } from '@/lib/photos/picked-image';
import type { DraftPhoto } from '@/services/request-photos';

import { type Shot, useCamera } from './use-camera';

type Problem = Extract<Shot, string> | 'limit' | 'unreadable';

export type PhotoAdder = ReturnType<typeof usePhotoAdder>;

interface Options {
  /** How many photos there are already. */
  count: number;
  onAdd: (photo: DraftPhoto) => void;
  onBusyChange?: (busy: boolean) => void;
}

/** Takes or chooses photos, shrinks them, and stops at the limit. */
export function usePhotoAdder({ count, onAdd, onBusyChange }: Options) {
  const { t } = useTranslation('photos');
  const { takePhoto, viewfinder } = useCamera();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const room = MAX_PHOTOS - count;

  async function prepare(images: PickedImage[]) {
    let left = room;
    for (const image of images) {
      if (left === 0) return setProblem('limit');
      const file = await keepPhoto(image).catch(() => setProblem('unreadable'));
      if (!file) continue;
      onAdd({ id: newId(), file });
      left -= 1;
    }
  }

  const addFrom = (source: () => Promise<Shot>) => async () => {
    if (room <= 0) return setProblem('limit');
    setProblem(undefined);
    const images = await source().catch(() => 'unreadable' as const);
    if (typeof images === 'string') return setProblem(images);
    setBusy(true);
    onBusyChange?.(true);
    await prepare(images);
    setBusy(false);
    onBusyChange?.(false);
  };

  const isSolved = problem === 'limit' && room > 0;
  return {
    fromCamera: addFrom(takePhoto),
    fromLibrary: addFrom(() => chooseImages(room)),
    busy,
    problem: problem && !isSolved ? t(`problems.${problem}`, { limit: MAX_PHOTOS }) : undefined,
    viewfinder,
  };
}
