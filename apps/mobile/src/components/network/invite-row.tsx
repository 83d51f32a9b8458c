import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvite } from '@/api/network';
import { InviteCode } from '@/components/common/invite-code';
import { QueryView } from '@/components/common/states';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

function OwnCode() {
  const { t } = useTranslation('network');
  return (
    <QueryView query={useInvite()}>
      {(invite) => (
        <>
          <Text>{t('invite.message')}</Text>
          <InviteCode
            code={invite.code}
            sharedText={(code) => t('invite.shared_text', { code })}
            note={t('invite.outcome.shared')}
          />
        </>
      )}
    </QueryView>
  );
}

export function InviteRow() {
  const { t } = useTranslation('network');
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Ticket}
          label={t('invite.title')}
          hint={t('invite.hint')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('invite.title')}>
        <OwnCode />
      </Sheet>
    </>
  );
}
