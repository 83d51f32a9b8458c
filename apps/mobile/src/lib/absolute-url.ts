import { serverUrl } from '@/lib/server-url';

/** The server gives its media and pages as paths. Any other address is left as it is. */
export const absoluteUrl = (url: string) => (url.startsWith('/') ? serverUrl() + url : url);
