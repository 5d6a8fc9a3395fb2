import AsyncStorage from '@react-native-async-storage/async-storage';

// Text by key, in the phone's key-value store. plugins/storage-size.js raises Android's 6 MB limit.

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readEntries(prefix: string): Promise<Map<string, string>> {
  const keys = await keysUnder(prefix);
  const readOne = async (key: string): Promise<[string, string | null]> => [
    key,
    await AsyncStorage.getItem(key).catch(() => null),
  ];
  // One unreadable entry fails a whole batch.
  const pairs = await AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readOne)));
  return new Map(pairs.flatMap(([key, text]) => (text === null ? [] : [[key, text] as const])));
}

/** Null removes an entry. Removals come last, so that a crash in between loses nothing. */
export async function writeEntries(changes: [key: string, text: string | null][]): Promise<void> {
  const written = changes.filter((change): change is [string, string] => change[1] !== null);
  const removed = changes.filter(([, text]) => text === null).map(([key]) => key);
  if (written.length > 0) await AsyncStorage.multiSet(written);
  if (removed.length > 0) await AsyncStorage.multiRemove(removed);
}

export async function eraseEntries(prefix: string): Promise<void> {
  await writeEntries((await keysUnder(prefix)).map((key) => [key, null]));
}
