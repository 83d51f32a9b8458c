import { INVITE_CODE_LENGTH } from '@repair/contract/network';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { shareText } from '@/lib/share-text';

const HALF = INVITE_CODE_LENGTH / 2;

interface InviteCodeProps {
  code: string;
  /** The message to share, around the code as it is shown. */
  sharedText: (code: string) => string;
  /** How long it lasts. */
  note: string;
}

export function InviteCode({ code, sharedText, note }: InviteCodeProps) {
  const { t } = useTranslation('network');
  const [outcome, setOutcome] = useState<'shared' | 'copied' | 'failed'>('shared');
  const inHalves = `${code.slice(0, HALF)}-${code.slice(HALF)}`;
  const share = () =>
    void shareText(sharedText(inHalves)).then(setOutcome, () => setOutcome('failed'));
  return (
    <>
      <Text
        selectable
        capped
        tone="heading"
        testID="invite-code"
        className="rounded-xl bg-inset py-5 text-center text-3xl font-bold tracking-widest"
      >
        {inHalves}
      </Text>
      <Text role="status" variant="small" className="text-center">
        {outcome === 'shared' ? note : t(`invite.outcome.${outcome}`)}
      </Text>
      <Button label={t('invite.share')} icon={Share2} onPress={share} />
    </>
  );
}
