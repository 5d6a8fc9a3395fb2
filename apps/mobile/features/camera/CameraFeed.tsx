import { Camera, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { UserError } from '@/lib/errors';
import { openBitmap, type Bitmap } from '@/lib/photo';
import type { CameraFeedProps, Resolution } from './feed';

// iOS takes only the names of its presets. Android takes any size, and uses the nearest below it.
const PICTURE_SIZES: Record<Resolution, string> =
  Platform.OS === 'ios'
    ? { card: '1920x1080', full: 'Photo' }
    : { card: '2048x1536', full: '4096x3072' };

/**
 * expo-camera takes a share of the lens's range and does not tell the range: logarithmic on iOS and
 * linear on Android. These are typical ranges, so a step is near its label rather than exact.
 */
function zoomShare(factor: number): number {
  if (factor === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(factor) / Math.log(120) : factor / 8;
}

export async function askForCamera(): Promise<void> {
  await Camera.requestCameraPermissionsAsync();
}

async function takeStill(camera: CameraView | null): Promise<Bitmap> {
  const picture = await camera
    ?.takePictureAsync({ pictureRef: true, quality: 0.95, shutterSound: false })
    .catch(() => null);
  if (!picture) throw new UserError("The camera couldn't take that photo. Try again.");
  return openBitmap(picture).finally(() => picture.release());
}

export function CameraFeed({
  ref,
  resolution,
  torch,
  zoom,
  onStatus,
  onTorchFound,
}: CameraFeedProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const lastStill = useRef<Promise<unknown>>(Promise.resolve());
  const [permission, requestPermission] = useCameraPermissions();
  const { status, canAskAgain } = permission ?? {};

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
    if (status === 'denied') onStatus(canAskAgain ? 'declined' : 'denied');
  }, [status, canAskAgain, requestPermission, onStatus]);

  useImperativeHandle(
    ref,
    () => ({
      // iOS refuses a capture while another is under way.
      still() {
        const still = lastStill.current.then(() => takeStill(camera.current));
        lastStill.current = still.catch(() => undefined);
        return still;
      },
    }),
    [],
  );

  if (status !== 'granted') return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      animateShutter={false}
      pictureSize={PICTURE_SIZES[resolution]}
      enableTorch={torch}
      zoom={zoomShare(zoom)}
      onCameraReady={() => {
        onTorchFound(true);
        onStatus('live');
      }}
      onMountError={() => onStatus('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
