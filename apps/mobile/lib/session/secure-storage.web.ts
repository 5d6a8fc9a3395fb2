import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain, so the token lives in the site's own storage.
export const { getItem: readSecret, setItem: writeSecret, removeItem: removeSecret } = AsyncStorage;
