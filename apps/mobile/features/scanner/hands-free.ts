import { verdictOf, type ScanFailure, type ScanReply } from '@tcscan/contracts/scan';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { showError, showToast } from '@/components/ui';
import type { CameraHandle } from '@/features/camera/feed';
import { discardPhoto, photoOf } from '@/lib/photo';
import { SCAN_PHOTO_SIZE } from '@/features/cards/scanned-card';
import type { Scanner } from './scanner-store';
import { shotOf } from './useScanner';

const FRAME_EVERY_MS = 300;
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

interface HandsFreeOptions {
  on: boolean;
  /** The camera is live and uncovered. */
  ready: boolean;
  /** Called when it gives up. Must keep its identity between renders. */
  stop: () => void;
}

/** Sends frame after frame, never two at once. Returns why the last frame showed no card. */
export function useHandsFree(
  scanner: Scanner,
  camera: RefObject<CameraHandle | null>,
  { on, ready, stop }: HandsFreeOptions,
): ScanFailure | null {
  const [miss, setMiss] = useState<ScanFailure | null>(null);
  // These outlast a pause, during which the card may stay in view and a frame may be on its way.
  const view = useRef<View>({ absence: 0 });
  const looking = useRef(false);

  useEffect(() => {
    // The card on screen may well still be in front of the camera.
    const inView = scanner.getState().shown?.reply?.candidates[0]?.card.printingId;
    if (on) view.current = { inView, absence: 0 };
  }, [scanner, on]);

  useEffect(() => {
    if (!on || !ready) return;
    let over = false;
    let lastCardAt = Date.now();

    async function look(lens: CameraHandle): Promise<void> {
      const photo = await lens.still().then((still) => photoOf(still, SCAN_PHOTO_SIZE));
      if (over) return discardPhoto(photo);
      const reply = await scanner.getState().send(shotOf(photo, { inView: view.current.inView }));
      if (!reply) return stop();
      view.current = afterFrame(view.current, reply);
      setMiss(reply.failure);
      if (reply.scanId) lastCardAt = Date.now();
      if (Date.now() - lastCardAt < IDLE_MS) return;
      stop();
      showToast('Hands-free is off: no new card for a while.');
    }

    const timer = setInterval(async () => {
      const { chooser, sending } = scanner.getState();
      if (chooser) lastCardAt = Date.now();
      if (looking.current || chooser || sending.length > 0 || !camera.current) return;
      looking.current = true;
      await look(camera.current).catch((error: unknown) => {
        if (over) return;
        stop();
        showError(error);
      });
      looking.current = false;
    }, FRAME_EVERY_MS);
    return () => {
      over = true;
      clearInterval(timer);
    };
  }, [scanner, camera, on, ready, stop]);

  return on ? miss : null;
}
