import type { RgbImage } from '@tcscan/vision/types';
import type { Ref } from 'react';
import type { Bitmap } from '@/lib/photo';

/**
 * `declined`: the phone would ask once more; after `denied`, only its settings can allow the camera.
 * `insecure`: a browser offers no camera to a page that was not served over HTTPS.
 */
export type CameraTrouble = 'declined' | 'denied' | 'missing' | 'insecure';
export type CameraStatus = 'starting' | 'live' | CameraTrouble;

export const isTrouble = (status: CameraStatus): status is CameraTrouble =>
  status !== 'starting' && status !== 'live';

export interface CameraHandle {
  still(): Promise<Bitmap>;
  /** What the camera shows now, at no cost to it. Browsers only: expo-camera gives no frames. */
  frame?: (maxSide: number) => RgbImage;
}

export const ZOOM_STEPS = [1, 1.5, 2] as const;

/** `card` is enough to read one card, and quick. `full` is for a page of cards, or for grading. */
export type Resolution = 'card' | 'full';

/** The live picture, which covers its parent. The camera is on for as long as this is mounted. */
export interface CameraFeedProps {
  ref: Ref<CameraHandle>;
  resolution: Resolution;
  torch: boolean;
  zoom: number;
  onStatus: (status: CameraStatus) => void;
  onTorchFound: (found: boolean) => void;
}
