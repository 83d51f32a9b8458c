import { placeRoutes } from '@repair/contract/places';
import { useMutation } from '@tanstack/react-query';

import { call } from '@/api/client';

/** An address that is not found fails with a 422, whose `suggestions` are near matches. */
export const useGeocode = () =>
  useMutation({
    mutationFn: (address: string) => call(placeRoutes.geocode, { body: { address } }),
  });
