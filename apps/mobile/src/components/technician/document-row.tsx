import type { TechnicianDocument } from '@repair/contract/technicians';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/lib/format';

interface DocumentRowProps {
  document: TechnicianDocument;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DocumentRow({ document, ...row }: DocumentRowProps) {
  const { t } = useTranslation('technician');
  return (
    <ListRow
      icon={document.contentType === 'image/jpeg' ? FileImage : FileText}
      label={document.name}
      hint={t('documents.added', { date: formatDate(document.uploadedAt) })}
      {...row}
    />
  );
}
