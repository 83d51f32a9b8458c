import type { TechnicianFile } from '@repair/contract/support';
import { credentials } from '@repair/contract/technicians';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTechnicianFile } from '@/api/support';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { BusinessCard } from '@/components/technician/business-card';
import { standingOf } from '@/components/technician/standing';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { StatusPill } from '@/components/ui/status-pill';
import { Heading } from '@/components/ui/text';

import { Columns } from './columns';
import { FileDocuments } from './file-documents';
import { StandingPill } from './standing-pill';
import { VettingActions } from './vetting-actions';

export function TechnicianFileScreen({ userId }: { userId: string }) {
  const { t } = useTranslation('support');
  const query = useTechnicianFile(userId);
  const underReview = query.data && credentials.parse(query.data.pendingChange ?? query.data);
  // If the credentials change on screen, the documents must be held against them again.
  const version = JSON.stringify(underReview);
  const [openedAt, setOpenedAt] = useState<Record<string, string>>({});
  const opened = Object.keys(openedAt).filter((id) => openedAt[id] === version);

  return (
    <Screen
      title={t('file.title')}
      backTo="/console"
      width="wide"
      footer={
        query.data && underReview ? (
          <VettingActions file={query.data} reviewed={opened.length > 0 ? underReview : null} />
        ) : null
      }
    >
      <QueryView query={query}>
        {(file) => (
          <Columns
            first={
              <>
                <Identity file={file} />
                <BusinessCard technician={file} />
              </>
            }
            second={
              <FileDocuments
                documents={file.documents}
                opened={opened}
                onOpened={(id) => setOpenedAt({ ...openedAt, [id]: version })}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Identity({ file }: { file: TechnicianFile }) {
  const { t } = useTranslation('support');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={file.name} size={48} />
        <View className="flex-1 gap-1">
          <Heading>{file.name}</Heading>
          <View className="flex-row flex-wrap gap-2">
            <StandingPill standing={standingOf(file)} />
            {file.available ? <StatusPill tone="info" label={t('file.on_duty')} /> : null}
            {file.insuranceExpired ? (
              <StatusPill tone="danger" label={t('file.insurance_expired')} />
            ) : null}
          </View>
        </View>
      </View>
      {file.vettingNote ? (
        <LabelledValue label={t('file.last_reason')} value={file.vettingNote} />
      ) : null}
    </Card>
  );
}
