import type { Household } from '@repair/contract/household';
import { useTranslation } from 'react-i18next';

import { useConfirmHousehold, useConfirmSticker } from '@/api/household';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { formatDate } from '@/lib/format';

import { openEditor } from './open-editor';

interface ReminderProps {
  kind: 'sticker' | 'confirm' | 'unplaced';
  home: Household;
  onPress: () => void;
  busy?: boolean;
}

function Reminder({ kind, home, ...button }: ReminderProps) {
  const { t } = useTranslation('household');
  const blanks = { edition: home.qrEdition, date: formatDate(home.updatedAt) };
  return (
    <Banner
      tone="warning"
      title={t(`reminders.${kind}.title`)}
      message={t(`reminders.${kind}.message`, blanks)}
      action={
        <Button
          label={t(`reminders.${kind}.action`)}
          tone="warning"
          variant="outline"
          {...button}
        />
      }
    />
  );
}

/** Each stays until it has been dealt with. */
export function Reminders({ home }: { home: Household }) {
  const sticker = useConfirmSticker();
  const profile = useConfirmHousehold();
  return (
    <>
      {home.stickerOutdated ? (
        <>
          <Reminder kind="sticker" home={home} busy={sticker.isPending} onPress={sticker.mutate} />
          <ErrorBanner message={sticker.error?.message} />
        </>
      ) : null}
      {home.confirmDue ? (
        <>
          <Reminder kind="confirm" home={home} busy={profile.isPending} onPress={profile.mutate} />
          <ErrorBanner message={profile.error?.message} />
        </>
      ) : null}
      {home.lat === null ? (
        <Reminder kind="unplaced" home={home} onPress={() => openEditor('address')} />
      ) : null}
    </>
  );
}
