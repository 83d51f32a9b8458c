import { useLocalSearchParams } from 'expo-router';

import { RoleGate } from '@/components/common/role-gate';
import { UnitScreen } from '@/components/community/unit-screen';

export default function UnitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate only="manager">
      <UnitScreen id={id} />
    </RoleGate>
  );
}
