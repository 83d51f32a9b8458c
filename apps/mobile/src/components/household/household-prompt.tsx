import type { Household } from '@repair/contract/household';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { useHousehold } from '@/api/household';
import { RowGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/lib/format';

function whatIsDue(home: Household | null | undefined) {
  if (home === null) return 'set_up';
  if (home?.stickerOutdated) return 'sticker';
  return home?.confirmDue ? 'confirm' : undefined;
}

/** For Home: the one thing that the household profile needs from its owner, if any. */
export function HouseholdPrompt() {
  const { t } = useTranslation('household');
  const home = useHousehold().data;
  const due = whatIsDue(home);
  if (!due) return null;

  const blanks = { edition: home?.qrEdition, date: home && formatDate(home.updatedAt) };
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc as={QrCode} tone={home ? 'warning' : 'info'} />}
        label={t(`reminders.${due}.title`)}
        hint={t(`reminders.${due}.message`, blanks)}
        onPress={() =>
          router.navigate({
            pathname: '/household',
            params: { view: due === 'confirm' ? 'profile' : 'qr' },
          })
        }
      />
    </RowGroup>
  );
}
