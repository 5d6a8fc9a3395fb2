import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { UserError } from '@/lib/errors';
import { discardPhoto, toJpeg } from '@/lib/photo';
import { FRAME_ASPECT, type CameraFeedProps } from './feed';

/**
 * expo-camera takes a share of the lens's range and does not tell the range: logarithmic on iOS and
 * linear on Android. These are typical ranges, so a step is near its label rather than exact.
 */
function zoomShare(factor: number): number {
  if (factor === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(factor) / Math.log(120) : factor / 8;
}

export function CameraFeed({
  ref,
  height,
  torch,
  zoom,
  onStatus,
  onTorchFound,
}: CameraFeedProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [permission, requestPermission] = useCameraPermissions();
  const status = permission?.status;

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
    if (status === 'denied') onStatus('denied');
  }, [status, requestPermission, onStatus]);

  useImperativeHandle(ref, () => ({
    async capture(size) {
      const original = await camera.current
        ?.takePictureAsync({ quality: 0.95, shutterSound: false })
        .catch(() => null);
      if (!original) throw new UserError("The camera couldn't take that photo. Try again.");
      return toJpeg(original.uri, size).finally(() => discardPhoto(original));
    },
  }));

  if (status !== 'granted') return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      animateShutter={false}
      enableTorch={torch}
      zoom={zoomShare(zoom)}
      onCameraReady={() => {
        onTorchFound(true);
        onStatus('live');
      }}
      onMountError={() => onStatus('missing')}
      style={{ height, width: height * FRAME_ASPECT }}
    />
  );
}
