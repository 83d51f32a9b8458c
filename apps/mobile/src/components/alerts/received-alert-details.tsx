import { answer, emergencyCalled, type ReceivedAlert } from '@repair/contract/alerts';
import { useTranslation } from 'react-i18next';

import { useAnswerAlert } from '@/api/alerts';
import { ErrorBanner } from '@/components/common/banner';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';

import { AlertHead, PlaceCard, useAgeSeconds } from './alert-parts';
import { answerLooks } from './looks';

function Answers({ alert }: { alert: ReceivedAlert }) {
  const { t } = useTranslation('alerts');
  const answering = useAnswerAlert(alert.id);
  const hintFor = (option: string) => {
    if (answering.isPending)
      return answering.variables === option ? t('received.sending') : undefined;
    return alert.myAnswer === option ? t('received.seen', { name: alert.senderName }) : undefined;
  };
  return (
    <>
      <Section title={t('received.prompt')}>
        <ErrorBanner message={answering.error?.message} />
        <OptionGroup label={t('received.prompt')}>
          {answer.options.map((option) => (
            <OptionCard
              key={option}
              label={t(`answers.own.${option}`)}
              hint={hintFor(option)}
              icon={answerLooks[option].icon}
              iconTone={answerLooks[option].tone}
              selected={alert.myAnswer === option}
              onPress={() => answering.mutate(option)}
            />
          ))}
        </OptionGroup>
      </Section>
      <Section
        title={t('received.others')}
        hint={alert.otherAnswers.length === 0 ? t('received.no_others') : undefined}
      >
        {alert.otherAnswers.length > 0 ? (
          <RowGroup>
            {alert.otherAnswers.map((other, index) => (
              <ListRow
                key={index}
                label={t(`answers.named.${other.answer}`, { name: other.label })}
                {...answerLooks[other.answer]}
              />
            ))}
          </RowGroup>
        ) : null}
      </Section>
    </>
  );
}

export function ReceivedAlertDetails(props: { alert: ReceivedAlert; fetchedAt: number }) {
  const { alert, fetchedAt } = props;
  const { t } = useTranslation('alerts');
  return (
    <>
      <AlertHead
        alert={alert}
        ageSeconds={useAgeSeconds(alert, fetchedAt)}
        title={t(`headlines.${alert.allClear ? 'all_clear' : alert.status}`, {
          name: alert.senderName,
        })}
      >
        {alert.allClear ? <Text variant="label">{t('received.over')}</Text> : null}
        {alert.open && !emergencyCalled(alert) ? (
          <Text variant="label">{t('not_called')}</Text>
        ) : null}
      </AlertHead>
      <PlaceCard withMap place={alert.place} />
      {alert.open ? <Answers alert={alert} /> : null}
    </>
  );
}
