import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useDetailsForm } from '@/hooks/use-details-form';
import { openStep } from '@/hooks/use-request-steps';
import type { Draft } from '@/lib/requests/draft';
import { editDraft } from '@/stores/draft';

import { DetailFields } from './detail-fields';
import { FirstMinutes } from './first-minutes';
import { PlaceChooser } from './place-chooser';
import { StepScreen } from './step-screen';

export const DetailsStep = memo(function DetailsStep({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['requests', 'categories', 'common']);
  const details = useDetailsForm(draft);
  const { form, home, kind, options } = details;
  const scroller = useRef<ScrollView>(null);
  const [placeTop, setPlaceTop] = useState(0);

  const proceed = () =>
    form.submit(async ({ address }) => {
      const place = await details.settlePlace(address);
      if (!place) return scroller.current?.scrollTo({ y: placeTop, animated: false });
      editDraft({ place });
      openStep('photos');
    })();

  return (
    <StepScreen
      step="details"
      title={t(`categories:${draft.category}`)}
      scrollRef={scroller}
      footer={
        <>
          <FieldError message={form.failure} />
          <Button
            label={t('common:actions.continue')}
            size="lg"
            busy={form.busy}
            onPress={proceed}
          />
        </>
      }
    >
      <FirstMinutes
        category={draft.category}
        at={kind === 'here' ? options.here : (draft.place?.pin ?? null)}
      />
      <View onLayout={({ nativeEvent }) => setPlaceTop(nativeEvent.layout.y)}>
        <PlaceChooser details={details} onSubmit={proceed} />
      </View>
      <DetailFields
        control={form.control}
        sharesNote={kind === 'home' && home?.hasAccessNote ? draft.shareAccessNote : null}
      />
    </StepScreen>
  );
});
