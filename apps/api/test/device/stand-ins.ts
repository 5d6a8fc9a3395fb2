// What a phone gives the app, kept in memory. A run that has been ended can change nothing.

export interface Disk {
  entries: Map<string, string>;
  secrets: Map<string, string>;
  files: Map<string, Blob>;
}

export const emptyDisk = (): Disk => ({ entries: new Map(), secrets: new Map(), files: new Map() });

function fileSystem(files: Disk['files'], change) {
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class File {
    constructor(...parts) {
      this.uri = uriOf(parts);
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri)?.size ?? 0;
    }
    async copy(to) {
      change(() => files.set(to.uri, files.get(this.uri)));
    }
    delete() {
      change(() => files.delete(this.uri));
    }
  }
  class Directory {
    exists = true;
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    create() {}
    list() {
      return [...files.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'file:///documents' } };
}

export function standInsFor({ entries, secrets, files }: Disk, run) {
  const change = (step) => void (run.ended || step());
  const disk = fileSystem(files, change);
  const tell = (message) => run.ended || run.toasts.push(message.message ?? message);
  return {
    '@react-native-async-storage/async-storage': {
      getAllKeys: async () => [...entries.keys()],
      getItem: async (key) => entries.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
      setItem: async (key, text) => change(() => entries.set(key, text)),
      multiSet: async (pairs) => change(() => pairs.forEach((pair) => entries.set(...pair))),
      removeItem: async (key) => change(() => entries.delete(key)),
      multiRemove: async (keys) => change(() => keys.forEach((key) => entries.delete(key))),
    },
    'expo-secure-store': {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: async (key, text) => change(() => secrets.set(key, text)),
      deleteItemAsync: async (key) => change(() => secrets.delete(key)),
    },
    'expo-file-system': disk,
    'expo-crypto': { randomUUID: () => crypto.randomUUID() },
    'expo-network': {
      addNetworkStateListener: () => ({ remove() {} }),
      getNetworkStateAsync: async () => ({ isConnected: true }),
    },
    'expo-router': { router: { navigate: (path) => run.opened.push(path) } },
    'react-native': { AppState: { addEventListener() {} }, Platform: { OS: 'web' } },
    '@/components/ui': { showToast: tell, showError: tell },
    '@/lib/photo': { discardPhoto: ({ uri }) => new disk.File(uri).delete() },
  };
}
