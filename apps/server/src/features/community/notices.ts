import { dropWaiting } from '#platform/outbox/queue';
import type { Work } from '#platform/work';

export function refresh(work: Work, ...userIds: string[]) {
  for (const id of userIds) work.publish(id, { type: 'refresh', topic: 'community' });
}

export const questionTopic = (residentId: string) => `safety-check:${residentId}`;

/** Stops a safety check's questions that have not left yet, and updates the residents' screens. */
export async function stopAsking(work: Work, residentIds: string[]) {
  await dropWaiting(work, residentIds.map(questionTopic), 'superseded');
  refresh(work, ...residentIds);
}
