import { randomUUID } from 'node:crypto';

import { MAX_DOCUMENTS, technicianErrors } from '@repair/contract/technicians';

import { refreshSupport } from '#features/support-items/items';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { removeStoredFile, storeFile } from '#platform/files';
import type { Upload } from '#platform/http/upload';
import { transact, type Work } from '#platform/work';

import { lockTechnician, updateTechnician, withDetails } from './rows';
import { askForReview } from './vetting';

const MAX_NAME_LENGTH = 120;

/** By content, since a file's name and stated type are whatever the sender says. */
function contentTypeOf(content: Buffer) {
  if (content.subarray(0, 3).equals(Buffer.from([0xff, 0xd8, 0xff]))) return 'image/jpeg';
  // Readers accept the PDF mark anywhere in the first kilobyte, and some scanners rely on that.
  if (content.subarray(0, 1024).includes('%PDF-')) return 'application/pdf';
  throw new Refusal(technicianErrors.document_type);
}

export async function addDocument(
  context: Context,
  technicianId: string,
  { name, content }: Upload,
) {
  const document = {
    id: randomUUID(),
    technician_id: technicianId,
    name: name.slice(-MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ''),
    content_type: contentTypeOf(content),
    uploaded_at: context.clock.now(),
  } as const;
  await storeFile(context, document.id, content);
  try {
    await transact(context, async (work) => {
      await admitDocument(work, technicianId);
      await work.db.insertInto('technician_documents').values(document).execute();
    });
  } catch (error) {
    if (error instanceof Refusal) await removeStoredFile(context, document.id);
    throw error;
  }
  return document;
}

async function admitDocument(work: Work, id: string) {
  const technician = withDetails(await lockTechnician(work, id));
  const held = await work.db
    .selectFrom('technician_documents')
    .select('id')
    .where('technician_id', '=', id)
    .execute();
  if (held.length >= MAX_DOCUMENTS)
    throw new Refusal(technicianErrors.document_limit, { values: { limit: MAX_DOCUMENTS } });
  refreshSupport(work);
  if (technician.vetting !== 'pending') return;
  // A new document is how a refused applicant tries again.
  await askForReview(work, id);
  await updateTechnician(work, id, { vetting_note: null });
}
