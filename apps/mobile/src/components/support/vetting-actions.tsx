import type { TechnicianFile } from '@repair/contract/support';
import type { Credentials } from '@repair/contract/technicians';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApproveTechnician, useTurnDownTechnician } from '@/api/support';
import { ReasonSheet } from '@/components/common/reason-sheet';
import { standingOf } from '@/components/technician/standing';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/toast';

interface VettingActionsProps {
  file: TechnicianFile;
  /** What the agent has held against a document; null until one is opened. */
  reviewed: Credentials | null;
}

const ACTION = 'grow basis-[7rem] md:grow-0 md:basis-[12rem]';

export function VettingActions({ file, reviewed }: VettingActionsProps) {
  const { t } = useTranslation('support');
  const approve = useApproveTechnician(file.id);
  const isApproved = file.vetting === 'approved';
  const hasChange = file.pendingChange !== null;
  const mayApprove = !isApproved || hasChange;
  const onSuccess = () => showToast({ title: t('file.approved') });

  return (
    <>
      <FieldError message={approve.error?.message} />
      {mayApprove && !reviewed ? (
        <Text variant="small" className="md:text-right">
          {t('file.open_first')}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-end gap-3">
        {isApproved ? <TurnDownButton file={file} how="suspend" /> : null}
        {standingOf(file) === 'pending' || (isApproved && hasChange) ? (
          <TurnDownButton file={file} how="refuse" />
        ) : null}
        {mayApprove ? (
          <Button
            label={t(`file.approve.${file.vetting}`)}
            tone="success"
            disabled={!reviewed}
            busy={approve.isPending}
            onPress={() => reviewed && approve.mutate(reviewed, { onSuccess })}
            className={ACTION}
          />
        ) : null}
      </View>
    </>
  );
}

function TurnDownButton({ file, how }: { file: TechnicianFile; how: 'refuse' | 'suspend' }) {
  const { t } = useTranslation('support');
  const turnDown = useTurnDownTechnician(file.id, how);
  const [asking, setAsking] = useState(false);

  async function confirm(reason: string) {
    await turnDown.mutateAsync(reason);
    showToast({ title: t(`file.${how}.done`), tone: 'primary' });
  }

  return (
    <>
      <Button
        label={t(`file.${how}.action`)}
        tone="danger"
        variant="outline"
        onPress={() => setAsking(true)}
        className={ACTION}
      />
      {asking ? (
        <ReasonSheet
          title={t(`file.${how}.title`, { name: file.businessName })}
          message={t(`file.${how}.message`)}
          confirmLabel={t(`file.${how}.action`)}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
