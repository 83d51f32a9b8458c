import { resettable } from '../resettable';
import { fakeFiles } from './expo-file-system';

/** The documents sent to the printer. A "PDF" here is a file that holds its HTML. */
export const fakePrinter = resettable(() => ({ documents: [], failure: undefined }));

export async function printAsync({ html }) {
  if (fakePrinter.failure) throw fakePrinter.failure;
  fakePrinter.documents.push(html);
}

export async function printToFileAsync({ html }) {
  const uri = 'file:///cache/Print/document.pdf';
  fakeFiles.contents.set(uri, Buffer.from(html));
  return { uri, numberOfPages: 1 };
}
