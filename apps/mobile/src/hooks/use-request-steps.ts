import { router, useNavigation } from 'expo-router';

import { type Step, STEPS } from '@/lib/requests/draft';

const stepHref = (step: Step) =>
  step === 'category' ? '/requests/new' : `/requests/new?step=${step}`;

export const stepNamed = (name: unknown): Step => STEPS.find((step) => step === name) ?? 'category';

/** Each step is a screen in the stack, so that every kind of Back goes one step back. */
export const openStep = (step: Step) => router.push(stepHref(step));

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
    else router.replace(stepHref(step));
  };
}
