import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { IconDisc } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { usePermission } from '@/hooks/use-permission';

import { OnboardingStep, type StepPlace } from './onboarding-step';

interface PermissionsStepProps {
  place: StepPlace;
  isTechnician: boolean;
  onFinish: () => Promise<unknown>;
  /** Called in place of `onFinish` when there is no location to go by. */
  onAddressNeeded?: () => void;
}

export function PermissionsStep(props: PermissionsStepProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const location = usePermission('location');
  const notifications = usePermission('notifications');
  const finish = useMutation({ mutationFn: props.onFinish });
  const reader = props.isTechnician ? 'technician' : 'requester';
  const askForAddress = location.permission === 'granted' ? undefined : props.onAddressNeeded;

  return (
    <OnboardingStep
      place={props.place}
      title={t('permissions.title')}
      message={t('permissions.message')}
      footer={
        <>
          <FieldError message={finish.error?.message} />
          <Button
            label={t('common:actions.continue')}
            size="lg"
            busy={finish.isPending || location.permission === null}
            onPress={askForAddress ?? finish.mutate}
          />
        </>
      }
    >
      <PermissionCard
        icon={MapPin}
        title={t('permissions.location.title')}
        purpose={t(`permissions.location.${reader}`)}
        askLabel={t('permissions.location.allow')}
        {...location}
      />
      <PermissionCard
        icon={Bell}
        title={t('permissions.notifications.title')}
        purpose={t(`permissions.notifications.${reader}`)}
        askLabel={t('permissions.notifications.allow')}
        {...notifications}
      />
    </OnboardingStep>
  );
}

interface PermissionCardProps extends ReturnType<typeof usePermission> {
  icon: LucideIcon;
  title: string;
  purpose: string;
  askLabel: string;
}

function PermissionCard({ icon, title, purpose, askLabel, permission, ask }: PermissionCardProps) {
  const { t } = useTranslation('accounts');
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconDisc as={icon} />
        <RowText label={title} hint={purpose} />
      </View>
      {permission === 'granted' ? (
        <StatusPill
          tone="success"
          icon={Check}
          label={t('permissions.allowed')}
          className="ml-13"
        />
      ) : null}
      {permission === 'blocked' ? (
        <Text variant="small" tone="warning" className="ml-13">
          {t('permissions.blocked')}
        </Text>
      ) : null}
      {permission === 'undecided' || permission === 'refused' ? (
        <Button label={askLabel} variant="outline" onPress={ask} />
      ) : null}
    </Card>
  );
}
