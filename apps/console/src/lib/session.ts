import type { Session, User } from '@tcscan/contracts/account';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  session: Session | null;
  /** Why the last session ended, when the agent did not end it. */
  notice: string | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, notice: null }), {
    name: 'console:session',
    version: 1,
  }),
);

// Signing out in one tab signs out in all.
addEventListener('storage', () => void useSession.persist.rehydrate());

/** For screens inside the shell, which shows them only to someone signed in. */
export const useAgent = (): User => useSession(({ session }) => session?.user) as User;
