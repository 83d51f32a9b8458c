import { communityRoutes, planRoutes, residentRoutes } from '@repair/contract/community';

import type { Caller } from '#platform/context';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { passOnCallsForHelp } from './calls-for-help';
import { readDashboard } from './dashboard';
import { leaveUnit } from './forget';
import { buyPlan, readPlan, restorePlan } from './plans';
import { acceptInvite, answerCheck, previewInvite, readResidency } from './residents';
import { endCheck, startCheck } from './safety-checks';
import { verifySubscriptions } from './subscriptions';
import {
  addUnit,
  editUnit,
  inviteResident,
  raiseRequest,
  removeResident,
  removeUnit,
  type UnitRef,
} from './units';

const plans: Feature = ({ context, route, sweep }) => {
  sweep(verifySubscriptions);
  route(planRoutes.get, ({ caller }) => readPlan(context, caller));
  route(planRoutes.buy, ({ caller, body: { plan, receipt } }) =>
    buyPlan(context, { userId: caller.id, receipt }, plan),
  );
  route(planRoutes.restore, ({ caller, body: { receipt } }) =>
    restorePlan(context, { userId: caller.id, receipt }),
  );
};

const unitIn = ({ caller, params }: { caller: Caller; params: { id: string } }): UnitRef => ({
  managerId: caller.id,
  unitId: params.id,
});

const managing: Feature = ({ context, route }) => {
  route(communityRoutes.dashboard, ({ caller }) => readDashboard(context, caller.id));
  route(communityRoutes.listUnits, async ({ caller }) => ({
    items: (await readDashboard(context, caller.id)).units,
  }));
  route(communityRoutes.addUnit, ({ caller, body }) => addUnit(context, caller.id, body));
  route(communityRoutes.editUnit, (call) => editUnit(context, unitIn(call), call.body));
  route(communityRoutes.removeUnit, (call) => removeUnit(context, unitIn(call)));
  route(communityRoutes.invite, (call) => inviteResident(context, unitIn(call)));
  route(communityRoutes.removeResident, (call) => removeResident(context, unitIn(call)));
  route(communityRoutes.raiseRequest, (call) => raiseRequest(context, unitIn(call), call.body));
  route(communityRoutes.startCheck, async ({ caller, body }) => {
    await startCheck(context, caller.id, body.id);
    return readDashboard(context, caller.id);
  });
  route(communityRoutes.endCheck, ({ caller, params }) => endCheck(context, caller.id, params.id));
};

const residing: Feature = ({ context, route, sweep }) => {
  sweep(passOnCallsForHelp);
  const residencyOf = async ({ id }: Caller) => ({ residency: await readResidency(context, id) });

  route(residentRoutes.get, ({ caller }) => residencyOf(caller));
  route(residentRoutes.preview, ({ caller, body }) =>
    previewInvite(context, caller.id, body.inviteCode),
  );
  route(residentRoutes.join, async ({ caller, body }) => {
    await acceptInvite(context, caller.id, body.inviteCode);
    return residencyOf(caller);
  });
  route(residentRoutes.leave, ({ caller }) =>
    transact(context, (work) => leaveUnit(work, caller.id)),
  );
  route(residentRoutes.answer, async ({ caller, body }) => {
    await answerCheck(context, caller.id, body);
    return residencyOf(caller);
  });
};

export const community: Feature = async (registry) => {
  for (const part of [plans, managing, residing]) await part(registry);
};
