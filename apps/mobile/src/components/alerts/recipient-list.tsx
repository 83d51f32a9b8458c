import type { Delivery, Recipient, SentAlert } from '@repair/contract/alerts';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContacts } from '@/api/network';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { openDialer } from '@/lib/dialer';

import { answerLooks } from './looks';

const stateLooks = {
  queued: { icon: Clock, tone: 'warning' },
  sent: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

function DeliveryLine({ delivery: { channel, state, reason } }: { delivery: Delivery }) {
  const { t } = useTranslation('alerts');
  const { icon, tone } = stateLooks[state];
  return (
    <View className="flex-row gap-1.5">
      <Icon as={icon} size={16} tone={tone} className="pt-0.5" />
      <Text variant="small" tone={state === 'sent' ? 'muted' : tone} className="min-w-0 flex-1">
        {t(`delivery.${channel}.${state}`, {
          reason: t(`delivery.reasons.${reason ?? 'refused'}`),
        })}
      </Text>
    </View>
  );
}

function RecipientRow({ alert, recipient }: { alert: SentAlert; recipient: Recipient }) {
  const { t } = useTranslation('alerts');
  const { contactId, label, answer } = recipient;
  const phone = useContacts().data?.find(({ id }) => id === contactId)?.phone;
  return (
    <View className="flex-row items-center gap-3 py-3" testID={`recipient-${label}`}>
      <Avatar name={label} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{label}</Text>
        {answer ? (
          <StatusPill label={t(`answers.short.${answer}`)} {...answerLooks[answer]} />
        ) : null}
        {alert.deliveries
          .filter((delivery) => delivery.contactId === contactId)
          .map((delivery) => (
            <DeliveryLine key={delivery.channel} delivery={delivery} />
          ))}
      </View>
      {alert.open && phone ? (
        <IconButton
          icon={Phone}
          variant="soft"
          label={t('sent.call', { name: label })}
          onPress={() => void openDialer(phone)}
        />
      ) : null}
    </View>
  );
}

export function RecipientList({ alert }: { alert: SentAlert }) {
  return (
    <RowGroup>
      {alert.recipients.map((recipient) => (
        <RecipientRow key={recipient.contactId} alert={alert} recipient={recipient} />
      ))}
    </RowGroup>
  );
}
