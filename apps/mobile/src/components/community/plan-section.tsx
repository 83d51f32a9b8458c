import type { User } from '@repair/contract/accounts';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function PlanSection({ user: { role } }: { user: User }) {
  const { t } = useTranslation('community');
  if (role === 'support') return null;
  return (
    <Section title={t('plan.section')}>
      <RowGroup>
        <ListRow
          icon={Building}
          label={t('plan.title')}
          hint={t(role === 'manager' ? 'plan.row_manager' : 'plan.row')}
          onPress={() => router.push('/plan')}
        />
      </RowGroup>
    </Section>
  );
}
