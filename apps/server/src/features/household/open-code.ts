import type { householdRoutes } from '@repair/contract/household';
import { sql } from 'kysely';

import { createBatcher, inOrderOf } from '#platform/batcher';
import type { Context } from '#platform/context';
import { clientAddressOf } from '#platform/http/client-address';
import { languageOf } from '#platform/http/language';
import { sendPage } from '#platform/http/page';
import type { Call } from '#platform/http/routes';
import { spend } from '#platform/limits';

import { TOKEN_FORM } from './qr-codes';
import { createReadLimit, DEAD_CODES_PER_CLIENT } from './reader-limits';
import { deadCodePage, responderPage } from './responder-page';
import type { HouseholdRow } from './tables';
import { publicView } from './views';

async function findByTokens({ db }: Context, tokens: string[]) {
  const homes = await db
    .selectFrom('households')
    .selectAll()
    .where('qr_token', '=', sql<string>`any(${tokens})`)
    .execute();
  return inOrderOf(tokens, homes, 'qr_token');
}

/** A live code costs one indexed read, which readers who arrive together share. */
export function createCodeOpener(context: Context, onScan: (home: HouseholdRow) => void) {
  const findByToken = createBatcher((tokens: string[]) => findByTokens(context, tokens));
  const countRead = createReadLimit(context);

  return async ({ params, caller, request, reply }: Call<typeof householdRoutes.responder>) => {
    const language = languageOf(request);
    const home = TOKEN_FORM.test(params.token) && (await findByToken(params.token));
    if (!home) {
      await spend(context, DEAD_CODES_PER_CLIENT, clientAddressOf(request));
      return sendPage(reply.status(404), deadCodePage(context.settings, language));
    }
    countRead(params.token, clientAddressOf(request));
    if (request.method === 'GET' && caller?.id !== home.owner_id) onScan(home);
    return sendPage(reply, responderPage(context.settings, publicView(home), language));
  };
}
