import { APP_SIGN_IN_URL, type SocialAttempt } from '@tcscan/contracts/social';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: SocialAttempt['returnTo'] = 'app';

/** Shows the provider in the system's sign-in sheet. Null when the user backs out. */
export async function visitProvider(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, APP_SIGN_IN_URL);
  return result.type === 'success' ? new URL(result.url).searchParams.get('answer') : null;
}
