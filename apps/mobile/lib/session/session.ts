import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema, type Session, type User } from '@tcscan/contracts/account';
import { create } from 'zustand';
import { queryClient } from '@/lib/api/query-client';
import { announceFailure } from '@/lib/failures';
import { eraseAccountStores, openAccountStores } from './account-store';
import { readSecret, removeSecret, writeSecret } from './secure-storage';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user:1';

interface SessionState {
  /** `expired`: the server refused the token. `left`: the user signed out. */
  status: 'loading' | 'signed-in' | 'absent' | 'expired' | 'left' | 'deleted';
  token: string | null;
  /** Outlasts the session, so that screens on their way out still have someone to show. */
  user: User | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'loading',
  token: null,
  user: null,
}));

/** The signed-in user. For screens behind the sign-in guard. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useUser needs a signed-in screen.');
  return user;
}

async function enter({ token, user }: Session): Promise<void> {
  queryClient.clear();
  await openAccountStores(user.id);
  useSession.setState({ status: 'signed-in', token, user });
}

/** The last user, which is kept for as long as their data is. Unreadable counts as none. */
function storedUser(): Promise<User | null> {
  return AsyncStorage.getItem(USER_KEY)
    .then((json) => userSchema.parse(JSON.parse(json ?? '')))
    .catch(() => null);
}

/** Opens the last session from the device alone, so the app starts offline. */
export async function restoreSession(): Promise<void> {
  // A keychain restored from another phone's backup cannot be read; signing in replaces it.
  const [token, user] = await Promise.all([readSecret(TOKEN_KEY).catch(() => null), storedUser()]);
  if (token && user) await enter({ token, user });
  else useSession.setState({ status: 'absent' });
}

export async function startSession(session: Session): Promise<void> {
  const last = await storedUser();
  // The address has a new account, so the one whose session expired here has been deleted.
  if (last?.email === session.user.email && last.id !== session.user.id)
    await eraseAccountStores(last.id);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await writeSecret(TOKEN_KEY, session.token);
  await enter(session);
}

/** Takes in a newer copy of the signed-in user. */
export function setUser(user: User): void {
  const session = useSession.getState();
  if (!session.token || session.user?.id !== user.id) return;
  useSession.setState({ user });
  AsyncStorage.setItem(USER_KEY, JSON.stringify(user)).catch(announceFailure);
}

/** An expired session keeps the account's data on the device for its return. The others erase it. */
export async function endSession(status: 'expired' | 'left' | 'deleted'): Promise<void> {
  const { user } = useSession.getState();
  useSession.setState({ status, token: null });
  queryClient.clear();
  await openAccountStores(null);
  const erasing = status !== 'expired' && user;
  await Promise.all([
    removeSecret(TOKEN_KEY),
    erasing && eraseAccountStores(user.id),
    erasing && AsyncStorage.removeItem(USER_KEY),
  ]);
}
