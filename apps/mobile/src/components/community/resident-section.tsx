import type { Unit } from '@repair/contract/community';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteResident, useRemoveResident } from '@/api/community';
import { ErrorBanner } from '@/components/common/banner';
import { InviteCode } from '@/components/common/invite-code';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card, RowGroup, Section } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDate, formatWhen } from '@/lib/format';

import { ConfirmChange } from './confirm-change';
import { replyLooks } from './looks';

interface UnitProps {
  unit: Unit;
  readOnly: boolean;
}

function Invite({ unit: { id, label, invite }, readOnly }: UnitProps) {
  const { t } = useTranslation('community');
  const makeCode = useInviteResident(id);
  return (
    <Card>
      <Text>{t(invite ? 'invite.ready' : 'invite.message')}</Text>
      {invite ? (
        <InviteCode
          key={invite.code}
          code={invite.code}
          sharedText={(code) => t('invite.shared_text', { label, code })}
          note={t('invite.expires', { date: formatDate(invite.expiresAt) })}
        />
      ) : null}
      <ErrorBanner message={makeCode.error?.message} />
      <Button
        label={t(invite ? 'invite.replace' : 'invite.make')}
        icon={Ticket}
        variant="outline"
        busy={makeCode.isPending}
        disabled={readOnly}
        onPress={() => makeCode.mutate()}
      />
    </Card>
  );
}

function Resident({ unit: { id, safety, reply }, readOnly, name }: UnitProps & { name: string }) {
  const { t } = useTranslation(['community', 'common']);
  const [removing, setRemoving] = useState(false);
  const remove = useRemoveResident(id);
  const standing = reply ?? safety?.status;
  const { icon, tone } = replyLooks[standing ?? 'no_reply'];
  return (
    <>
      <RowGroup>
        <ListRow
          label={name}
          leading={<Avatar name={name} />}
          trailing={
            <Button
              label={t('common:actions.remove')}
              accessibilityLabel={t('unit.remove_resident.confirm')}
              variant="outline"
              disabled={readOnly}
              onPress={() => setRemoving(true)}
            />
          }
        />
        <ListRow
          label={t(standing ? `reply.${standing}` : 'unit.no_status')}
          hint={
            safety
              ? t(`unit.last_said.${safety.status}`, { when: formatWhen(safety.at) })
              : undefined
          }
          leading={
            <IconDisc as={icon} tone={standing && tone} solid={standing === 'help_needed'} />
          }
        />
      </RowGroup>
      {removing ? (
        <ConfirmChange
          tone="danger"
          title={t('unit.remove_resident.title', { name })}
          message={t('unit.remove_resident.message')}
          confirmLabel={t('unit.remove_resident.confirm')}
          change={remove}
          onClose={() => setRemoving(false)}
        />
      ) : null}
    </>
  );
}

export function ResidentSection(props: UnitProps) {
  const { t } = useTranslation('community');
  const { resident } = props.unit;
  return (
    <Section title={t('unit.household')}>
      {resident ? <Resident {...props} name={resident.name} /> : <Invite {...props} />}
    </Section>
  );
}
