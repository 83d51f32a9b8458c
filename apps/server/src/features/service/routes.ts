import { serviceRoutes } from '@repair/contract/service';

import type { Feature } from '#platform/registry';

import { checkHealth } from './health';

export const service: Feature = ({ context, route }) => {
  route(serviceRoutes.health, () => checkHealth(context));

  route(serviceRoutes.info, () => {
    const { demo, country, currency, emergencyNumber, mapsKey = null } = context.settings;
    return { demo, country, currency, emergencyNumber, mapsKey };
  });
};
