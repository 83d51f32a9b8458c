import { useLocalSearchParams } from 'expo-router';

import { RoleGate } from '@/components/common/role-gate';
import { TechnicianFileScreen } from '@/components/support/technician-file-screen';

export default function SupportTechnicianRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate only="support">
      <TechnicianFileScreen userId={id} />
    </RoleGate>
  );
}
