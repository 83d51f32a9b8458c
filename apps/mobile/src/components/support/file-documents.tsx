import type { TechnicianFile } from '@repair/contract/support';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/common/banner';
import { DocumentRow } from '@/components/technician/document-row';
import { RowGroup, Section } from '@/components/ui/card';
import { StatusPill } from '@/components/ui/status-pill';
import { absoluteUrl } from '@/lib/absolute-url';
import { openOutside } from '@/lib/open-outside';

interface FileDocumentsProps {
  documents: TechnicianFile['documents'];
  opened: string[];
  onOpened: (id: string) => void;
}

export function FileDocuments({ documents, opened, onOpened }: FileDocumentsProps) {
  const { t } = useTranslation('support');
  const [failed, setFailed] = useState(false);
  if (documents.length === 0) return <Banner tone="warning" title={t('file.no_documents')} />;

  async function open({ id, url }: { id: string; url: string }) {
    const isOpen = await openOutside(absoluteUrl(url));
    setFailed(!isOpen);
    if (isOpen) onOpened(id);
  }

  const tick = <StatusPill tone="success" icon={Check} label={t('file.opened')} />;
  return (
    <Section title={t('file.documents')} hint={t('file.documents_hint')}>
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            trailing={opened.includes(document.id) ? tick : null}
            onPress={() => void open(document)}
          />
        ))}
      </RowGroup>
      <ErrorBanner message={failed ? t('file.not_opened') : undefined} />
    </Section>
  );
}
