import { type AlertStatus, alertStatus } from '@repair/contract/alerts';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResidency } from '@/api/residency';
import { statusLooks } from '@/components/alerts/looks';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { formatWhen } from '@/lib/format';

import { AnswerSheet } from './answer-sheet';

/** A safety check under way in the user's building. Usually nothing. */
export function CheckCard() {
  const { t } = useTranslation(['community', 'alerts']);
  const residency = useResidency().data;
  const [chosen, setChosen] = useState<AlertStatus>();
  const check = residency?.check;
  const look = check && check.reply !== 'no_reply' ? statusLooks[check.reply] : undefined;

  return (
    <>
      {check ? (
        <Card testID="safety-check" tone={look ? undefined : 'warning'}>
          <View className="flex-row items-center gap-3">
            <IconDisc solid as={look?.icon ?? ShieldQuestionMark} tone={look?.tone ?? 'warning'} />
            <RowText
              label={t(`answer.titles.${check.reply}`, { label: residency.label })}
              hint={t('answer.asked', {
                managerName: residency.managerName,
                when: formatWhen(check.startedAt),
              })}
            />
          </View>
          {check.reply === 'no_reply' ? (
            <View className="flex-row flex-wrap gap-2">
              {alertStatus.options.map((status) => (
                <Button
                  key={status}
                  label={t(`alerts:status.${status}`)}
                  accessibilityLabel={t(`answer.named.${status}`)}
                  tone={statusLooks[status].tone}
                  size="lg"
                  className="grow"
                  onPress={() => setChosen(status)}
                />
              ))}
            </View>
          ) : (
            <Button
              label={t(`answer.change.${check.reply}`)}
              variant="outline"
              size="lg"
              onPress={() => setChosen(check.reply === 'safe' ? 'help_needed' : 'safe')}
            />
          )}
        </Card>
      ) : null}
      {chosen ? <AnswerSheet status={chosen} onClose={() => setChosen(undefined)} /> : null}
    </>
  );
}
