import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const file = fileURLToPath(new URL('empty-database.tar.gz', import.meta.url));

/**
 * The build puts a newly initialised database beside the bundled command, since making one takes
 * seconds and 500 MB. Code run from source has none.
 */
export const EMPTY_DATABASE = existsSync(file) ? file : undefined;
