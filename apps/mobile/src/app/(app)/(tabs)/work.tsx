import { RoleGate } from '@/components/common/role-gate';
import { WorkScreen } from '@/components/technician/work-screen';

export default function WorkTab() {
  return (
    <RoleGate only="technician">
      <WorkScreen />
    </RoleGate>
  );
}
