import { MAX_PHOTOS } from '@repair/contract/requests';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { discardPhotos, type DraftPhoto } from '@/services/request-photos';

import { AddPhotoButtons } from './add-photo-buttons';
import { GRID_CELL, Thumbnail, ThumbnailGrid } from './thumbnail';
import { usePhotoAdder } from './use-photo-adder';

interface DraftPhotosProps {
  value: DraftPhoto[];
  /** With it, each photo can be removed. */
  onChange?: (photos: DraftPhoto[]) => void;
  cellClassName?: string;
}

export function DraftPhotos({ value, onChange, cellClassName = GRID_CELL }: DraftPhotosProps) {
  const { t } = useTranslation('photos');
  if (value.length === 0) return null;

  function remove(photo: DraftPhoto) {
    onChange?.(value.filter(({ id }) => id !== photo.id));
    discardPhotos([photo]);
  }

  return (
    <ThumbnailGrid>
      {value.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          name={t('name', { number: index + 1 })}
          file={photo.file}
          onRemove={onChange && (() => remove(photo))}
          className={cellClassName}
        />
      ))}
    </ThumbnailGrid>
  );
}

interface PhotoPickerProps {
  value: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  /** True while chosen photos are being prepared and are not yet in `value`. */
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoPicker({ value, onChange, onBusyChange }: PhotoPickerProps) {
  const { t } = useTranslation('photos');
  // Photos arrive one by one, long after the tap, and others may be removed meanwhile.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value), [value]);
  const onAdd = (photo: DraftPhoto) => onChange((latest.current = [...latest.current, photo]));
  const adder = usePhotoAdder({ count: value.length, onAdd, onBusyChange });

  return (
    <View className="gap-3">
      <AddPhotoButtons adder={adder} />
      <DraftPhotos value={value} onChange={onChange} />
      <Text variant="small">{t('count', { used: value.length, limit: MAX_PHOTOS })}</Text>
    </View>
  );
}
