import type { Point } from '@repair/contract/geo';
import {
  type Household,
  type HouseholdDetails,
  householdDetails,
  householdErrors,
} from '@repair/contract/household';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ApiError } from '@/api/api-error';
import { fetchHousehold, useSaveHousehold } from '@/api/household';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  blankProfile,
  changedParts,
  mergeEdits,
  needsMedicalChoice,
  switchField,
  toDraft,
} from '@/lib/household/edits';

/** A save on its way, with the answers given so far. */
interface Attempt {
  draft: HouseholdDetails;
  /** The version that it is to replace. */
  over: Household | null;
  regenerateQr?: boolean;
}

export type Question =
  | { kind: 'medical' | 'moved'; onAnswer: (yes: boolean) => void }
  | { kind: 'conflict'; theirs: Household; onAnswer: (keepMine: boolean) => void };

const isConflict = (error: unknown) =>
  error instanceof ApiError && error.code === householdErrors.edited_elsewhere.code;

/** The form, and the questions that may stand between Save and the server. */
export function useProfileEditor(opened: Household | null, suggestedAddress: string) {
  const [saved, setSaved] = useState(opened);
  const [pin, setPin] = useState<Point>();
  const [question, setQuestion] = useState<Question>();
  const [done, setDone] = useState(false);
  const form = useZodForm(householdDetails, toDraft(saved ?? blankProfile(suggestedAddress)));
  const { isDirty } = useFormState({ control: form.control });
  const saving = useSaveHousehold();
  const base = saved ?? blankProfile('');

  const answering = (act: (yes: boolean) => Promise<void> | void) => (yes: boolean) => {
    setQuestion(undefined);
    Promise.resolve(act(yes)).catch(form.showFailure);
  };

  async function send(attempt: Attempt) {
    const { draft, over, regenerateQr } = attempt;
    if (over && over.address !== draft.address && regenerateQr === undefined) {
      const onAnswer = answering((yes) => send({ ...attempt, regenerateQr: yes }));
      return setQuestion({ kind: 'moved', onAnswer });
    }
    try {
      await saving.mutateAsync({ ...draft, ...pin, regenerateQr, version: over?.version ?? 0 });
      setDone(true);
    } catch (error) {
      const theirs = isConflict(error) && (await fetchHousehold());
      if (!theirs) throw error;
      await reconcile(attempt, theirs);
    }
  }

  async function reconcile({ draft: mine, over, ...answers }: Attempt, theirs: Household) {
    // A code that is newer than the one this edit began with need not be replaced again.
    const regenerateQr = answers.regenerateQr && theirs.qrEdition === over?.qrEdition;
    // Nothing to settle: most likely an earlier try, whose reply was lost, did arrive.
    if (changedParts(mine, theirs).length === 0)
      return send({ draft: mine, over: theirs, regenerateQr });
    const onAnswer = answering((keepMine) => {
      const draft = mergeEdits({ base, mine, theirs });
      setSaved(theirs);
      form.reset(toDraft(theirs));
      if (!keepMine) return setPin(undefined);
      form.reset(draft, { keepDefaultValues: true });
      return send({ draft, over: theirs, regenerateQr });
    });
    setQuestion({ kind: 'conflict', theirs, onAnswer });
  }

  const save = form.submit((draft) => {
    if (!needsMedicalChoice(base, draft)) return send({ draft, over: saved });
    const onAnswer = answering((show) => {
      const publicFields = switchField(draft.publicFields, 'medical', show);
      form.setValue('publicFields', publicFields, { shouldDirty: true });
      return send({ draft: { ...draft, publicFields }, over: saved });
    });
    return setQuestion({ kind: 'medical', onAnswer });
  });

  return {
    form,
    saved,
    base,
    pin,
    setPin,
    save,
    question,
    dismissQuestion: () => setQuestion(undefined),
    busy: form.busy || saving.isPending,
    unsaved: !done && (isDirty || pin !== undefined),
    done,
  };
}

export type ProfileForm = ReturnType<typeof useProfileEditor>['form'];
