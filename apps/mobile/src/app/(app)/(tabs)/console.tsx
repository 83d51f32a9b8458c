import { RoleGate } from '@/components/common/role-gate';
import { ConsoleScreen } from '@/components/support/console-screen';

export default function ConsoleTab() {
  return (
    <RoleGate only="support">
      <ConsoleScreen />
    </RoleGate>
  );
}
