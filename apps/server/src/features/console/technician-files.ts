import { fillPath } from '@repair/contract/route';
import { supportRoutes, type TechnicianFile } from '@repair/contract/support';
import { sql } from 'kysely';

import { loadUser } from '#features/accounts/users';
import type { TechnicianRow } from '#features/technicians/tables';
import { technicianView } from '#features/technicians/views';
import type { Caller, Context } from '#platform/context';
import { found } from '#platform/errors';
import { admit } from '#platform/http/access';
import { signedReader, signPath } from '#platform/signatures';

const MAX_MATCHES = 20;

const documentPath = (id: string) => fillPath(supportRoutes.document, { id });

export async function technicianFile(
  context: Context,
  row: TechnicianRow,
  agentId: string,
): Promise<TechnicianFile> {
  const view = await technicianView(context, row);
  return {
    ...view,
    id: row.user_id,
    name: (await loadUser(context, row.user_id)).display_name,
    documents: view.documents.map((document) => ({
      ...document,
      url: signPath(context, documentPath(document.id), agentId),
    })),
  };
}

/** For a support agent's token, or a link signed for someone who still is one. */
export async function findDocument(
  context: Context,
  id: string,
  { caller, signature }: { caller?: Caller; signature?: string },
) {
  const signedFor = signedReader(context, documentPath(id), signature);
  const linkHolds =
    signedFor !== undefined && (await loadUser(context, signedFor)).role === 'support';
  if (!linkHolds) admit(['support'], caller);
  return found(
    await context.db
      .selectFrom('technician_documents')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export function searchTechnicians({ db }: Context, search: string) {
  // Each reads its index in order and stops, however many begin with a common word.
  const firstMatches = (column: string) => {
    const key = sql`lower(${sql.ref(column)}) collate "C"`;
    return sql`array(
      select user_id from (
        select user_id, ${key} as key from technicians
        where ${key} >= lower(${search}) order by ${key} limit ${sql.lit(MAX_MATCHES)}
      ) as following
      where starts_with(key, lower(${search}))
        and (select deletion_requested_at from users where id = user_id) is null
    )`;
  };
  return db
    .selectFrom('technicians')
    .select(['user_id as id', 'business_name as businessName', 'vetting'])
    .select(sql<string>`(select display_name from users where id = user_id)`.as('name'))
    .where(
      'user_id',
      '=',
      sql<string>`any(${firstMatches('business_name')} || ${firstMatches('licence_no')})`,
    )
    .orderBy('business_name')
    .limit(MAX_MATCHES)
    .execute();
}
