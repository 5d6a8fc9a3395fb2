import { getMe } from '@tcscan/contracts/account';
import { createClient, type ApiError, type Client } from '@tcscan/contracts/client';
import { router } from 'expo-router';
import { SERVER_URL } from '@/lib/server';
import { endSession, useSession } from '@/lib/session/session';
import { invalidate } from './query-client';
import { transport } from './transport';

function clientThat(onPlanNeeded?: () => void): Client {
  function onRefusal({ code }: ApiError, token: string | null): void {
    // A late refusal of an earlier session's call says nothing about this one.
    if (!token || token !== useSession.getState().token) return;
    if (code === 'unauthenticated') void endSession('expired');
    if (code === 'account_deleted') void endSession('deleted');
    if (code === 'tier_required') {
      void invalidate(getMe);
      onPlanNeeded?.();
    }
  }
  const token = (): string | null => useSession.getState().token;
  return createClient({ baseUrl: SERVER_URL, token, onRefusal, fetch: transport });
}

/** A call that the user's plan does not allow opens Plans. */
export const api = clientThat(() => router.navigate('/plans'));

/** For calls that no tap has just asked for, which must not change the screen. */
export const backgroundApi = clientThat();
