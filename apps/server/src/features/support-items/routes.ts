import type { Feature } from '#platform/registry';

import { excuseReachedAgents, textUnreachedAgents, TOPIC_KIND } from './text-agents';

export const supportItems: Feature = ({ outbox, sweep }) => {
  outbox.onSettled(TOPIC_KIND, excuseReachedAgents);
  sweep(textUnreachedAgents);
};
