import { useIsFocused } from 'expo-router';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { AppState, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { Icon, Spinner, Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { CameraFeed } from './CameraFeed';
import { CameraTroubleView } from './CameraTroubleView';
import {
  isTrouble,
  ZOOM_STEPS,
  type CameraHandle,
  type CameraStatus,
  type Resolution,
} from './feed';
import { Guide, type GuideProps } from './Guide';

/** A small control over the live picture. */
export const OVER_CAMERA = 'items-center justify-center rounded-control bg-canvas/85';

function useForeground(): boolean {
  const [foreground, setForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return foreground;
}

interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  /** Capturing works only while the status is `live`. Must keep its identity between renders. */
  onStatus: (status: CameraStatus) => void;
  resolution?: Resolution;
  guide?: GuideProps;
  /** Buttons offered when the camera is denied or missing. */
  alternatives?: ReactNode;
  /** Covers the picture exactly, under everything else. */
  overlay?: ReactNode;
  /** The guide keeps clear of these two, and the picture runs on behind them. */
  top?: ReactNode;
  /** Unlike the rest, it follows the system's theme. */
  bottom?: ReactNode;
  /** Over the guide. */
  children?: ReactNode;
}

/** A live camera with a guide, torch and zoom. It fills its parent, and stops when its screen is left. */
export function Viewfinder({
  ref,
  onStatus,
  resolution = 'full',
  guide,
  alternatives,
  overlay,
  top,
  bottom,
  children,
}: ViewfinderProps): ReactElement {
  const focused = useIsFocused();
  const active = useForeground() && focused;
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState<number>(1);

  useEffect(() => onStatus(status), [status, onStatus]);
  // Coming back opens the camera afresh, which also notices a permission granted in the meantime.
  useEffect(
    () => () => {
      setStatus('starting');
      setTorch(false);
    },
    [active, resolution],
  );

  return (
    <View className="flex-1 overflow-hidden">
      <ScopedTheme theme="dark">
        <View className="absolute inset-0 bg-canvas">
          {active && !isTrouble(status) && (
            <CameraFeed
              key={resolution}
              {...{ ref, resolution, torch, zoom }}
              onStatus={setStatus}
              onTorchFound={setHasTorch}
            />
          )}
          {status === 'live' && overlay}
        </View>
        {top}
        <View className="flex-1">
          {isTrouble(status) ? (
            <CameraTroubleView trouble={status} onRetry={() => setStatus('starting')}>
              {alternatives}
            </CameraTroubleView>
          ) : (
            <Guide {...guide}>
              {status === 'starting' && <Spinner label="Starting the camera" />}
              {guide?.children}
            </Guide>
          )}
          {status === 'live' && (
            <View className="absolute top-3 right-2 gap-2">
              {hasTorch && (
                <Tappable
                  aria-label="Torch"
                  role="switch"
                  aria-checked={torch}
                  onPress={() => setTorch(!torch)}
                  className={cn(OVER_CAMERA, torch && 'bg-ink')}
                >
                  <Icon icon={FlashlightIcon} tone={torch ? 'inverse' : 'ink'} size={22} />
                </Tappable>
              )}
              <Tappable
                aria-label={`Zoom ${zoom}×`}
                onPress={() => setZoom(ZOOM_STEPS.find((step) => step > zoom) ?? 1)}
                className={OVER_CAMERA}
              >
                <Text variant="price" maxFontSizeMultiplier={1.2}>
                  {zoom}×
                </Text>
              </Tappable>
            </View>
          )}
          {children}
        </View>
      </ScopedTheme>
      {bottom}
    </View>
  );
}
