import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';
import { announceFailure } from '@/lib/failures';

// The account's entries are read once, before any screen shows. Stores then load synchronously, so
// none can be written to before it has been read.
let open: { prefix: string; entries: Map<string, string | null> } | null = null;
const reloaders: (() => void)[] = [];

const prefixOf = (userId: string): string => `account:${userId}:`;

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

function write(name: string, value: string | null): void {
  const key = open?.prefix + name;
  if (!open || open.entries.get(key) === value) return;
  open.entries.set(key, value);
  (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value)).catch(() =>
    announceFailure("Couldn't save on this device. Free some storage space."),
  );
}

const storage: StateStorage = {
  getItem: (name) => open?.entries.get(open.prefix + name) ?? null,
  setItem: write,
  removeItem: (name) => write(name, null),
};

/** Points every account store at this user's data, or at nothing. */
export async function openAccountStores(userId: string | null): Promise<void> {
  open = userId
    ? {
        prefix: prefixOf(userId),
        entries: new Map(await AsyncStorage.multiGet(await keysOf(userId))),
      }
    : null;
  for (const reload of reloaders) reload();
}

export async function eraseAccountStores(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysOf(userId));
}

/**
 * Values of the signed-in account that are kept as one entry each. `load` gets them all, now and
 * whenever the account changes. Writing null removes one.
 */
export function openAccountFolder<Value>(
  folder: string,
  load: (values: Value[]) => void,
): { write: (name: string, value: Value | null) => void } {
  const reload = (): void =>
    load(
      [...(open?.entries ?? [])].flatMap(([key, json]) =>
        json && key.startsWith(`${open?.prefix}${folder}:`) ? [JSON.parse(json) as Value] : [],
      ),
    );
  reloaders.push(reload);
  reload();
  return {
    write: (name, value) =>
      write(`${folder}:${name}`, value === null ? null : JSON.stringify(value)),
  };
}

type StoreOptions<State> = Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'migrate' | 'partialize'
> & { version: number };

/**
 * A zustand store that is kept on the device for the signed-in account alone. It outlives a restart
 * and an expired session, and is erased by signing out. Raise `version` and give `migrate` whenever
 * the stored shape changes.
 */
export function createAccountStore<State extends object>(
  options: StoreOptions<State>,
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  let initial: State;
  const store = create<State>()(
    persist<State, [], [], Partial<State>>((...api) => (initial = initializer(...api)), {
      ...options,
      storage: createJSONStorage(() => storage),
      merge: (stored) => ({ ...initial, ...(stored as Partial<State>) }),
    }),
  );
  reloaders.push(store.persist.rehydrate);
  return store;
}
