import type { RequestRow } from '#features/dispatch/tables';
import { refreshSupport } from '#features/support-items/items';
import type { Work } from '#platform/work';

interface Notices {
  requester?: string;
  technician?: string;
}

/** Refreshes the bill on every screen that shows it, and sends each side its notice, if any. */
export function announceBill(work: Work, request: RequestRow, notices: Notices = {}) {
  const sides = [
    [request.requester_id, notices.requester],
    [request.technician_id, notices.technician],
  ] as const;
  for (const [userId, notice] of sides) {
    if (!userId) continue;
    work.publish(userId, { type: 'refresh', topic: 'requests' });
    if (!notice) continue;
    work.notify({
      userId,
      sms: 'opted_in',
      message: `payments:notices.${notice}`,
      params: { category: request.category },
      link: `/requests/${request.id}/bill`,
    });
  }
  refreshSupport(work);
}
