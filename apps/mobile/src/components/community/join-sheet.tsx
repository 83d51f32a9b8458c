import { byInvite, type Invitation } from '@repair/contract/community';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useAcceptInvite, usePreviewInvite } from '@/api/residency';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useZodForm } from '@/hooks/use-zod-form';

import { ConfirmChange } from './confirm-change';

interface ConsentProps {
  invitation: Invitation;
  code: string;
  onClose: () => void;
}

function Consent({ invitation: { label, address, managerName }, code, onClose }: ConsentProps) {
  const { t } = useTranslation('community');
  return (
    <ConfirmChange
      title={t('join.question', { label })}
      confirmLabel={t('join.accept')}
      change={useAcceptInvite(code)}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow icon={MapPin} label={address} hint={t('building.managed_by', { managerName })} />
        <ListRow icon={Eye} label={t('join.sees.label')} hint={t('join.sees.hint')} />
        <ListRow icon={EyeOff} label={t('join.never.label')} hint={t('join.never.hint')} />
      </RowGroup>
    </ConfirmChange>
  );
}

export function JoinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['community', 'common']);
  const form = useZodForm(byInvite, { inviteCode: '' });
  const preview = usePreviewInvite();
  const look = form.submit(({ inviteCode }) => preview.mutateAsync(inviteCode));
  if (preview.isSuccess)
    return <Consent invitation={preview.data} code={preview.variables} onClose={onClose} />;

  return (
    <Sheet
      open
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      title={t('join.title')}
      footer={
        <>
          <FieldError message={form.failure} />
          <Button label={t('common:actions.continue')} size="lg" busy={form.busy} onPress={look} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('join.code')}
        hint={t('join.code_hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={look}
      />
    </Sheet>
  );
}
