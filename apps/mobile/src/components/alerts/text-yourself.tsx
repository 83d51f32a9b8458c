import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import type { OwnText } from '@/hooks/use-own-text';
import type { AlertContent } from '@/lib/alert-text';

interface TextYourselfProps {
  composer: OwnText;
  content: AlertContent;
}

export function TextYourself({ composer, content }: TextYourselfProps) {
  const { t } = useTranslation('alerts');
  const unnumbered = composer.contacts.filter(({ phone }) => !phone).map(({ label }) => label);
  return (
    <View className="gap-2">
      <Button
        label={t('own_text.open')}
        icon={MessageSquareText}
        size="lg"
        onPress={() => composer.open(content)}
      />
      <FieldError message={composer.failed ? t('own_text.unavailable') : undefined} />
      {unnumbered.length > 0 ? (
        <Text variant="small">{t('own_text.no_number', { names: unnumbered.join(', ') })}</Text>
      ) : null}
    </View>
  );
}
