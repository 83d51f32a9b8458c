import { forgetSettledNotices } from '#platform/outbox/settle';
import type { Feature } from '#platform/registry';

import { removeStrayFiles } from './stray-files';

export const deletion: Feature = ({ sweep }) => {
  sweep(forgetSettledNotices);
  sweep(removeStrayFiles);
};
