import { OnboardingSteps } from '@/components/accounts/onboarding-steps';
import { Onward } from '@/components/shell/detours';
import { useUser } from '@/stores/session';

export default function OnboardingScreen() {
  const user = useUser();
  return user && !user.onboarded ? <OnboardingSteps user={user} /> : <Onward user={user} />;
}
