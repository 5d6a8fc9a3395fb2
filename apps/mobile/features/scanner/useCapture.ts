import type { ScanFailure } from '@tcscan/contracts/scan';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { showError } from '@/components/ui';
import type { CameraHandle, CameraStatus } from '@/features/camera/feed';
import { buzz } from '@/lib/haptics';
import { photoOf, pickPhoto, type Photo } from '@/lib/photo';
import { useHandsFree } from './hands-free';
import { SCAN_PHOTO_SIZE } from '@/features/cards/scanned-card';
import type { Scanner } from './scanner-store';
import { shotOf } from './useScanner';

/** Nobody swaps cards this fast, so a second press this soon is a bounce. */
const DOUBLE_TAP_MS = 350;

export interface Capture {
  camera: RefObject<CameraHandle | null>;
  status: CameraStatus;
  setStatus: (status: CameraStatus) => void;
  /** A photo is being taken or scaled. */
  preparing: boolean;
  handsFree: boolean;
  handsFreeMiss: ScanFailure | null;
  setHandsFree: (on: boolean) => void;
  shoot: () => void;
  choosePhoto: () => void;
  scanFrom: (source: () => Promise<Photo | null>) => Promise<void>;
}

/** The ways a photo gets to the scanner. */
export function useCapture(scanner: Scanner, paused: boolean): Capture {
  const camera = useRef<CameraHandle>(null);
  const lastPress = useRef(0);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [preparing, setPreparing] = useState(false);
  const [handsFree, setHandsFree] = useState(false);
  const stopHandsFree = useCallback(() => setHandsFree(false), []);
  const handsFreeMiss = useHandsFree(scanner, camera, {
    on: handsFree,
    ready: status === 'live' && !paused,
    stop: stopHandsFree,
  });

  async function scanFrom(source: () => Promise<Photo | null>): Promise<void> {
    setPreparing(true);
    const photo = await source().catch(showError);
    if (photo) void scanner.getState().send(shotOf(photo));
    setPreparing(false);
  }

  function shoot(): void {
    const lens = camera.current;
    const underWay = preparing || scanner.getState().sending.length > 0;
    const bounced = underWay && Date.now() - lastPress.current < DOUBLE_TAP_MS;
    if (!lens || status !== 'live' || handsFree || bounced) return;
    lastPress.current = Date.now();
    buzz('tap');
    void scanFrom(() => lens.still().then((still) => photoOf(still, SCAN_PHOTO_SIZE)));
  }

  // The library stays open for as long as the user likes, which is no time to show a spinner.
  function choosePhoto(): void {
    pickPhoto(SCAN_PHOTO_SIZE).then((photo) => scanFrom(async () => photo), showError);
  }

  return {
    camera,
    status,
    setStatus,
    preparing,
    handsFree,
    handsFreeMiss,
    setHandsFree,
    shoot,
    choosePhoto,
    scanFrom,
  };
}
