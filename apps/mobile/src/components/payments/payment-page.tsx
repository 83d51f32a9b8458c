import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { WebPage } from '@/components/common/web-page';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { openOutside } from '@/lib/open-outside';

/** Some providers and banks refuse to be shown inside an app, hence the way out to a browser. */
export function PaymentPage({ url, onClose }: { url: string; onClose: () => void }) {
  const { t } = useTranslation('payments');
  const [opened, setOpened] = useState(true);
  return (
    <Screen
      title={t('page.title')}
      scroll={false}
      onBack={onClose}
      footer={
        <>
          <FieldError message={opened ? undefined : t('page.not_opened')} />
          <Button
            variant="link"
            icon={ExternalLink}
            label={t('page.open_outside')}
            onPress={() => void openOutside(url).then(setOpened)}
          />
        </>
      }
    >
      <WebPage title={t('page.frame')} source={{ uri: url }} />
    </Screen>
  );
}
