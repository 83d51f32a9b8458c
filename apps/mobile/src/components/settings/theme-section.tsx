import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { OptionGroup } from '@/components/ui/option-card';
import { chooseTheme, useThemeChoice } from '@/stores/theme';

const THEMES = [
  { choice: 'system', icon: Smartphone },
  { choice: 'light', icon: Sun },
  { choice: 'dark', icon: Moon },
] as const;

export function ThemeSection() {
  const { t } = useTranslation('settings');
  const chosen = useThemeChoice((state) => state.choice);
  return (
    <Section title={t('theme.title')}>
      <Card>
        <OptionGroup label={t('theme.title')} className="flex-row flex-wrap">
          {THEMES.map(({ choice, icon }) => (
            <Chip
              key={choice}
              role="radio"
              icon={icon}
              label={t(`theme.${choice}`)}
              selected={choice === chosen}
              onPress={() => chooseTheme(choice)}
              className="grow justify-center px-3"
            />
          ))}
        </OptionGroup>
      </Card>
    </Section>
  );
}
