import type { Household } from '@repair/contract/household';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-fields';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { NOTE_SECTIONS } from '@/lib/household/sections';
import { showToast } from '@/lib/toast';
import { useUser } from '@/stores/session';

import { AddressFields } from './address-fields';
import { HomePin } from './home-pin';
import { OccupantFields } from './occupant-fields';
import { QuestionSheet } from './question-sheet';
import { SectionCard } from './section-card';
import { useProfileEditor } from './use-profile-editor';

interface ProfileEditorProps {
  home: Household | null;
  /** The section to start in. */
  focus: string | undefined;
}

export function ProfileEditor({ home, focus }: ProfileEditorProps) {
  const { t } = useTranslation('household');
  const editor = useProfileEditor(home, useUser()?.address ?? '');
  const { form, question, done } = editor;
  const { control } = form;
  const guard = useLeaveGuard(editor.unsaved);

  // In an effect, so that the guard has let go before the screen is left.
  useEffect(() => {
    if (!done) return;
    showToast({ title: t('editor.saved') });
    goBack('/household');
  }, [done, t]);

  return (
    <Screen
      title={t('editor.title')}
      backTo="/household"
      footer={
        <>
          <ErrorBanner message={form.failure} />
          <Button label={t('editor.save')} size="lg" busy={editor.busy} onPress={editor.save} />
        </>
      }
    >
      <SectionCard control={control} section="address" switches={['address']}>
        <AddressFields
          form={form}
          saved={editor.saved}
          pinned={editor.pin !== undefined}
          autoFocus={focus === 'address'}
        />
        <HomePin pin={editor.pin} onChange={editor.setPin} />
      </SectionCard>
      <SectionCard
        control={control}
        section="occupants"
        switches={['occupantAges', 'occupantNames', 'medical']}
      >
        <OccupantFields control={control} startAdding={focus === 'occupants'} />
      </SectionCard>
      {NOTE_SECTIONS.map((section) => (
        <SectionCard key={section} control={control} section={section} switches={[section]}>
          <FormTextField
            control={control}
            name={section}
            labelHidden
            label={t(`fields.${section}`)}
            placeholder={t(`examples.${section}`)}
            autoFocus={focus === section}
            multiline
          />
        </SectionCard>
      ))}
      <SectionCard control={control} section="updatedAt" switches={['updatedAt']} />

      {question ? (
        <QuestionSheet question={question} base={editor.base} onClose={editor.dismissQuestion} />
      ) : null}
      <ConfirmSheet
        open={guard.asking}
        onClose={guard.stay}
        onConfirm={guard.leave}
        tone="danger"
        title={t('editor.leave.title')}
        message={t('editor.leave.message')}
        confirmLabel={t('editor.leave.confirm')}
        cancelLabel={t('editor.leave.stay')}
      />
    </Screen>
  );
}
