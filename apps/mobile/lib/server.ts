import { Platform } from 'react-native';

/** The web app is served by the API itself. A phone has to be told where the API is. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? '' : 'http://localhost:3000')
).replace(/\/$/, '');

/** Replies name pictures and photos by their path on the server. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? SERVER_URL + path : path;
}
