import type { CardSide } from '@tcscan/contracts/grades';
import { use, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showError, Text } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import type { CameraHandle, CameraStatus } from '@/features/camera/feed';
import { Shutter } from '@/features/camera/Shutter';
import { Viewfinder } from '@/features/camera/Viewfinder';
import { samplePhoto } from '@/features/camera/sample-photo';
import { photoOf, pickPhoto, type Photo, type PhotoSize } from '@/lib/photo';

/** Larger and finer than a scan's, because a chipped edge is a few pixels deep. */
const GRADE_PHOTO_SIZE: PhotoSize = { maxSide: 2048, quality: 0.92 };

interface GradeCameraProps {
  side: CardSide;
  /** In a demo, a sample printing whose simulated photo can stand in for the camera. */
  sampleId?: string;
  onPhoto: (photo: Photo) => void;
  /** Absent when there is no earlier step to return to. */
  onCancel?: () => void;
}

export function GradeCamera({ side, sampleId, onPhoto, onCancel }: GradeCameraProps): ReactElement {
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [busy, setBusy] = useState(false);

  async function take(source?: Promise<Photo | null>): Promise<void> {
    setBusy(true);
    const photo = await source?.catch(showError);
    setBusy(false);
    if (photo) onPhoto(photo);
  }

  return (
    <>
      <Text variant="small" className="px-4 pb-3">
        Lay the card {side === 'front' ? 'face up' : 'face down'}, without its sleeve, on a plain
        surface of another colour. Line it up with the frame and avoid glare.
      </Text>
      <Viewfinder ref={camera} onStatus={setStatus} />
      <View
        className="flex-row items-center gap-2 px-4 py-2"
        style={{ marginBottom: use(BottomSpaceContext) }}
      >
        <View className="flex-1">
          <Button
            compact
            label="Choose a photo"
            variant="ghost"
            onPress={() => take(pickPhoto(GRADE_PHOTO_SIZE))}
          />
        </View>
        <Shutter
          label={`Photograph the ${side}`}
          disabled={busy || status !== 'live'}
          onPress={() =>
            take(camera.current?.still().then((still) => photoOf(still, GRADE_PHOTO_SIZE)))
          }
        />
        <View className="flex-1">
          {onCancel ? (
            <Button compact label="Cancel" variant="ghost" onPress={onCancel} />
          ) : (
            sampleId && (
              <Button
                compact
                label="Use a sample"
                variant="ghost"
                onPress={() => take(samplePhoto(GRADE_PHOTO_SIZE, sampleId))}
              />
            )
          )}
        </View>
      </View>
    </>
  );
}
