import { type AlertStatus, MAX_NOTE_LENGTH, newAlert } from '@repair/contract/alerts';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAlertOverview } from '@/api/alerts';
import { useContacts } from '@/api/network';
import { useResidency } from '@/api/residency';
import { Banner } from '@/components/common/banner';
import {
  EmergencyDialButton,
  EmergencyDisclaimer,
} from '@/components/common/emergency-dial-button';
import { AnswerSheet } from '@/components/community/answer-sheet';
import { ContactForm } from '@/components/network/contact-form';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-fields';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAlertPlace } from '@/hooks/use-alert-place';
import { useOwnText } from '@/hooks/use-own-text';
import { useRepeatCountdown, useSendAlert } from '@/hooks/use-send-alert';
import { useZodForm } from '@/hooks/use-zod-form';
import { placeLabel } from '@/lib/alert-text';

import { statusLooks } from './looks';
import { TextYourself } from './text-yourself';

const NAMES_SHOWN = 4;

interface SendAlertSheetProps {
  status: AlertStatus;
  onClose: () => void;
  /** Takes the place of the screen below, for an alert sent from another alert's screen. */
  replace?: boolean;
}

export function SendAlertSheet(props: SendAlertSheetProps) {
  const { t } = useTranslation(['alerts', 'community']);
  const hasContacts = useContacts().data?.length !== 0;
  const residency = useResidency().data;
  const [toManager, setToManager] = useState(false);
  if (toManager) return <AnswerSheet status={props.status} onClose={props.onClose} />;
  if (hasContacts) return <ConfirmAlert {...props} />;
  return (
    <Sheet open holdOpen onClose={props.onClose} title={t('send.no_contacts.title')}>
      <Text>{t('send.no_contacts.message')}</Text>
      <EmergencyDialButton />
      {residency ? (
        <Button
          label={t('community:answer.instead')}
          size="lg"
          onPress={() => setToManager(true)}
        />
      ) : null}
      <ContactForm />
    </Sheet>
  );
}

function ConfirmAlert({ status, onClose, replace }: SendAlertSheetProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const form = useZodForm(newAlert, { status, note: '' });
  const note = useWatch({ control: form.control, name: 'note' }) ?? '';
  const { looking, place, placeNow } = useAlertPlace();
  const composer = useOwnText();
  const wait = useRepeatCountdown(status);
  const latest = useAlertOverview().data?.latest;
  const isHelp = status === 'help_needed';

  function show(id: string) {
    onClose();
    router[replace ? 'replace' : 'push'](`/alerts/${id}`);
  }
  const { send, problem, refusal } = useSendAlert({ onSent: show, onNoConnection: composer.open });
  const confirm = form.submit(async () => send({ status, note, place: await placeNow() }));

  // Help stays pressable while it waits, since that reopens a call which was closed by mistake.
  const mustWait = wait > 0 && (!isHelp || problem === 'too_soon');
  const label = problem ? t('common:actions.retry') : t(`send.${status}.confirm`);
  const names = composer.contacts.map((contact) => contact.label);

  return (
    <Sheet
      open
      holdOpen={note !== '' || form.busy || problem !== null}
      onClose={onClose}
      title={t(`status.${status}`)}
      footer={
        <>
          {problem ? (
            <>
              <Banner
                urgent
                tone={problem === 'unconfirmed' ? 'warning' : 'danger'}
                title={t(problem === 'unconfirmed' ? 'send.not_confirmed' : 'send.not_sent')}
                message={
                  problem === 'refused'
                    ? refusal
                    : t(`send.problems.${problem === 'too_soon' && isHelp ? 'reopened' : problem}`)
                }
              />
              <TextYourself composer={composer} content={{ status, note, place }} />
            </>
          ) : null}
          {problem === 'too_soon' && latest?.open ? (
            <Button label={t('see_answers')} variant="outline" onPress={() => show(latest.id)} />
          ) : null}
          <Button
            label={mustWait ? t('send.again_in', { count: wait }) : label}
            {...(!problem && { ...statusLooks[status], size: 'xl' })}
            variant={problem ? 'outline' : 'solid'}
            busy={form.busy}
            disabled={mustWait}
            onPress={confirm}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={Users}
          label={t(`send.${status}.to`)}
          hint={t(names.length > NAMES_SHOWN ? 'send.names_and_more' : 'send.names', {
            names: names.slice(0, NAMES_SHOWN).join(', '),
            count: names.length - NAMES_SHOWN,
          })}
        />
        <ListRow
          icon={MapPin}
          label={looking ? t('place.looking') : placeLabel(place)}
          hint={looking ? undefined : place ? (place.address ?? undefined) : t('place.say_where')}
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="note"
        optional
        multiline
        label={t('send.note')}
        placeholder={t(`send.${status}.example`)}
        limit={note.length > MAX_NOTE_LENGTH * 0.8 ? MAX_NOTE_LENGTH : undefined}
        inputClassName="min-h-16"
      />
      {wait > 0 && !mustWait ? (
        <Banner tone="warning" title={t('send.just_sent', { count: wait })} />
      ) : null}
      {isHelp && !problem ? <EmergencyDisclaimer /> : null}
      {isHelp && problem ? <EmergencyDialButton /> : null}
    </Sheet>
  );
}
