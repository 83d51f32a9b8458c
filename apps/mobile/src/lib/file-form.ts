import type { UploadFile } from '@/lib/upload-file';

export async function fileForm({ uri, name, type }: UploadFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part of this shape from disk; the DOM's types do not know it.
  form.append('file', { uri, name, type } as unknown as Blob);
  return form;
}
