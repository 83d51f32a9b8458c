import { MAX_PHOTOS, type RepairRequest } from '@repair/contract/requests';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useUnsent } from '@/hooks/use-unsent';
import { queueRequestPhotos, unsentPhotos } from '@/services/request-photos';
import { discardUnsent, retryUnsent } from '@/services/unsent';

import { AddPhotoButtons } from './add-photo-buttons';
import { GRID_CELL, Thumbnail, ThumbnailGrid } from './thumbnail';
import { UploadOverlay } from './upload-overlay';
import { usePhotoAdder } from './use-photo-adder';

interface RequestPhotosProps {
  request: Pick<RepairRequest, 'id' | 'photos'>;
  /** For the requester. Without it, and with no photos, nothing is drawn. */
  canAdd?: boolean;
}

/** A request's photos, with those that are still on their way. */
export function RequestPhotos({ request: { id, photos }, canAdd }: RequestPhotosProps) {
  const { t } = useTranslation(['photos', 'common']);
  const queued = useUnsent(unsentPhotos)
    .filter((work) => work.payload.requestId === id && !photos.some((sent) => sent.id === work.id))
    .map((work, index) => ({ ...work, name: t('name', { number: photos.length + index + 1 }) }));
  const count = photos.length + queued.length;
  const adder = usePhotoAdder({ count, onAdd: (photo) => queueRequestPhotos(id, [photo]) });
  if (count === 0 && !canAdd) return null;

  const onTheirWay = queued.filter((work) => !work.refusal);
  const activity = onTheirWay.some((work) => work.state === 'sending') ? 'sending' : 'waiting';
  const counter = <Text variant="small">{t('count', { used: count, limit: MAX_PHOTOS })}</Text>;

  return (
    <Section title={t('title')} action={canAdd && count > 0 ? counter : null}>
      <Card>
        {count === 0 ? (
          <Text variant="small">{t('empty')}</Text>
        ) : (
          <ThumbnailGrid>
            {photos.map((photo, index) => (
              <Thumbnail
                key={photo.id}
                name={t('name', { number: index + 1 })}
                url={photo.url}
                className={GRID_CELL}
              />
            ))}
            {queued.map((work) => (
              <Thumbnail
                key={work.id}
                name={work.name}
                file={work.file}
                onRemove={work.state === 'sending' ? undefined : () => discardUnsent(work.id)}
                className={GRID_CELL}
              >
                <UploadOverlay name={work.name} state={work.state} progress={work.progress} />
              </Thumbnail>
            ))}
          </ThumbnailGrid>
        )}
        {onTheirWay.length > 0 ? (
          <Text variant="small" tone="warning">
            {t(`upload.${activity}`, { count: onTheirWay.length })}
          </Text>
        ) : null}
        {queued.map(({ id: workId, name, refusal }) =>
          refusal ? (
            <Banner
              key={workId}
              urgent
              tone="danger"
              title={t('upload.failed', { name })}
              message={refusal.message}
              action={
                <Button
                  variant="outline"
                  label={t('common:actions.retry')}
                  onPress={() => retryUnsent(workId)}
                />
              }
            />
          ) : null,
        )}
        {canAdd ? <AddPhotoButtons adder={adder} /> : null}
      </Card>
    </Section>
  );
}
