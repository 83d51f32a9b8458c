import type { Session } from '@repair/contract/accounts';
import { deletionRoutes } from '@repair/contract/deletion';

import { ApiError } from '@/api/api-error';
import { call, onTokenRejected, reportTokenRejected } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { eraseSavedQueries, loadSavedQueries } from '@/api/saved-queries';
import { type Stop, stopAll } from '@/lib/listeners';
import { accountStorage } from '@/lib/storage/account-storage';
import { asksToKeepSignIn, readSecret, writeSecret } from '@/lib/storage/backends';
import { releaseAllFiles } from '@/lib/storage/kept-files';
import { endOnServer } from '@/services/ended-sessions';
import { useSession } from '@/stores/session';

const SECRET_KEY = 'session';
/** Apart from the stored state's: a later app must convert a sign-in, never drop it. */
const SAVED_SESSION_VERSION = 1;
const OWNS_FILES = 'owns-files';

interface SavedSession extends Session {
  /** In a browser, whether the sign-in outlives the tab. */
  keep: boolean;
}

let current: { token: string; keep: boolean; stopSaving: Stop } | null = null;
let isDeleting = false;

const save = (session: SavedSession) =>
  writeSecret(SECRET_KEY, { version: SAVED_SESSION_VERSION, ...session }, session.keep);

function open({ token, user, keep }: SavedSession) {
  accountStorage.open(user.id, keep);
  // Files kept after a 401 are the earlier account's, unless this is that account again.
  if (!accountStorage.read(OWNS_FILES)) releaseAllFiles();
  accountStorage.write(OWNS_FILES, true);

  const stopSaving = stopAll(
    loadSavedQueries(),
    useSession.subscribe((now, before) => {
      if (now.user && before.user && now.user !== before.user) {
        save({ token, user: now.user, keep });
      }
    }),
  );
  current = { token, keep, stopSaving };
  useSession.setState({ status: 'signed_in', token, user, expired: false });
}

/** The one way out of a session, whoever ends it. */
function close(next: { status: 'starting' | 'signed_out'; expired: boolean }, erase?: () => void) {
  // The socket, location and notices follow the session store, so they stop here, first.
  useSession.setState({ ...next, token: null, user: null });
  current?.stopSaving();
  current = null;
  erase?.();
  accountStorage.close();
  queryClient.clear();
}

function forgetSavedSession(token: string, keep: boolean) {
  // Another tab may have signed in since.
  if (readSecret<SavedSession>(SECRET_KEY)?.token === token) writeSecret(SECRET_KEY, null, keep);
}

/** `keep` is a browser's "Keep me signed in"; a phone ignores it. */
export function signIn(session: Session, { keep = false } = {}) {
  signOut();
  // A session that is still stored belongs to another tab, and so does its data.
  if (asksToKeepSignIn && !readSecret(SECRET_KEY)) accountStorage.gatherLeftovers(keep);
  const saved = { token: session.token, user: session.user, keep };
  save(saved);
  open(saved);
}

/** Erases everything of the account's at once, with or without a connection. */
export function signOut() {
  if (!current) return;
  const { token, keep } = current;
  close({ status: 'signed_out', expired: false }, () => {
    accountStorage.erase();
    releaseAllFiles();
  });
  forgetSavedSession(token, keep);
  endOnServer({ token, keep });
}

/** The server closes the socket before it answers, and that must not pass for a lapsed sign-in. */
export async function deleteAccount() {
  isDeleting = true;
  try {
    await call(deletionRoutes.deleteMe).finally(() => (isDeleting = false));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) reportTokenRejected();
    throw error;
  }
  signOut();
}

// Drafts and unsent work stay for the same account's return; the server's data does not.
onTokenRejected(() => {
  if (!current || isDeleting) return;
  const { token, keep } = current;
  close({ status: 'signed_out', expired: true }, eraseSavedQueries);
  forgetSavedSession(token, keep);
});

/**
 * Picks up the stored session, if none is open. A keychain that cannot be read, as on a locked
 * phone, is not a sign-out: nothing is erased, and the next call tries again.
 */
export function restoreSession(): 'restored' | 'none' | 'unreadable' {
  if (current) return 'restored';
  try {
    const saved = readSecret<SavedSession>(SECRET_KEY);
    if (saved) open(saved);
    return saved ? 'restored' : 'none';
  } catch {
    return 'unreadable';
  }
}

/** Lets go of the session in memory, and leaves storage as it is. */
export const suspendSession = () => close({ status: 'starting', expired: false });
