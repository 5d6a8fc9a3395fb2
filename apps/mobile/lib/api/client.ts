import { getMe } from '@tcscan/contracts/account';
import { createClient, type ApiError, type Client } from '@tcscan/contracts/client';
import { router } from 'expo-router';
import { SERVER_URL } from '@/lib/server';
import { endSession, useSession } from '@/lib/session/session';
import { invalidate } from './query-client';

function handleRefusal(error: ApiError, token: string | null): void {
  // A late refusal of an earlier session's call says nothing about this one.
  if (!token || token !== useSession.getState().token) return;
  if (error.code === 'unauthenticated') void endSession('expired');
  if (error.code === 'tier_required') {
    void invalidate(getMe);
    router.navigate('/plans');
  }
}

export const api: Client = createClient({
  baseUrl: SERVER_URL,
  token: () => useSession.getState().token,
  onRefusal: handleRefusal,
});
