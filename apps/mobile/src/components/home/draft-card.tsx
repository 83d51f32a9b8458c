import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/common/category-icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useDraftLookUp } from '@/hooks/use-draft-look-up';
import { openStep } from '@/hooks/use-request-steps';
import { type Draft, resumeStep } from '@/lib/requests/draft';
import { discardDraft, settleDraft } from '@/services/send-draft';
import { useIsOnline } from '@/stores/connection';

/** A request that was begun and is not known to have been sent. It never goes by itself. */
export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['home', 'requests', 'categories']);
  const isOnline = useIsOnline();
  const isInDoubt = useDraftLookUp(draft, { onFound: settleDraft }) === 'checking';
  const [isDiscarding, setDiscarding] = useState(false);
  const category = t(`categories:${draft.category}`);
  const advice = isOnline ? t('draft.ask') : t('requests:send.offline');

  return (
    <Card tone="warning" testID="draft-card">
      <View className="flex-row items-center gap-3">
        <IconDisc as={categoryIcons[draft.category]} tone="warning" size={44} solid />
        <View className="flex-1 gap-0.5">
          <Heading size="sm">
            {t(isInDoubt ? 'draft.unconfirmed' : 'draft.not_sent', { category })}
          </Heading>
          <Text variant="small" tone="body">
            {isInDoubt ? t('requests:send.checking') : advice}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('draft.discard')}
          variant="outline"
          onPress={() => setDiscarding(true)}
          className="grow"
        />
        <Button
          label={t('draft.resume')}
          tone="warning"
          onPress={() => openStep(resumeStep(draft))}
          className="grow-[2]"
        />
      </View>
      <ConfirmSheet
        open={isDiscarding}
        onClose={() => setDiscarding(false)}
        title={t('draft.discard_title')}
        message={t(isInDoubt ? 'draft.discard_in_doubt' : 'draft.discard_message')}
        confirmLabel={t('draft.discard')}
        cancelLabel={t('draft.keep')}
        tone="danger"
        onConfirm={discardDraft}
      />
    </Card>
  );
}
