import { placeErrors } from '@repair/contract/places';
import type { RepairRequest } from '@repair/contract/requests';
import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Radar from 'lucide-react-native/icons/radar';
import Send from 'lucide-react-native/icons/send';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { errorMessage } from '@/api/api-error';
import { useCurrentRequests } from '@/api/requests';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { EmergencyDisclaimer } from '@/components/common/emergency-dial-button';
import { DraftPhotos } from '@/components/photos/photo-picker';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Text } from '@/components/ui/text';
import { useDraftLookUp } from '@/hooks/use-draft-look-up';
import { openTracking, useReturnToStep } from '@/hooks/use-request-steps';
import { formatWhen } from '@/lib/format';
import { type Draft, type DraftPlace, findDuplicate, toNewRequest } from '@/lib/requests/draft';
import { sendDraft, settleDraft } from '@/services/send-draft';
import { useIsOnline } from '@/stores/connection';

import { DuplicateSheet } from './duplicate-sheet';
import { RequestSummary } from './request-summary';
import { StepScreen } from './step-screen';

const NEXT = [
  { key: 'ask', icon: Radar },
  { key: 'check', icon: BadgeCheck },
  { key: 'pay', icon: CreditCard },
] as const;

function finish(request: RepairRequest) {
  if (settleDraft(request)) openTracking(request.id);
}

export const ReviewStep = memo(function ReviewStep({
  draft,
  place,
}: {
  draft: Draft;
  place: DraftPlace;
}) {
  const { t } = useTranslation('requests');
  const isOnline = useIsOnline();
  const returnToStep = useReturnToStep();
  const send = useMutation({ mutationFn: () => sendDraft(draft, place), onSuccess: finish });
  const isSending = send.isPending || send.data?.id === draft.id;
  const doubt = useDraftLookUp(draft, { paused: isSending, onFound: finish });
  const duplicate = findDuplicate(draft, useCurrentRequests().data);
  const [isWarning, setWarning] = useState(false);

  const refusal = send.error?.kind === 'refused' ? send.error : null;
  const isAddressRefused = Boolean(refusal?.code && refusal.code in placeErrors);
  const address =
    place.address || t('review.phone_position', { time: formatWhen(place.settledAt) });

  function sendNow() {
    setWarning(false);
    send.mutate();
  }

  return (
    <StepScreen
      step="review"
      title={t('review.question')}
      footer={
        <>
          {refusal ? <ErrorBanner message={errorMessage(refusal)} /> : null}
          {doubt && !refusal ? (
            <Banner
              urgent
              tone="warning"
              title={t('send.unconfirmed')}
              message={t(`send.${doubt}`)}
            />
          ) : null}
          {isOnline || doubt ? null : (
            <Text variant="small" capped className="text-center">
              {t('send.offline')}
            </Text>
          )}
          {isAddressRefused ? (
            <Button
              label={t('review.fix_address')}
              size="lg"
              onPress={() => returnToStep('details')}
            />
          ) : (
            <Button
              label={t('send.button')}
              icon={Send}
              tone="danger"
              size="xl"
              busy={isSending}
              disabled={!isOnline}
              onPress={duplicate ? () => setWarning(true) : sendNow}
            />
          )}
        </>
      }
    >
      <RequestSummary
        request={{ ...draft, address, precision: place.pin?.precision ?? 'address' }}
        trailing={
          <Button
            variant="link"
            tone="info"
            label={t('review.change')}
            accessibilityLabel={t('review.change_category')}
            onPress={() => returnToStep('category')}
          />
        }
      >
        {toNewRequest(draft, place).shareAccessNote ? (
          <LabelledValue
            icon={KeyRound}
            label={t('review.note_title')}
            value={t('review.note_shared')}
          />
        ) : null}
        <DraftPhotos value={draft.photos} />
        <Button
          variant="outline"
          label={t('review.change_details')}
          onPress={() => returnToStep('details')}
        />
      </RequestSummary>
      <Section title={t('review.next_title')} className="grow gap-3">
        {NEXT.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3 px-1">
            <Icon as={icon} tone="muted" className="pt-0.5" />
            <Text className="flex-1">{t(`review.next.${key}`)}</Text>
          </View>
        ))}
      </Section>
      <EmergencyDisclaimer />
      {duplicate && isWarning ? (
        <DuplicateSheet first={duplicate} onSend={sendNow} onClose={() => setWarning(false)} />
      ) : null}
    </StepScreen>
  );
});
