import { type Household, PUBLIC_FIELDS, type PublicField } from '@repair/contract/household';
import Cake from 'lucide-react-native/icons/cake';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { StatusPill } from '@/components/ui/status-pill';
import { formatDate } from '@/lib/format';

import { sectionIcons } from './section-icons';

const icons = {
  ...sectionIcons,
  occupantNames: sectionIcons.occupants,
  occupantAges: Cake,
  medical: HeartPulse,
};

/** Every field that is filled in, each with who can read it. */
export function ProfileDetails({ home }: { home: Household }) {
  const { t } = useTranslation('household');
  const { occupants } = home;
  const values: Record<PublicField, string> = {
    ...home,
    occupantNames: occupants.map(({ label }) => label).join(', '),
    occupantAges: occupants.map(({ ageBand }) => t(`age_bands.${ageBand}`)).join(', '),
    medical: occupants
      .flatMap(({ label: whose, medical: note }) =>
        note ? t('paper.medical_note', { whose, note }) : [],
      )
      .join('\n'),
    updatedAt: formatDate(home.updatedAt),
  };

  return (
    <RowGroup>
      {PUBLIC_FIELDS.filter((field) => values[field]).map((field) => (
        <View key={field} className="flex-row flex-wrap gap-2 py-3">
          <LabelledValue
            icon={icons[field]}
            label={t(`fields.${field}`)}
            value={values[field]}
            className="shrink grow basis-[11rem]"
          />
          {home.publicFields.includes(field) ? (
            <StatusPill icon={Eye} tone="info" label={t('profile.public')} />
          ) : (
            <StatusPill icon={Lock} label={t('profile.private')} />
          )}
        </View>
      ))}
    </RowGroup>
  );
}
