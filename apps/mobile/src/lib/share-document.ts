import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { keepFile, keptFileUri } from '@/lib/storage/kept-files';

export interface SharedDocument {
  title: string;
  /** A whole HTML document, which a phone shares as a PDF. */
  html: string;
  /** What a browser shares or copies in its place. */
  link: string;
}

export async function shareDocument({ title, html }: SharedDocument): Promise<'shared' | 'copied'> {
  const printed = await printToFileAsync({ html });
  // The receiving app may read it much later. Kept files last until sign-out.
  const uri = keptFileUri(await keepFile(printed.uri));
  if (!uri) throw new Error('The PDF was not kept');
  new File(printed.uri).delete();
  await shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  return 'shared';
}
