import { refresh } from '#features/alerts/basics';
import { dropWaiting } from '#platform/outbox/queue';
import type { Work } from '#platform/work';

export function refreshManager(work: Work, managerId: string) {
  work.publish(managerId, { type: 'refresh', topic: 'community' });
}

/** The app keeps a residency with its alerts, since any alert answers a safety check. */
export const refreshResidents = (work: Work, ids: string[]) => refresh(work, 'alerts', ids);

export const questionTopic = (residentId: string) => `safety-check:${residentId}`;

/** Stops a safety check's questions that have not left yet, and updates the residents' screens. */
export async function stopAsking(work: Work, residentIds: string[]) {
  await dropWaiting(work, residentIds.map(questionTopic), 'superseded');
  refreshResidents(work, residentIds);
}
