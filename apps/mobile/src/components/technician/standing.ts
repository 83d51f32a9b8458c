import type { Technician } from '@repair/contract/technicians';

export type Standing = 'needs_document' | 'pending' | 'refused' | 'approved' | 'suspended';

/** The server's `pending` covers three situations that read differently to a person. */
export function standingOf({ vetting, vettingNote, documents }: Technician): Standing {
  if (vetting !== 'pending') return vetting;
  if (vettingNote) return 'refused';
  return documents.length > 0 ? 'pending' : 'needs_document';
}
