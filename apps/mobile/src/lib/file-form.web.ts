import type { UploadFile } from '@/lib/upload-file';

export async function fileForm({ uri, name, type }: UploadFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', new File([await (await fetch(uri)).blob()], name, { type }));
  return form;
}
