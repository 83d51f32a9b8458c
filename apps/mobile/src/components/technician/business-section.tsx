import type { Technician } from '@repair/contract/technicians';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';

import { BusinessCard } from './business-card';

export const editDetails = () => router.push('/technician/details');

export function BusinessSection({ technician }: { technician: Technician }) {
  const { t } = useTranslation(['technician', 'common']);
  return (
    <Section
      title={t('business.title')}
      action={
        <Button
          variant="link"
          tone="info"
          icon={Pencil}
          label={t('common:actions.edit')}
          accessibilityLabel={t('business.edit')}
          onPress={editDetails}
        />
      }
    >
      <BusinessCard technician={technician} />
    </Section>
  );
}
