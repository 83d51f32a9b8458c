import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CategoryStep } from '@/components/requests/category-step';
import { DetailsStep } from '@/components/requests/details-step';
import { PhotosStep } from '@/components/requests/photos-step';
import { ReviewStep } from '@/components/requests/review-step';
import { stepNamed } from '@/hooks/use-request-steps';
import { useDraft } from '@/stores/draft';

/** Shows the step that was asked for, or the first one that the draft has not yet been through. */
export default function NewRequestScreen() {
  const step = stepNamed(useLocalSearchParams().step);
  const stored = useDraft();
  // Sending ends the draft while this screen is still sliding away.
  const [draft, setDraft] = useState(stored);
  if (stored && stored !== draft) setDraft(stored);

  if (!draft || step === 'category') return <CategoryStep chosen={draft?.category} />;
  if (!draft.place || step === 'details') return <DetailsStep draft={draft} />;
  if (step === 'photos') return <PhotosStep draft={draft} />;
  return <ReviewStep draft={draft} place={draft.place} />;
}
