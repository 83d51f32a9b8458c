import type { householdRoutes } from '@repair/contract/household';

import type { Context } from '#platform/context';
import { sendPage } from '#platform/http/page';
import type { Call } from '#platform/http/routes';
import { spend } from '#platform/limits';

import { TOKEN_FORM } from './qr-codes';
import { createReadLimit, DEAD_CODES_PER_CLIENT } from './reader-limits';
import { deadCodePage, responderPage } from './responder-page';
import type { HouseholdRow } from './tables';
import { publicView } from './views';

const findByToken = ({ db }: Context, token: string) =>
  TOKEN_FORM.test(token)
    ? db.selectFrom('households').selectAll().where('qr_token', '=', token).executeTakeFirst()
    : undefined;

/** A live code costs one indexed read. */
export function createCodeOpener(context: Context, onScan: (home: HouseholdRow) => void) {
  const countRead = createReadLimit(context);

  return async ({ params, caller, request, reply }: Call<typeof householdRoutes.responder>) => {
    const home = await findByToken(context, params.token);
    if (!home) {
      await spend(context, DEAD_CODES_PER_CLIENT, request.ip);
      return sendPage(reply.status(404), deadCodePage(context.settings));
    }
    countRead(params.token, request.ip);
    if (request.method === 'GET' && caller?.id !== home.owner_id) onScan(home);
    return sendPage(reply, responderPage(context.settings, publicView(home)));
  };
}
