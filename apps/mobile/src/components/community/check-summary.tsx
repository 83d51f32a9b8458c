import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { checkReply, type SafetyCheck } from '@repair/contract/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEndCheck, useStartCheck } from '@/api/community';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowText } from '@/components/ui/row-text';
import { Text } from '@/components/ui/text';
import { toneClasses } from '@/components/ui/tones';
import { formatWhen } from '@/lib/format';
import { newId } from '@/lib/ids';

import { ConfirmChange } from './confirm-change';
import { replyLooks } from './looks';

export function StartCheckSheet({ asked, onClose }: { asked: number; onClose: () => void }) {
  const { t } = useTranslation('community');
  const [id] = useState(newId);
  return (
    <ConfirmChange
      title={t('check.start.title')}
      message={t(asked > 0 ? 'check.start.message' : 'check.start.nobody', { count: asked })}
      confirmLabel={t('check.start.confirm')}
      change={useStartCheck(id)}
      onClose={onClose}
    />
  );
}

function EndCheckSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation('community');
  return (
    <ConfirmChange
      title={t('check.end.title')}
      message={t('check.end.message')}
      confirmLabel={t('check.end.confirm')}
      change={useEndCheck(id)}
      onClose={onClose}
    />
  );
}

export function CheckSummary({ check, readOnly }: { check: SafetyCheck; readOnly: boolean }) {
  const { t } = useTranslation('community');
  const [ending, setEnding] = useState(false);
  return (
    <Card>
      <View className="flex-row">
        <RowText
          label={t('check.title')}
          hint={t('check.started', { when: formatWhen(check.startedAt) })}
          aside={
            <Button
              label={t('check.end.confirm')}
              variant="outline"
              disabled={readOnly}
              onPress={() => setEnding(true)}
            />
          }
        />
      </View>
      <View role="status" className="flex-row flex-wrap gap-2">
        {checkReply.options.map((reply) => {
          const { tone } = replyLooks[reply];
          return (
            <View
              key={reply}
              accessible
              testID={`count-${reply}`}
              className={cn(
                'grow basis-[4.5rem] items-center rounded-lg p-2',
                toneClasses[tone].wash,
              )}
            >
              <Text tone={tone} className="text-3xl font-bold">
                {check.counts[reply]}
              </Text>
              <Text variant="label" tone={tone} className="text-center">
                {t(`reply.${reply}`)}
              </Text>
            </View>
          );
        })}
      </View>
      {ending ? <EndCheckSheet id={check.id} onClose={() => setEnding(false)} /> : null}
    </Card>
  );
}
