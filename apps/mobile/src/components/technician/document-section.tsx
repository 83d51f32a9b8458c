import { MAX_UPLOAD_BYTES } from '@repair/contract/fields';
import type { TechnicianDocument } from '@repair/contract/technicians';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorMessage } from '@/api/api-error';
import { useAddDocument } from '@/api/technician';
import { ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { pickDocument } from '@/lib/pick-document';
import { showToast } from '@/lib/toast';

import { DocumentRow } from './document-row';

const megabytes = MAX_UPLOAD_BYTES / 1024 / 1024;

export function DocumentSection({ documents }: { documents: TechnicianDocument[] }) {
  const { t } = useTranslation('technician');
  const upload = useAddDocument();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<string>();

  async function add() {
    const file = await pickDocument();
    if (!file) return;
    if (file.size > MAX_UPLOAD_BYTES) return setFailure(t('documents.too_big', { megabytes }));
    setFailure(undefined);
    setProgress(0);
    await upload.mutateAsync({ file, onProgress: setProgress });
    showToast({ title: t('documents.uploaded') });
  }

  return (
    <Section title={t('documents.title')} hint={t('documents.hint', { megabytes })}>
      {documents.length > 0 ? (
        <RowGroup>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      ) : null}
      {upload.isPending ? <ProgressBar label={t('documents.uploading')} value={progress} /> : null}
      <ErrorBanner message={failure} />
      <Button
        label={t('documents.add')}
        icon={Upload}
        variant={documents.length > 0 ? 'outline' : 'solid'}
        busy={upload.isPending}
        onPress={() => void add().catch((error: unknown) => setFailure(errorMessage(error)))}
      />
    </Section>
  );
}
