import type { User } from '@repair/contract/accounts';
import { create } from 'zustand';

interface SessionState {
  /** `starting` lasts only until storage has been read, before the first screen is drawn. */
  status: 'starting' | 'signed_out' | 'signed_in';
  token: string | null;
  user: User | null;
  /** The server ended the last sign-in, so the sign-in screen can say why it is back. */
  expired: boolean;
}

/** Signing in and out is the session service's job. */
export const useSession = create<SessionState>(() => ({
  status: 'starting',
  token: null,
  user: null,
  expired: false,
}));

/** Null when signed out, which a screen can see for one render on its way out. */
export const useUser = () => useSession((session) => session.user);

export const setUser = (user: User) =>
  useSession.setState((session) => (session.user?.id === user.id ? { user } : session));
