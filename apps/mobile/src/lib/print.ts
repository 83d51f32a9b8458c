import { printAsync } from 'expo-print';

// How iOS reports that the print dialog was closed.
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog on a whole HTML document. */
export async function printDocument(html: string) {
  try {
    await printAsync({ html });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
}
