import { useLocalSearchParams } from 'expo-router';

import { RoleGate } from '@/components/common/role-gate';
import { StuckRequestScreen } from '@/components/support/stuck-request-screen';

export default function SupportRequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate only="support">
      <StuckRequestScreen id={id} />
    </RoleGate>
  );
}
