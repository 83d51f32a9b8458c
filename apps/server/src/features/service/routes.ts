import { serviceRoutes } from '@repair/contract/service';

import type { Feature } from '#platform/registry';

import { checkHealth } from './health';
import { describeApi } from './openapi';

export const service: Feature = ({ context, route, routes }) => {
  let description: ReturnType<typeof describeApi> | undefined;

  route(serviceRoutes.health, () => checkHealth(context));

  route(serviceRoutes.openApi, () => (description ??= describeApi(routes, context.publicUrl())));

  route(serviceRoutes.info, () => {
    const { demo, country, currency, emergencyNumber, mapsKey = null } = context.settings;
    return { demo, country, currency, emergencyNumber, mapsKey };
  });
};
