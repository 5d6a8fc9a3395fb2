import type { Ref } from 'react';
import type { Photo, PhotoSize } from '@/lib/photo';

/** `insecure`: a browser offers no camera to a page that was not served over HTTPS. */
export type CameraTrouble = 'denied' | 'missing' | 'insecure';
export type CameraStatus = 'starting' | 'live' | CameraTrouble;

export interface CameraHandle {
  capture(size: PhotoSize): Promise<Photo>;
}

export const ZOOM_STEPS = [1, 1.5, 2] as const;

/** Phones take upright 3:4 photos. */
export const FRAME_ASPECT = 3 / 4;

/** The live picture. The camera is on for as long as this is mounted. */
export interface CameraFeedProps {
  ref: Ref<CameraHandle>;
  /** The picture's height on screen. It is centred, and may overflow its parent. */
  height: number;
  torch: boolean;
  zoom: number;
  onStatus: (status: CameraStatus) => void;
  onTorchFound: (found: boolean) => void;
}
