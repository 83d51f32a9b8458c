import type { User } from '@repair/contract/accounts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { roleIcons } from '@/components/accounts/role-icons';
import { asChosenRole } from '@/components/accounts/role-options';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

import { DetailSheet } from './detail-sheet';
import { RoleSheet } from './role-sheet';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'common']);
  const [editing, setEditing] = useState<'displayName' | 'address' | 'role' | null>(null);
  const close = () => setEditing(null);
  const chosenRole = asChosenRole(user.role);

  return (
    <Section title={t('account.title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={48} />}
          label={user.displayName}
          hint={user.displayPhone}
          accessibilityLabel={t('account.change_name', { name: user.displayName })}
          onPress={() => setEditing('displayName')}
        />
        <ListRow
          icon={roleIcons[user.role]}
          label={t('account.role')}
          hint={t(`common:roles.${user.role}`)}
          onPress={chosenRole && (() => setEditing('role'))}
        />
        <ListRow
          icon={MapPin}
          label={t('details.address.title')}
          hint={user.address || t('account.no_address')}
          onPress={() => setEditing('address')}
        />
      </RowGroup>
      {editing === 'displayName' || editing === 'address' ? (
        <DetailSheet detail={editing} user={user} onClose={close} />
      ) : null}
      {editing === 'role' && chosenRole ? <RoleSheet current={chosenRole} onClose={close} /> : null}
    </Section>
  );
}
