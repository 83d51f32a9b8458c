import type { HouseholdDetails } from '@repair/contract/household';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { changedParts } from '@/lib/household/edits';
import { describeOccupant } from '@/lib/household/sections';

import type { Question } from './use-profile-editor';

function TheirChanges({ base, theirs }: Record<'base' | 'theirs', HouseholdDetails>) {
  const { t } = useTranslation('household');
  const parts = changedParts(base, theirs);
  const values = {
    ...theirs,
    occupants: theirs.occupants.map(describeOccupant).join('\n'),
    publicFields: theirs.publicFields.map((field) => t(`fields.${field}`)).join(', '),
  };
  if (parts.length === 0) return null;
  return (
    <Card className="bg-inset">
      {parts.map((part) => (
        <LabelledValue
          key={part}
          label={t(`fields.${part}`)}
          value={values[part] || t('editor.conflict.emptied')}
        />
      ))}
    </Card>
  );
}

interface QuestionSheetProps {
  question: Question;
  base: HouseholdDetails;
  /** Back to the form, with nothing saved. */
  onClose: () => void;
}

export function QuestionSheet({ question, base, onClose }: QuestionSheetProps) {
  const { t } = useTranslation('household');
  const { kind, onAnswer } = question;
  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`editor.${kind}.title`)}
      footer={
        <>
          <Button label={t(`editor.${kind}.yes`)} size="lg" onPress={() => onAnswer(true)} />
          <Button
            label={t(`editor.${kind}.no`)}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text>{t(`editor.${kind}.message`)}</Text>
      {question.kind === 'conflict' ? <TheirChanges base={base} theirs={question.theirs} /> : null}
    </Sheet>
  );
}
