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
  const startsWithSearch = (column: string) =>
    sql<boolean>`(lower(${sql.ref(column)}) collate "C" between lower(${search}) and lower(${search}) || chr(1114111))`;
  return db
    .selectFrom('technicians')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['id', 'display_name as name', 'business_name as businessName', 'vetting'])
    .where((where) => where.or(['business_name', 'licence_no'].map(startsWithSearch)))
    .where('deletion_requested_at', 'is', null)
    .limit(MAX_MATCHES)
    .execute();
}
