import { RoleGate } from '@/components/common/role-gate';
import { DashboardScreen } from '@/components/community/dashboard-screen';

export default function CommunityTab() {
  return (
    <RoleGate only="manager">
      <DashboardScreen />
    </RoleGate>
  );
}
