import { type PublicField, SENSITIVE_FIELDS } from '@repair/contract/household';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { switchField } from '@/lib/household/edits';

import { sectionIcons } from '../section-icons';
import type { ProfileForm } from './use-profile-editor';

type Control = ProfileForm['control'];

function PublicSwitch({ control, field }: { control: Control; field: PublicField }) {
  const { t } = useTranslation('household');
  const { value, onChange } = useController({ control, name: 'publicFields' }).field;
  const isPublic = value.includes(field);
  const warning = t(isPublic ? 'editor.anyone_can_read' : 'editor.private_warning');
  return (
    <SwitchRow
      icon={isPublic ? Eye : Lock}
      label={t(`editor.show.${field}`)}
      hint={SENSITIVE_FIELDS.includes(field) ? warning : undefined}
      value={isPublic}
      onChange={(on) => onChange(switchField(value, field, on))}
    />
  );
}

interface SectionCardProps {
  control: Control;
  section: keyof typeof sectionIcons;
  switches: PublicField[];
  children?: ReactNode;
}

/** One section of the form: why it matters, its fields, and who may read them. */
export function SectionCard({ control, section, switches, children }: SectionCardProps) {
  const { t } = useTranslation('household');
  return (
    <Card className="pb-1">
      <View className="flex-row items-center gap-3">
        <IconDisc as={sectionIcons[section]} />
        <View className="flex-1">
          <Heading size="sm">{t(`fields.${section}`)}</Heading>
          <Text variant="small">{t(`why.${section}`)}</Text>
        </View>
      </View>
      {children}
      <View>
        {switches.map((field, index) => (
          <Fragment key={field}>
            {index > 0 ? <Divider /> : null}
            <PublicSwitch control={control} field={field} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
