import type { Card, PricedCard } from '@tcscan/contracts/cards';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import type { Game } from '@tcscan/contracts/games';
import { listScans, scanPhoto, type ScanReply } from '@tcscan/contracts/scan';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { api, invalidate } from '@/lib/api';
import { discardPhoto, type Photo } from '@/lib/photo';
import { createAccountStore } from '@/lib/session/account-store';
import { useSession, useUser } from '@/lib/session/session';
import { correctHistory } from './corrections';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { createScanner, type Scanner, type Shot } from './scanner-store';

/** Null is Auto. */
export const useScanGame = createAccountStore<{ game: Game | null }>(
  { name: 'scan-game', version: 1 },
  () => ({ game: null }),
);

export function shotOf(photo: Photo, handsFree?: Shot['handsFree']): Shot {
  return { key: randomUUID(), photo, game: useScanGame.getState().game ?? undefined, handsFree };
}

async function identify({ key, photo, game, handsFree }: Shot): Promise<ScanReply> {
  const body = { photo: photo.file, game, ...(handsFree && { handsFree: 'true', ...handsFree }) };
  const reply = await api(scanPhoto, { body, idempotencyKey: key });
  if (reply.scanId) {
    void invalidate(listScans);
  }
  return reply;
}

async function variantsOf({ id }: Card): Promise<PricedCard[]> {
  const { variants } = await api(getCard, { params: { id } });
  const priced = variants.map(toPriced);
  return priced;
}

/** `onScanned` hears of each card once it is settled, and again after each correction. */
export function useScanner(onScanned?: (scanned: ScannedCard) => void): Scanner {
  const { id: userId } = useUser();
  const listener = useRef(onScanned);
  useEffect(() => {
    listener.current = onScanned;
  });
  const [scanner] = useState(() =>
    createScanner({
      identify,
      variantsOf,
      newKey: randomUUID,
      release: discardPhoto,
      report(scanned, before) {
        // A slow reply can arrive after someone else has signed in.
        if (useSession.getState().user?.id !== userId) return;
        correctHistory(scanned, before);
        listener.current?.(scanned);
      },
    }),
  );
  return scanner;
}
