import { accounts } from './accounts';
import { alerts } from './alerts';
import { chat } from './chat';
import { dispatch } from './dispatch';
import { household } from './household';
import { places } from './places';
import { platform } from './platform';

/** Applied in the order of their names. A released one is never edited. */
export const migrations: Record<string, string> = {
  '001-platform': platform,
  '002-accounts': accounts,
  '003-places': places,
  '004-dispatch': dispatch,
  '005-household': household,
  '006-alerts': alerts,
  '007-chat': chat,
};
