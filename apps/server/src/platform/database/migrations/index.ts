import { accounts } from './accounts';
import { alerts } from './alerts';
import { chat } from './chat';
import { community } from './community';
import { deletion } from './deletion';
import { dispatch } from './dispatch';
import { household } from './household';
import { payments } from './payments';
import { places } from './places';
import { platform } from './platform';
import { providerSignIn } from './provider-sign-in';
import { reviews } from './reviews';
import { supportTexts } from './support-texts';

/** Applied in the order of their names. A released one is never edited. */
export const migrations: Record<string, string> = {
  '001-platform': platform,
  '002-accounts': accounts,
  '003-places': places,
  '004-dispatch': dispatch,
  '005-household': household,
  '006-alerts': alerts,
  '007-chat': chat,
  '008-payments': payments,
  '009-reviews': reviews,
  '010-community': community,
  '011-provider-sign-in': providerSignIn,
  '012-deletion': deletion,
  '013-support-texts': supportTexts,
};
