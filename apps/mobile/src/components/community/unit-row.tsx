import type { Unit } from '@repair/contract/community';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { StatusPill } from '@/components/ui/status-pill';
import { spokenLines } from '@/components/ui/tappable';
import { formatWhen } from '@/lib/format';

import { replyLooks } from './looks';

export function UnitRow({ unit }: { unit: Unit }) {
  const { t } = useTranslation(['community', 'categories', 'requests']);
  const { label, resident, safety, reply, openRequests } = unit;
  const standing = reply ?? safety?.status;
  const look = standing && replyLooks[standing];
  const word = standing && t(`reply.${standing}`);
  const lines = [
    resident ? resident.name : t(unit.invite ? 'unit.invited' : 'unit.vacant'),
    safety && t(`unit.last_said.${safety.status}`, { when: formatWhen(safety.at) }),
    ...openRequests.map(({ category, status }) =>
      t('unit.request_line', {
        category: t(`categories:${category}`),
        status: t(`requests:status.${status}`),
      }),
    ),
    !unit.place && t('unit.place.none.title'),
  ];
  const hint = lines.filter(Boolean).join('\n');

  return (
    <ListRow
      label={label}
      hint={hint}
      accessibilityLabel={spokenLines(label, word, hint)}
      leading={
        <IconDisc
          as={look?.icon ?? DoorClosed}
          tone={look?.tone}
          solid={standing === 'help_needed'}
        />
      }
      trailing={reply && word ? <StatusPill label={word} tone={look?.tone} /> : undefined}
      onPress={() => router.push(`/units/${unit.id}`)}
      className="mb-2 rounded-xl border border-line bg-card px-3"
    />
  );
}
