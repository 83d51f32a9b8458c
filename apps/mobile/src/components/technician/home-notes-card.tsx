import type { HomeNotes } from '@repair/contract/requests';
import KeyRound from 'lucide-react-native/icons/key-round';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Heading } from '@/components/ui/text';

const NOTES = [
  { name: 'shutoffs', label: 'home.shutoffs', icon: Power },
  { name: 'pets', label: 'home.pets', icon: PawPrint },
  { name: 'accessNote', label: 'home.access_note', icon: KeyRound },
] as const;

export function HomeNotesCard({ home }: { home: HomeNotes }) {
  const { t } = useTranslation('technician');
  if (!Object.values(home).some(Boolean)) return null;
  return (
    <Card>
      <Heading size="sm">{t('home.title')}</Heading>
      {home.hazards ? (
        <Banner tone="warning" title={t('home.hazards')} message={home.hazards} />
      ) : null}
      {NOTES.map(({ name, label, icon }) =>
        home[name] ? (
          <LabelledValue key={name} icon={icon} label={t(label)} value={home[name]} />
        ) : null,
      )}
    </Card>
  );
}
