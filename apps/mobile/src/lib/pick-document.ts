import { technicianDocument } from '@repair/contract/technicians';
import { getDocumentAsync } from 'expo-document-picker';

import type { UploadFile } from '@/lib/upload-file';

/** A PDF or JPEG of the user's choice, or null if they close the picker. */
export async function pickDocument(): Promise<(UploadFile & { size: number }) | null> {
  const type = technicianDocument.shape.contentType.options;
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType, size = 0 } = asset;
  return { uri, name, size, type: mimeType || 'application/octet-stream' };
}
