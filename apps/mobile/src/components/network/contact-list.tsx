import { type Contact, MAX_CONTACTS } from '@repair/contract/network';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContacts, useRemoveContact } from '@/api/network';
import { EmptyState, QueryView } from '@/components/common/states';
import { Avatar } from '@/components/ui/avatar';
import { Card, Section } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';

import { ConfirmParting } from './confirm-parting';

const reachLooks = {
  push: { icon: Bell, tone: 'info' },
  sms: { icon: MessageSquareText, tone: 'primary' },
  opted_out: { icon: MessageSquareOff, tone: 'warning' },
  left: { icon: LogOut, tone: 'warning' },
} as const;

function ContactCard({ contact, onRemove }: { contact: Contact; onRemove: () => void }) {
  const { t } = useTranslation('network');
  const { label, displayPhone, reach } = contact;
  return (
    <Card className="flex-row items-center pr-2" testID={`contact-${label}`}>
      <Avatar name={label} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        <Text variant="small">{displayPhone ?? t('contacts.by_code')}</Text>
        <StatusPill label={t(`reach.${reach}`)} {...reachLooks[reach]} className="mt-1.5" />
      </View>
      <IconButton icon={UserMinus} label={t('remove.named', { name: label })} onPress={onRemove} />
    </Card>
  );
}

export function ContactList() {
  const { t } = useTranslation('network');
  const [removing, setRemoving] = useState<Contact>();
  const remove = useRemoveContact();
  return (
    <>
      <QueryView query={useContacts()}>
        {(contacts) =>
          contacts.length === 0 ? (
            <EmptyState icon={Users} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <Section
              title={t('contacts.title')}
              hint={t('contacts.count', { count: contacts.length, limit: MAX_CONTACTS })}
              className="gap-3"
            >
              {contacts.map((contact) => (
                <ContactCard
                  key={contact.id}
                  contact={contact}
                  onRemove={() => setRemoving(contact)}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
      {removing ? (
        <ConfirmParting
          kind="remove"
          id={removing.id}
          name={removing.label}
          change={remove}
          onClose={() => setRemoving(undefined)}
        />
      ) : null}
    </>
  );
}
