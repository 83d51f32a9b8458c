import { bringsHelp, type SentAlert } from '@repair/contract/alerts';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRetryAlert } from '@/api/alerts';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Button } from '@/components/ui/button';
import { Card, RowGroup, Section } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useOwnText } from '@/hooks/use-own-text';
import { openStep } from '@/hooks/use-request-steps';
import { announce } from '@/lib/announce';

import { describeProgress } from './alert-card';
import { AlertHead, PlaceCard, useAgeSeconds } from './alert-parts';
import { RecipientList } from './recipient-list';
import { TextYourself } from './text-yourself';

const PATIENCE_SECONDS = 30;

/** For those whom the service has failed, or has kept waiting too long. */
function NotReached({ alert, ageSeconds }: { alert: SentAlert; ageSeconds: number }) {
  const { t } = useTranslation('alerts');
  const retry = useRetryAlert(alert.id);
  const missed = alert.recipients.filter(
    ({ state, answer }) =>
      !answer && (state === 'failed' || (state === 'queued' && ageSeconds >= PATIENCE_SECONDS)),
  );
  const composer = useOwnText(missed.map(({ contactId }) => contactId));
  // Someone who has left the network since is not chased.
  const unreached = composer.isUnknown ? missed : composer.contacts;
  if (unreached.length === 0) return null;

  const names = unreached.map(({ label }) => label).join(', ');
  return (
    <View className="gap-2">
      <Banner urgent tone="warning" title={t('sent.not_reached', { names })} />
      <TextYourself composer={composer} content={alert} />
      <ErrorBanner message={retry.error?.message} />
      {missed.some(({ canRetry }) => canRetry) ? (
        <Button
          label={t('sent.retry')}
          icon={RotateCw}
          variant="outline"
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      ) : null}
    </View>
  );
}

export function SentAlertDetails({ alert, fetchedAt }: { alert: SentAlert; fetchedAt: number }) {
  const { t } = useTranslation('alerts');
  const ageSeconds = useAgeSeconds(alert, fetchedAt);
  const { open, replacedBy, status } = alert;
  const progress = open && !alert.unanswered ? describeProgress(alert) : undefined;
  const helped = alert.recipients.some(({ answer }) => bringsHelp(answer));
  useEffect(() => {
    if (progress) announce(progress);
  }, [progress]);

  return (
    <>
      <AlertHead
        alert={alert}
        ageSeconds={ageSeconds}
        title={t(`sent.titles.${status === 'safe' || open ? status : 'past_help'}`)}
      />
      {progress ? (
        <Card tone={helped ? 'success' : undefined} className="flex-row items-center">
          <IconDisc
            as={helped ? UserCheck : Hourglass}
            tone={helped ? 'success' : 'warning'}
            solid={helped}
            size={48}
          />
          <Text variant="strong" tone={helped ? 'success' : 'heading'} className="flex-1 text-lg">
            {progress}
          </Text>
        </Card>
      ) : null}
      {alert.unanswered ? (
        <View className="gap-2">
          <Banner
            urgent
            tone="danger"
            title={t('sent.unanswered.title')}
            message={t('sent.unanswered.message')}
          />
          <EmergencyDialButton variant="solid" />
        </View>
      ) : null}
      {replacedBy ? (
        <Banner
          title={t(`sent.replaced.${replacedBy.status}`)}
          action={
            <Button
              label={t('sent.see_latest')}
              variant="outline"
              onPress={() => router.replace(`/alerts/${replacedBy.id}`)}
            />
          }
        />
      ) : (
        <NotReached alert={alert} ageSeconds={ageSeconds} />
      )}
      {alert.recipients.length > 0 ? (
        <Section title={t('sent.contacts')}>
          <RecipientList alert={alert} />
        </Section>
      ) : null}
      {open ? (
        <RowGroup>
          <ListRow
            icon={Wrench}
            label={t('sent.technician.label')}
            hint={t('sent.technician.hint')}
            onPress={() => openStep('category')}
          />
        </RowGroup>
      ) : null}
      <PlaceCard place={alert.place} />
    </>
  );
}
