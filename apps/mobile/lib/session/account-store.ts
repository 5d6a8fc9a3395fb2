import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistOptions, type StorageValue } from 'zustand/middleware';
import { announceFailure } from '@/lib/failures';
import { eraseEntries, readEntries, writeEntries } from '@/lib/storage/entries';
import { onReturnFromOtherTab, tellOtherTabs } from '@/lib/storage/other-tabs';
import { deletePhotos, listPhotos } from '@/lib/storage/photos';

// The account's entries are read once, before any screen shows. Stores then load synchronously, so
// none can be written to before it has been read.
let open: { userId: string; entries: Map<string, string> } | null = null;
const reloaders: (() => void)[] = [];

const prefixOf = (userId: string): string => `account:${userId}:`;

/** Whose data the stores hold. Work that outlasts an account checks it before it writes. */
export const openAccountId = (): string | null => open?.userId ?? null;

// What one action changes is saved in one batch, and what changes meanwhile in the next.
const unsaved = new Map<string, unknown>();
let saving: Promise<void> | null = null;
let writeCount = 0;

async function saveAll(): Promise<void> {
  while (unsaved.size > 0) {
    const batch = [...unsaved];
    unsaved.clear();
    try {
      await writeEntries(batch.map(([key, value]) => [key, value ? JSON.stringify(value) : null]));
      // Cached replies are no one's work, and each tab reads its own.
      if (batch.some(([key]) => !key.includes(':reads:'))) tellOtherTabs();
    } catch {
      for (const [key, value] of batch) if (!unsaved.has(key)) unsaved.set(key, value);
      announceFailure("Couldn't save on this device. Free some storage space.");
      break;
    }
  }
  saving = null;
}

function write(name: string, value: object | null): void {
  if (!open) return;
  const key = prefixOf(open.userId) + name;
  open.entries.delete(key);
  unsaved.set(key, value);
  writeCount += 1;
  saving ??= Promise.resolve().then(saveAll);
}

/** Resolves once every change so far is on the device. */
export const saved = (): Promise<void> => saving ?? Promise.resolve();

/** Unreadable data counts as none: the app must start all the same. */
function decode<Value>(text: string | undefined, read: (stored: never) => Value): Value[] {
  try {
    return text ? [read(JSON.parse(text) as never)] : [];
  } catch {
    return [];
  }
}

/** Points every account store at this user's data, or at nothing. */
export async function openAccountStores(userId: string | null): Promise<void> {
  open = null;
  if (userId) {
    await saved();
    const entries = await readEntries(prefixOf(userId)).catch(() => {
      announceFailure("Couldn't read what is saved on this device.");
      return new Map<string, string>();
    });
    open = { userId, entries };
  }
  for (const reload of reloaders) reload();
}

/** Otherwise this tab would store its older drafts and lists over the other's. */
async function readAgain(): Promise<void> {
  const account = open;
  if (!account) return;
  await saved();
  const writesBefore = writeCount;
  const entries = await readEntries(prefixOf(account.userId));
  if (open !== account) return;
  if (writeCount !== writesBefore) return readAgain();
  account.entries = entries;
  for (const reload of reloaders) reload();
}

onReturnFromOtherTab(() => void readAgain().catch(announceFailure));

export async function eraseAccountStores(userId: string): Promise<void> {
  await saved();
  for (const key of unsaved.keys()) if (key.startsWith(prefixOf(userId))) unsaved.delete(key);
  await eraseEntries(prefixOf(userId));
  await deletePhotos(await listPhotos(userId));
}

/** Runs now and whenever the account changes, after the stores that were created before. */
export function onAccountOpened(load: () => void): void {
  reloaders.push(load);
  load();
}

/** The stored entry of this name, which is then removed. For carrying over what a release left. */
export function takeAccountEntry<Value>(
  name: string,
  read: (stored: never) => Value,
): Value | undefined {
  const text = open?.entries.get(prefixOf(open.userId) + name);
  if (text) write(name, null);
  return decode(text, read)[0];
}

/**
 * Values of the signed-in account, as one entry each: Android cannot read an entry above 2 MB.
 * `load` gets them all, now and whenever the account changes, but for those that `read` throws on.
 * The function that is returned stores a value, or removes it given null.
 */
export function openAccountFolder<Stored extends object, Value>(
  folder: string,
  read: (stored: Stored) => Value,
  load: (values: Value[]) => void,
): (name: string, value: Stored | null) => void {
  onAccountOpened(() => {
    const prefix = `${prefixOf(open?.userId ?? '')}${folder}:`;
    const entries = [...(open?.entries ?? [])].filter(([key]) => key.startsWith(prefix));
    for (const [key] of entries) open?.entries.delete(key);
    load(entries.flatMap(([, text]) => decode(text, read)));
  });
  return (name, value) => write(`${folder}:${name}`, value);
}

type StoreOptions<State> = Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'migrate' | 'partialize'
> & { version: number };

const shapeOf = (value: unknown): string => Object.prototype.toString.call(value);

function withStored<State extends object>(initial: State, stored: unknown): State {
  const fits = ([name, value]: [string, unknown]): boolean => {
    const expected: unknown = initial[name as keyof State];
    return typeof expected !== 'object' || !expected || shapeOf(expected) === shapeOf(value);
  };
  return { ...initial, ...Object.fromEntries(Object.entries(stored ?? {}).filter(fits)) };
}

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
  const read = ({
    state,
    version,
  }: StorageValue<Partial<State>>): StorageValue<Partial<State>> => ({
    state: { ...state },
    version,
  });
  const store = create<State>()(
    persist<State, [], [], Partial<State>>((...api) => (initial = initializer(...api)), {
      ...options,
      storage: {
        getItem: (name) => decode(open?.entries.get(prefixOf(open.userId) + name), read)[0] ?? null,
        setItem: write,
        removeItem: (name) => write(name, null),
      },
      merge: (stored) => withStored(initial, stored),
    }),
  );
  reloaders.push(() => void store.persist.rehydrate());
  return store;
}
