import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { UserError } from '@/lib/errors';
import { drawJpeg } from '@/lib/photo/draw-jpeg';
import { FRAME_ASPECT, type CameraFeedProps } from './feed';

// expo-camera asks a browser for no resolution, and so gets 640 by 480. Asking for more than any
// camera streams gives the most that this one has.
const FULL_RESOLUTION: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};

const stop = (stream?: MediaStream): void => stream?.getTracks().forEach((track) => track.stop());

export function CameraFeed({
  ref,
  height,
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
    navigator.mediaDevices.getUserMedia(FULL_RESOLUTION).then(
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
      (error: Error) => !left && onStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      left = true;
      stop(stream);
    };
  }, [onStatus, onTorchFound]);

  useEffect(() => {
    torchTrack.current
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => onTorchFound(false));
  }, [torch, onTorchFound]);

  useImperativeHandle(ref, () => ({
    async capture(size) {
      const frame = video.current;
      if (!frame?.videoWidth) throw new UserError("The camera isn't ready yet. Try again.");
      // Few browsers can zoom the lens, so zoom cuts from the middle of the full-size frame.
      const [width, height] = [frame.videoWidth / zoom, frame.videoHeight / zoom];
      const corner = { x: (frame.videoWidth - width) / 2, y: (frame.videoHeight - height) / 2 };
      return drawJpeg(frame, { ...corner, width, height }, size);
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('live')}
      style={{
        height,
        minWidth: height * FRAME_ASPECT,
        maxWidth: 'none',
        flexShrink: 0,
        objectFit: 'cover',
        transform: `scale(${zoom})`,
      }}
    />
  );
}
