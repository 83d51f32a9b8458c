import type { Work } from '#platform/work';

interface SupportAction {
  agentId: string;
  action: string;
  subjectId: string;
  reason?: string;
}

/** Keeps who did what, in the transaction that does it. */
export const recordSupportAction = (
  work: Work,
  { agentId, action, subjectId, reason }: SupportAction,
) =>
  work.db
    .insertInto('support_actions')
    .values({ agent_id: agentId, action, subject_id: subjectId, reason, at: work.now })
    .execute();
