import { MAX_DESCRIPTION_LENGTH } from '@repair/contract/requests';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { CheckboxRow } from '@/components/ui/toggle-rows';
import { useDetailsForm } from '@/hooks/use-details-form';
import { openStep } from '@/hooks/use-request-steps';
import type { Draft } from '@/lib/requests/draft';
import { editDraft } from '@/stores/draft';

import { FirstMinutes } from './first-minutes';
import { PlaceChooser } from './place-chooser';
import { StepScreen } from './step-screen';

export function DetailsStep({ draft }: { draft: Draft }) {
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
      <Section title={t('details.title')} hint={t('details.hint')}>
        <Card className="gap-4">
          <FormTextField
            control={form.control}
            name="accessDetails"
            label={t('details.access')}
            placeholder={t('details.access_example')}
            optional
          />
          {kind === 'home' && home?.hasAccessNote ? (
            <CheckboxRow
              label={t('place.share_note')}
              hint={t('place.share_note_hint')}
              value={draft.shareAccessNote}
              onChange={(shareAccessNote) => editDraft({ shareAccessNote })}
              className="py-0"
            />
          ) : null}
          <FormTextField
            control={form.control}
            name="description"
            label={t('details.description')}
            limit={MAX_DESCRIPTION_LENGTH}
            multiline
            optional
          />
        </Card>
      </Section>
    </StepScreen>
  );
}
