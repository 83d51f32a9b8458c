import { commonErrors } from '@repair/contract/errors';
import type { RepairRequest } from '@repair/contract/requests';

import { ApiError } from '@/api/api-error';
import { lookUpRequest, rememberRequest, submitRequest } from '@/api/requests';
import { i18n } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import {
  type Draft,
  type DraftPlace,
  hasSameWords,
  isSameEmergency,
  toNewRequest,
} from '@/lib/requests/draft';
import { showToast } from '@/lib/toast';
import { discardPhotos, queueRequestPhotos } from '@/services/request-photos';
import { clearDraft, editDraft, readDraft } from '@/stores/draft';

export async function sendDraft(draft: Draft, place: DraftPlace): Promise<RepairRequest> {
  // Stored first: the app may be closed before the answer comes.
  editDraft({ unconfirmed: true });
  try {
    return await submitRequest(toNewRequest(draft, place));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === commonErrors.id_reused.code) {
      // An earlier try did arrive, and the draft has been edited since.
      const earlier = await lookUpRequest(draft.id);
      if (earlier) return earlier;
    } else if (error.status !== null && error.status < 500) {
      editDraft({ unconfirmed: draft.unconfirmed });
    }
    throw error;
  }
}

export function discardDraft() {
  discardPhotos(readDraft()?.photos ?? []);
  clearDraft();
}

/** One that holds words or photos stays on Home until it is discarded there. */
export function discardDraftIfBlank() {
  const draft = readDraft();
  if (!draft?.description && !draft?.accessDetails && !draft?.photos.length) clearDraft();
}

const sayEarlierTryArrived = (message: string) =>
  showToast({ tone: 'warning', title: i18n.t('requests:send.earlier_arrived'), message });

/** The server is now known to hold `request`. True if that ends the draft. */
export function settleDraft(request: RepairRequest) {
  const draft = readDraft();
  if (draft?.id !== request.id) return false;
  rememberRequest(request);

  if (!isSameEmergency(draft, request)) {
    // Since its first try, the draft has become a request for something else.
    editDraft({ id: newId(), unconfirmed: false });
    sayEarlierTryArrived(i18n.t('requests:send.other_kept'));
    return false;
  }
  if (!hasSameWords(draft, request)) sayEarlierTryArrived(i18n.t('requests:send.edits_left_out'));
  queueRequestPhotos(request.id, draft.photos);
  clearDraft();
  return true;
}
