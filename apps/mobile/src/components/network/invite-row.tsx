import { INVITE_CODE_LENGTH } from '@repair/contract/network';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvite } from '@/api/network';
import { QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { shareText } from '@/lib/share-text';

const HALF = INVITE_CODE_LENGTH / 2;
const inHalves = (code: string) => `${code.slice(0, HALF)}-${code.slice(HALF)}`;

function InviteCode() {
  const { t } = useTranslation('network');
  const [outcome, setOutcome] = useState<'shared' | 'copied' | 'failed'>('shared');
  const share = (code: string) =>
    void shareText(t('invite.shared_text', { code })).then(setOutcome, () => setOutcome('failed'));
  return (
    <QueryView query={useInvite()}>
      {({ code }) => (
        <>
          <Text>{t('invite.message')}</Text>
          <Text
            selectable
            capped
            tone="heading"
            testID="invite-code"
            className="rounded-xl bg-inset py-5 text-center text-3xl font-bold tracking-widest"
          >
            {inHalves(code)}
          </Text>
          <Text role="status" variant="small" className="text-center">
            {t(`invite.outcome.${outcome}`)}
          </Text>
          <Button label={t('invite.share')} icon={Share2} onPress={() => share(inHalves(code))} />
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
        <InviteCode />
      </Sheet>
    </>
  );
}
