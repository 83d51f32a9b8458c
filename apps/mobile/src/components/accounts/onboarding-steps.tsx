import type { User, UserChanges } from '@repair/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/accounts';
import { Button } from '@/components/ui/button';
import { signOut } from '@/services/session';

import { AddressStep } from './address-step';
import { NameStep } from './name-step';
import { OnboardingStep, type StepPlace } from './onboarding-step';
import { PermissionsStep } from './permissions-step';
import { asChosenRole, RoleOptions } from './role-options';

type Step = 'role' | 'name' | 'permissions';

export function OnboardingSteps({ user }: { user: User }) {
  const { t } = useTranslation(['accounts', 'common']);
  const update = useUpdateMe();
  const [role, setRole] = useState(asChosenRole(user.role));
  const [details, setDetails] = useState({
    displayName: user.displayName,
    smsOptIn: user.smsOptIn,
  });
  const [index, setIndex] = useState(0);

  const steps: Step[] = role ? ['role', 'name', 'permissions'] : ['name', 'permissions'];
  const next = () => setIndex(index + 1);
  const place: StepPlace = {
    step: Math.min(index + 1, steps.length),
    steps: steps.length,
    onBack: index > 0 ? () => setIndex(index - 1) : null,
  };
  const finish = (more?: UserChanges) =>
    update.mutateAsync({ ...details, role, ...more, onboarded: true });

  if (role && steps[index] === 'role') {
    return (
      <OnboardingStep
        place={place}
        title={t('role.title')}
        message={t('role.message')}
        footer={<Button label={t('common:actions.continue')} size="lg" onPress={next} />}
      >
        <RoleOptions value={role} onChange={setRole} />
        <Button label={t('onboarding.other_number')} variant="link" tone="info" onPress={signOut} />
      </OnboardingStep>
    );
  }
  if (steps[index] === 'name') {
    return <NameStep place={place} details={details} onChange={setDetails} onDone={next} />;
  }
  if (steps[index] === 'permissions') {
    return (
      <PermissionsStep
        place={place}
        isTechnician={role === 'technician'}
        onFinish={() => finish()}
        onAddressNeeded={role === 'requester' ? next : undefined}
      />
    );
  }
  return <AddressStep place={place} onFinish={finish} />;
}
