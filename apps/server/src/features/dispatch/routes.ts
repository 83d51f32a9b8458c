import { offerRoutes } from '@repair/contract/offers';
import { requestRoutes } from '@repair/contract/requests';
import { technicianRoutes } from '@repair/contract/technicians';

import { technicianView } from '#features/technicians/views';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { advanceJob } from './advance-job';
import { acceptOffer, declineOffer } from './answer-offer';
import { cancelRequest } from './cancel-request';
import { setAvailability } from './duty';
import { expireOffers } from './expire-offers';
import { noticeStalledJobs } from './progress';
import { listRequests, readRequest, readWork } from './read-requests';
import { replaceStalledTechnician, withdrawFromJob } from './release';
import { lockRequestAs } from './rows';
import { submitRequest } from './submit-request';
import { createTracker } from './tracking';
import { adviseTryingElsewhere, keepSearching } from './unmatched';
import { requestView } from './views';

const requesterSide: Feature = ({ context, route }) => {
  route(requestRoutes.submit, async ({ caller, body }) =>
    requestView(context, await submitRequest(context, caller.id, body), caller.id),
  );

  route(requestRoutes.list, ({ caller, query }) => listRequests(context, caller.id, query));
  route(requestRoutes.get, ({ caller, params }) => readRequest(context, params.id, caller.id));

  route(requestRoutes.cancel, async ({ caller, params }) => {
    await transact(context, async (work) => {
      const request = await lockRequestAs(work, params.id, 'requester_id', caller.id);
      await cancelRequest(work, request, { actorId: caller.id });
    });
    return readRequest(context, params.id, caller.id);
  });

  route(requestRoutes.findSomeoneElse, async ({ caller, params }) => {
    await replaceStalledTechnician(context, params.id, caller.id);
    return readRequest(context, params.id, caller.id);
  });
};

const technicianSide: Feature = ({ context, route, onFrame }) => {
  const reportFix = createTracker(context);
  route(
    technicianRoutes.reportFix,
    async ({ caller, body }) => ({ duty: await reportFix(caller.id, body) }) as const,
  );
  onFrame('tech.location', technicianRoutes.reportFix.access, (caller, fix) =>
    reportFix(caller.id, fix),
  );

  route(technicianRoutes.setAvailability, async ({ caller, body }) =>
    technicianView(context, await setAvailability(context, caller.id, body.available)),
  );

  route(offerRoutes.work, ({ caller }) => readWork(context, caller.id));
  route(offerRoutes.decline, ({ caller, params }) => declineOffer(context, params.id, caller.id));
  route(offerRoutes.accept, async ({ caller, params }) =>
    readRequest(context, await acceptOffer(context, params.id, caller.id), caller.id),
  );

  route(requestRoutes.setStatus, async ({ caller, params, body }) => {
    await advanceJob(context, params.id, caller.id, body.status);
    return readRequest(context, params.id, caller.id);
  });

  route(requestRoutes.withdraw, ({ caller, params, body }) =>
    withdrawFromJob(context, params.id, caller.id, body.reason),
  );
};

export const dispatch: Feature = async (registry) => {
  await requesterSide(registry);
  await technicianSide(registry);
  [expireOffers, keepSearching, adviseTryingElsewhere, noticeStalledJobs].forEach(registry.sweep);
};
