import type { SocialAttempt } from '@tcscan/contracts/social';

export const RETURN_TO: SocialAttempt['returnTo'] = 'web';

/** Leaves the page, as pop-ups get blocked. The answer comes back in the sign-in screen's URL. */
export async function visitProvider(url: string): Promise<string | null> {
  window.location.assign(url);
  return null;
}
