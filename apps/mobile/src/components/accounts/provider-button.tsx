import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import type { ProviderSignIn } from '@/hooks/use-provider-sign-in';

export function ProviderButton({ provider, keep }: { provider: ProviderSignIn; keep: boolean }) {
  const { t } = useTranslation('accounts');
  if (!provider.name) return null;
  return (
    <>
      <Button
        label={t('provider.continue', { name: provider.name })}
        icon={KeyRound}
        variant="outline"
        busy={provider.busy}
        onPress={() => provider.start(keep)}
      />
      <ErrorBanner message={provider.failure} />
    </>
  );
}
