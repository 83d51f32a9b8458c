import { type Language, LANGUAGES } from '@repair/contract/languages';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { OptionGroup } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { chooseLanguage, useLanguageChoice, wantedLanguage } from '@/lib/language';
import { useIsOnline } from '@/stores/connection';

/** Never translated, so that a person can find theirs from any other. */
const OWN_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
const CHOICES = ['device', ...LANGUAGES] as const;

export function LanguageSection() {
  const { t, i18n } = useTranslation('settings');
  const chosen = useLanguageChoice((state) => state.choice);
  const awaitsDownload = !useIsOnline() && i18n.resolvedLanguage !== wantedLanguage();
  return (
    <Section title={t('language.title')}>
      <Card>
        <OptionGroup label={t('language.title')} className="flex-row flex-wrap">
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={choice === 'device' ? t('language.device') : OWN_NAMES[choice]}
              selected={choice === chosen}
              onPress={() => chooseLanguage(choice)}
              className="grow justify-center px-3"
            />
          ))}
        </OptionGroup>
        {awaitsDownload ? (
          <Text role="status" tone="muted">
            {t('language.offline')}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
