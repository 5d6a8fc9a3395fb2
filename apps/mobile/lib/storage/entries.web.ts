import { createStore, promisifyRequest } from 'idb-keyval';

// Text by key, in IndexedDB: local storage holds only 5 MB.

const inStore = createStore('tcscan', 'entries');
const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** Null removes an entry. */
export function writeEntries(changes: [key: string, text: string | null][]): Promise<void> {
  return inStore('readwrite', (store) => {
    for (const [key, text] of changes) {
      if (text === null) store.delete(key);
      else store.put(text, key);
    }
    // An explicit commit goes through even if the page is closed at once.
    store.transaction.commit();
    return promisifyRequest<void>(store.transaction);
  });
}

/** Release 0.1 kept its entries in local storage. */
async function moveFromLocalStorage(prefix: string): Promise<void> {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return;
  await writeEntries(keys.map((key) => [key, localStorage.getItem(key)]));
  for (const key of keys) localStorage.removeItem(key);
}

export async function readEntries(prefix: string): Promise<Map<string, string>> {
  await moveFromLocalStorage(prefix);
  const [keys, texts] = await inStore('readonly', (store) =>
    Promise.all([
      promisifyRequest(store.getAllKeys(under(prefix))),
      promisifyRequest<string[]>(store.getAll(under(prefix))),
    ]),
  );
  return new Map(texts.map((text, at) => [keys[at] as string, text]));
}

export function eraseEntries(prefix: string): Promise<void> {
  return inStore('readwrite', (store) => {
    store.delete(under(prefix));
    return promisifyRequest<void>(store.transaction);
  });
}
