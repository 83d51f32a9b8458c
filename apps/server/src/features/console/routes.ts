import { supportRoutes } from '@repair/contract/support';

import { cancelRequest } from '#features/dispatch/cancel-request';
import { lockDuty, passOn } from '#features/dispatch/duty';
import { lockRequest } from '#features/dispatch/rows';
import { recordSupportAction } from '#features/support-items/actions';
import { findTechnician, lockTechnician } from '#features/technicians/rows';
import { approve, markSuspended, refuse } from '#features/technicians/vetting';
import { found } from '#platform/errors';
import { readStoredFile } from '#platform/files';
import type { Feature } from '#platform/registry';
import { transact, type Work } from '#platform/work';

import { disputes } from './disputes';
import { readQueue } from './queue';
import { checkInQueue, offerByHand, readStuckRequest } from './stuck-requests';
import { findDocument, searchTechnicians, technicianFile } from './technician-files';

export const supportConsole: Feature = async (registry) => {
  const { context, route } = registry;
  await disputes(registry);

  const act = <Result>(
    record: Parameters<typeof recordSupportAction>[1],
    action: (work: Work) => Promise<Result>,
  ) =>
    transact(context, async (work) => {
      const result = await action(work);
      await recordSupportAction(work, record);
      return result;
    });

  route(supportRoutes.queue, ({ query }) => readQueue(context, query));

  route(supportRoutes.findTechnicians, async ({ query }) => ({
    items: await searchTechnicians(context, query.search),
  }));

  route(supportRoutes.technician, async ({ caller, params }) =>
    technicianFile(context, found(await findTechnician(context, params.userId)), caller.id),
  );

  route(supportRoutes.document, async ({ caller, params, query, reply }) => {
    const document = await findDocument(context, params.id, { caller, ...query });
    return reply.type(document.content_type).send(readStoredFile(context, document.id));
  });

  route(
    supportRoutes.approve,
    async ({ caller, params: { userId }, body: { reason, reviewed } }) => {
      const row = await act(
        { agentId: caller.id, action: 'approve', subjectId: userId, reason },
        async (work) => approve(work, found(await lockTechnician(work, userId)), reviewed),
      );
      return technicianFile(context, row, caller.id);
    },
  );

  route(supportRoutes.refuse, async ({ caller, params: { userId }, body: { reason } }) => {
    const row = await act(
      { agentId: caller.id, action: 'refuse', subjectId: userId, reason },
      async (work) => refuse(work, found(await lockTechnician(work, userId)), reason),
    );
    return technicianFile(context, row, caller.id);
  });

  route(supportRoutes.suspend, async ({ caller, params: { userId }, body: { reason } }) => {
    const row = await act(
      { agentId: caller.id, action: 'suspend', subjectId: userId, reason },
      async (work) => {
        const { technician, request } = await lockDuty(work, userId);
        await passOn(work, request, { actorId: caller.id, reason });
        return markSuspended(work, found(technician), reason);
      },
    );
    return technicianFile(context, row, caller.id);
  });

  route(supportRoutes.request, ({ caller, params }) =>
    readStuckRequest(context, params.id, caller.id),
  );

  route(supportRoutes.offerRequest, ({ caller, params: { id }, body }) =>
    act({ agentId: caller.id, action: 'offer', subjectId: id }, async (work) =>
      offerByHand(work, found(await lockRequest(work, id)), body.technicianId, caller.id),
    ),
  );

  route(supportRoutes.cancelRequest, ({ caller, params: { id }, body: { reason } }) =>
    act({ agentId: caller.id, action: 'cancel', subjectId: id, reason }, async (work) => {
      await checkInQueue(work, id);
      await cancelRequest(work, found(await lockRequest(work, id)), { actorId: caller.id, reason });
    }),
  );
};
