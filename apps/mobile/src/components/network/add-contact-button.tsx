import { MAX_CONTACTS } from '@repair/contract/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContacts } from '@/api/network';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/toast';

import { ContactForm } from './contact-form';

export function AddContactButton() {
  const { t } = useTranslation('network');
  const [open, setOpen] = useState(false);
  const isFull = (useContacts().data?.length ?? 0) >= MAX_CONTACTS;

  function finish(name: string) {
    setOpen(false);
    showToast({ title: t('add.done', { name }) });
  }

  return (
    <>
      {isFull ? (
        <Text variant="small" className="text-center">
          {t('add.full', { limit: MAX_CONTACTS })}
        </Text>
      ) : (
        <Button label={t('add.title')} icon={UserPlus} size="lg" onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} holdOpen onClose={() => setOpen(false)} title={t('add.title')}>
        <ContactForm onAdded={finish} />
      </Sheet>
    </>
  );
}
