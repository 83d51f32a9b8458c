import type { UserChanges } from '@repair/contract/accounts';
import type { Role } from '@repair/contract/route';
import { useTranslation } from 'react-i18next';

import { OptionCard, OptionGroup } from '@/components/ui/option-card';

import { roleIcons } from './role-icons';

export type ChosenRole = NonNullable<UserChanges['role']>;

const CHOICES: ChosenRole[] = ['requester', 'technician'];

/** Managers and support agents are made by the server, and cannot switch. */
export const asChosenRole = (role: Role) => CHOICES.find((choice) => choice === role);

interface RoleOptionsProps {
  value: ChosenRole;
  onChange: (role: ChosenRole) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps) {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <OptionGroup label={t('role.title')}>
      {CHOICES.map((role) => (
        <OptionCard
          key={role}
          label={t(`common:roles.${role}`)}
          hint={t(`role.hints.${role}`)}
          icon={roleIcons[role]}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </OptionGroup>
  );
}
