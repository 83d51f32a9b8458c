import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { type Step, STEPS } from '@/lib/requests/draft';

/** Long enough for the screen in view to be painted first. */
const SETTLE_MS = 150;

const stepHref = (step: Step) =>
  step === 'category' ? '/requests/new' : `/requests/new?step=${step}`;

export const stepNamed = (name: unknown): Step => STEPS.find((step) => step === name) ?? 'category';

/** Each step is a screen in the stack, so that every kind of Back goes one step back. */
export const openStep = (step: Step) => router.push(stepHref(step));

/** Draws `step` out of sight while this screen is being read, so that a tap only has to show it. */
export function useStepAhead(step: Step | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (!step) return undefined;
      const timer = setTimeout(() => router.prefetch(stepHref(step)), SETTLE_MS);
      return () => clearTimeout(timer);
    }, [step]),
  );
}

/** Leaves the steps for Tracking, with Home behind it. */
export function openTracking(requestId: string) {
  router.dismissTo('/');
  router.push(`/requests/${requestId}`);
}

/** A draft that was resumed or reloaded has no earlier steps beneath it to go back to. */
export function useReturnToStep() {
  const navigation = useNavigation();
  return (step: Step) => {
    const [top, ...beneath] = [...(navigation.getState()?.routes ?? [])].reverse();
    const depth = beneath.findIndex(
      ({ name, params = {} }) =>
        name === top?.name && stepNamed('step' in params && params.step) === step,
    );
    if (depth >= 0) router.dismiss(depth + 1);
    // Not `replace`, which would show the step that was drawn ahead.
    else router.setParams({ step });
  };
}
