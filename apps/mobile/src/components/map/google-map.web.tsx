import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useService } from '@/api/service';

import type { MapProps } from './map-props';
import { Plan } from './plan';

const BrowserMap = lazy(() => import('./browser-map'));

export const useHasGoogleMap = () => Boolean(useService().mapsKey);

/** The plan stands in until the library has come, and for good if it does not. */
export function GoogleMap(props: MapProps) {
  const plan = <Plan {...props} />;
  return (
    <ErrorBoundary fallback={plan}>
      <Suspense fallback={plan}>
        <BrowserMap {...props} standIn={plan} />
      </Suspense>
    </ErrorBoundary>
  );
}
