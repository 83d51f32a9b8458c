import { isOpen } from '@repair/contract/request-status';

import { useCurrentRequests } from '@/api/requests';
import { useDraft } from '@/stores/draft';

import { CalmWelcome } from './calm-welcome';
import { DraftCard } from './draft-card';
import { RequestCard } from './request-card';

/** Apart from Home, which lies beneath the steps and would be drawn again at each key typed there. */
export function OpenRequests() {
  const requests = useCurrentRequests().data ?? [];
  const underWay = requests.filter(({ status }) => isOpen(status));
  const draft = useDraft();
  if (!draft && requests.length === 0) return <CalmWelcome />;
  return (
    <>
      {draft ? <DraftCard draft={draft} /> : null}
      {underWay.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </>
  );
}
