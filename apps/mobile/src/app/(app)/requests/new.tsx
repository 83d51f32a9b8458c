import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CategoryStep } from '@/components/requests/category-step';
import { DetailsStep } from '@/components/requests/details-step';
import { PhotosStep } from '@/components/requests/photos-step';
import { ReviewStep } from '@/components/requests/review-step';
import { stepNamed } from '@/hooks/use-request-steps';
import { blankDraft } from '@/lib/requests/draft';
import { useDraft } from '@/stores/draft';

/** Lets a step be drawn ahead of its turn, before a category has been picked. */
const NOTHING_YET = blankDraft('', 'other');

/** Shows the step that was asked for, or the first one that the draft has not yet been through. */
export default function NewRequestScreen() {
  const step = stepNamed(useLocalSearchParams().step);
  const isInView = useIsFocused();
  const stored = useDraft();
  // A step out of view stays as it is, and so does one that slides away once the draft is sent.
  const [kept, keep] = useState(stored);
  if (isInView && stored && stored !== kept) keep(stored);
  const draft = isInView ? kept : (kept ?? NOTHING_YET);

  if (!draft || step === 'category')
    return <CategoryStep chosen={isInView ? stored?.category : kept?.category} />;
  if (step === 'photos' && (draft.place || !isInView)) return <PhotosStep photos={draft.photos} />;
  if (step === 'review' && draft.place) return <ReviewStep draft={draft} place={draft.place} />;
  return <DetailsStep draft={draft} />;
}
