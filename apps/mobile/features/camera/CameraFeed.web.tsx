import type { Crop } from '@tcscan/vision/live/crop';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { UserError } from '@/lib/errors';
import { bitmapOf, pixelsOf } from '@/lib/photo/canvas';
import { inPixels } from '@/lib/photo/photo';
import type { CameraFeedProps, Resolution } from './feed';

// expo-camera asks a browser for no resolution, and so gets 640 by 480.
const SIZES: Record<Resolution, MediaTrackConstraints> = {
  card: { width: { ideal: 2560 }, height: { ideal: 1920 } },
  full: { width: { ideal: 4096 }, height: { ideal: 3072 } },
};

/** A browser asks by itself whenever the camera is opened. */
export async function askForCamera(): Promise<void> {}

/** Few browsers can zoom the lens, so zoom cuts from the middle of the full-size frame. */
function visiblePart(video: HTMLVideoElement | null, zoom: number): [HTMLVideoElement, Crop] {
  if (!video?.videoWidth) throw new UserError("The camera isn't ready yet. Try again.");
  const [share, margin] = [1 / zoom, (1 - 1 / zoom) / 2];
  const size = { width: video.videoWidth, height: video.videoHeight };
  return [video, inPixels({ x: margin, y: margin, width: share, height: share }, size)];
}

const stop = (stream?: MediaStream): void => stream?.getTracks().forEach((track) => track.stop());

export function CameraFeed({
  ref,
  resolution,
  torch,
  zoom,
  onStatus,
  onTorchFound,
}: CameraFeedProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const torchTrack = useRef<MediaStreamTrack>(undefined);

  useEffect(() => {
    if (!navigator.mediaDevices) return onStatus('insecure');
    let stream: MediaStream | undefined;
    let left = false;
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', ...SIZES[resolution] } })
      .then(
        (opened) => {
          stream = opened;
          if (left || !video.current) return stop(stream);
          video.current.srcObject = stream;
          const [track] = stream.getVideoTracks();
          track?.addEventListener('ended', () => onStatus('missing'));
          const { torch: hasTorch } = (track?.getCapabilities?.() ?? {}) as { torch?: boolean };
          torchTrack.current = hasTorch ? track : undefined;
          onTorchFound(Boolean(hasTorch));
        },
        (error: Error) =>
          !left && onStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
      );
    return () => {
      left = true;
      stop(stream);
    };
  }, [resolution, onStatus, onTorchFound]);

  useEffect(() => {
    torchTrack.current
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => onTorchFound(false));
  }, [torch, onTorchFound]);

  useImperativeHandle(ref, () => ({
    async still() {
      const [source, { x, y, width, height }] = visiblePart(video.current, zoom);
      return bitmapOf(await createImageBitmap(source, x, y, width, height));
    },
    frame: (maxSide) => pixelsOf(...visiblePart(video.current, zoom), maxSide),
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('live')}
      className="absolute inset-0 size-full object-cover"
      style={{ transform: `scale(${zoom})` }}
    />
  );
}
