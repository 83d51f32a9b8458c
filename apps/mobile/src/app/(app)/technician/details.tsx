import { useTranslation } from 'react-i18next';

import { useTechnician } from '@/api/technician';
import { RoleGate } from '@/components/common/role-gate';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { DetailsForm } from '@/components/technician/details-form';

export default function TechnicianDetailsScreen() {
  return (
    <RoleGate only="technician">
      <Details />
    </RoleGate>
  );
}

function Details() {
  const { t } = useTranslation('technician');
  const technician = useTechnician();
  if (technician.data !== undefined) return <DetailsForm technician={technician.data} />;
  return (
    <Screen title={t('form.title')} backTo="/work">
      <QueryView query={technician}>{() => null}</QueryView>
    </Screen>
  );
}
