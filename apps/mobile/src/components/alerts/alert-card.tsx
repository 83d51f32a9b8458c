import { cn } from '@gluestack-ui/utils/nativewind-utils';
import {
  type AlertSummary,
  bringsHelp,
  type ReceivedSummary,
  type SentAlert,
} from '@repair/contract/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAlertOverview } from '@/api/alerts';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { toneClasses } from '@/components/ui/tones';
import { formatWhen } from '@/lib/format';
import { i18n } from '@/lib/i18n';

import { statusLooks } from './looks';

/** Who is coming, in a line. */
export function describeProgress({ recipients, unanswered }: SentAlert) {
  const helpers = recipients.flatMap(({ label, answer }) =>
    answer && bringsHelp(answer) ? i18n.t(`alerts:answers.named.${answer}`, { name: label }) : [],
  );
  if (helpers.length > 0) return helpers.join('\n');
  if (unanswered) return i18n.t('alerts:sent.unanswered.short');
  // Only an answer to a building's manager can have no recipients.
  if (recipients.length === 0) return i18n.t('community:answer.shown');
  const anySent = recipients.some(({ state }) => state === 'sent');
  return i18n.t(anySent ? 'alerts:sent.waiting' : 'alerts:sent.none_sent');
}

interface AlertCardProps {
  alert: AlertSummary | ReceivedSummary;
  /** In place of the note. */
  hint?: string;
}

export function AlertCard({ alert, hint }: AlertCardProps) {
  const { t } = useTranslation('alerts');
  const { icon, tone } = statusLooks[alert.status];
  const received = 'senderName' in alert ? alert : undefined;
  const isPast = alert.status === 'help_needed' && !alert.open;
  const state = isPast ? 'past_help' : alert.status;
  const myAnswer = alert.open && received?.myAnswer && t(`answers.own.${received.myAnswer}`);
  const excerpt = alert.note.replace(/^(.{80}).{10,}$/su, '$1…');

  return (
    <ListRow
      label={
        received
          ? t(`headlines.${state}`, { name: received.senderName })
          : t(`sent.titles.${state}`)
      }
      hint={[hint ?? (myAnswer || excerpt), formatWhen(alert.createdAt)].filter(Boolean).join('\n')}
      tone={alert.open ? tone : undefined}
      leading={<IconDisc as={icon} tone={isPast ? 'primary' : tone} solid={alert.open} />}
      onPress={() => router.push(received ? `/alerts/received/${alert.id}` : `/alerts/${alert.id}`)}
      className={cn(
        'rounded-xl border px-4',
        alert.open ? [toneClasses[tone].wash, toneClasses[tone].border] : 'border-line bg-card',
      )}
    />
  );
}

/** Calls for help that are still open, other people's and the user's own. Often nothing. */
export function OpenAlerts() {
  const overview = useAlertOverview().data;
  return (
    <>
      {overview?.calls.map((call) => (
        <AlertCard key={call.id} alert={call} />
      ))}
      {overview?.latest?.open ? (
        <AlertCard alert={overview.latest} hint={describeProgress(overview.latest)} />
      ) : null}
    </>
  );
}
