import { useLocalSearchParams } from 'expo-router';

import { RoleGate } from '@/components/common/role-gate';
import { DisputeScreen } from '@/components/support/dispute-screen';

export default function DisputeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate only="support">
      <DisputeScreen id={id} />
    </RoleGate>
  );
}
