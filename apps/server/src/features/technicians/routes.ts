import { technicianRoutes } from '@repair/contract/technicians';

import { HOUR } from '#platform/clock';
import { type Budget, spend } from '#platform/limits';
import type { Feature } from '#platform/registry';

import { addDocument } from './documents';
import { warnOfOldFixes } from './fix-warnings';
import { warnOfInsuranceExpiry } from './insurance-warnings';
import { findTechnician, withDetails } from './rows';
import { saveDetails } from './save-details';
import { documentView, technicianView } from './views';

// Each may call on support's attention.
const CHANGES: Budget = { name: 'technician changes', limit: 120, windowSeconds: HOUR };

export const technicians: Feature = ({ context, route, sweep }) => {
  route(technicianRoutes.get, async ({ caller }) =>
    technicianView(context, withDetails(await findTechnician(context, caller.id))),
  );

  route(technicianRoutes.save, async ({ caller, body }) => {
    await spend(context, CHANGES, caller.id);
    return technicianView(context, await saveDetails(context, caller.id, body));
  });

  route(technicianRoutes.addDocument, async ({ caller, readFile }) => {
    await spend(context, CHANGES, caller.id);
    return documentView(await addDocument(context, caller.id, await readFile()));
  });

  sweep(warnOfInsuranceExpiry);
  sweep(warnOfOldFixes);
};
