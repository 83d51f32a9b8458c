import type { Household } from '@repair/contract/household';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Heading, Text } from '@/components/ui/text';
import { missingSections, SECTIONS } from '@/lib/household/sections';

import { openEditor } from './open-editor';

export function MissingSummary({ home }: { home: Household }) {
  const { t } = useTranslation('household');
  const missing = missingSections(home);
  if (missing.length === 0) return null;

  const total = SECTIONS.length;
  const filled = total - missing.length;
  const progress = t('profile.progress', { filled, total });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading size="sm">{t('profile.missing')}</Heading>
        <Text variant="small">{progress}</Text>
      </View>
      <ProgressBar label={progress} value={filled / total} />
      <View className="flex-row flex-wrap gap-2">
        {missing.map((section) => (
          <Chip
            key={section}
            icon={Plus}
            label={t(`fields.${section}`)}
            onPress={() => openEditor(section)}
          />
        ))}
      </View>
      <Text variant="small">{t('profile.missing_hint')}</Text>
    </Card>
  );
}
