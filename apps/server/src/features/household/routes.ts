import { householdRoutes } from '@repair/contract/household';

import type { Caller } from '#platform/context';
import { found } from '#platform/errors';
import { languageOf } from '#platform/http/language';
import { renderPage } from '#platform/http/page';
import { spend } from '#platform/limits';
import type { Feature } from '#platform/registry';
import { transact, type Work } from '#platform/work';

import { CHANGES_PER_OWNER, loadHousehold } from './households';
import { createCodeOpener } from './open-code';
import { confirmSticker, revokeQrCode } from './qr-codes';
import { confirmProfile, remindToConfirm } from './reminders';
import { responderPage } from './responder-page';
import { saveHousehold } from './save-household';
import { createScanLog } from './scans';
import type { HouseholdRow } from './tables';
import { ownerView, publicView } from './views';

type Change = (work: Work, ownerId: string) => Promise<HouseholdRow | undefined>;

export const household: Feature = ({ context, route, sweep }) => {
  const scans = createScanLog(context);

  const apply = (caller: Caller, change: Change) =>
    transact(context, async (work) => {
      await spend(work, CHANGES_PER_OWNER, caller.id);
      return ownerView(work, found(await change(work, caller.id)));
    });

  route(householdRoutes.get, async ({ caller }) =>
    ownerView(context, await loadHousehold(context, caller.id)),
  );
  route(householdRoutes.save, ({ caller, body }) =>
    apply(caller, (work, ownerId) => saveHousehold(work, ownerId, body)),
  );
  route(householdRoutes.confirm, ({ caller }) => apply(caller, confirmProfile));
  route(householdRoutes.regenerateQr, ({ caller }) => apply(caller, revokeQrCode));
  route(householdRoutes.confirmSticker, ({ caller }) => apply(caller, confirmSticker));

  route(householdRoutes.preview, async ({ caller, request }) => {
    const home = await loadHousehold(context, caller.id);
    const page = responderPage(context.settings, publicView(home), languageOf(request));
    return { html: renderPage(page) };
  });
  route(householdRoutes.responder, createCodeOpener(context, scans.add));

  sweep(remindToConfirm);
  sweep({ name: 'scans being written', everyMs: 60_000, run: scans.written });
};
