import { verdictOf, type ScanReply } from '@tcscan/contracts/scan';
import { useEffect, type RefObject } from 'react';
import { showError, showToast } from '@/components/ui';
import type { CameraHandle } from '@/features/camera/feed';
import { discardPhoto } from '@/lib/photo';
import { SCAN_PHOTO_SIZE } from './scanned-card';
import type { Scanner } from './scanner-store';
import { shotOf } from './useScanner';

const PAUSE_MS = 200;
/** Each frame is an upload, so a phone that was put down must not go on for ever. */
const IDLE_MS = 90_000;
/** Two empty frames, or four unreadable ones: a moment of blur or glare is not the card leaving. */
const GONE_AT = 4;

export interface View {
  inView?: string;
  absence: number;
}

/** Follows which printing is in view from one frame to the next. */
export function afterFrame(view: View, { candidates, failure }: ScanReply): View {
  if (verdictOf(candidates) !== 'unrecognized')
    return { inView: candidates[0]?.card.printingId, absence: 0 };
  const absence = view.absence + (failure === 'no-card' ? 2 : 1);
  return { inView: absence < GONE_AT ? view.inView : undefined, absence };
}

/** While `running`, sends frame after frame, never two at once. Calls `stop` when it gives up. */
export function useHandsFree(
  scanner: Scanner,
  camera: RefObject<CameraHandle | null>,
  running: boolean,
  stop: () => void,
): void {
  useEffect(() => {
    if (!running) return;
    let over = false;
    // The card on screen may well still be in front of the camera.
    let view: View = {
      inView: scanner.getState().shown?.reply?.candidates[0]?.card.printingId,
      absence: 0,
    };
    let lastCardAt = Date.now();

    async function look(): Promise<void> {
      const { chooser, sending, send } = scanner.getState();
      if (chooser || sending.length > 0 || !camera.current) return;
      const photo = await camera.current.capture(SCAN_PHOTO_SIZE);
      if (over) return discardPhoto(photo);
      const reply = await send(shotOf(photo, { inView: view.inView }));
      if (!reply) return stop();
      view = afterFrame(view, reply);
      if (reply.scanId) lastCardAt = Date.now();
      if (Date.now() - lastCardAt < IDLE_MS) return;
      stop();
      showToast('Hands-free is off: no new card for a while.');
    }

    void (async () => {
      while (!over) {
        await look().catch((error: unknown) => {
          if (over) return;
          stop();
          showError(error);
        });
        await new Promise((resume) => setTimeout(resume, PAUSE_MS));
      }
    })();
    return () => void (over = true);
  }, [scanner, camera, running, stop]);
}
