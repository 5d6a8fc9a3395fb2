import { useIsFocused } from 'expo-router';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { AppState, View, type LayoutRectangle } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { IconButton, Spinner, Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { CameraFeed } from './CameraFeed';
import { CameraTroubleView } from './CameraTroubleView';
import { ZOOM_STEPS, type CameraHandle, type CameraStatus } from './feed';

const CARD_ASPECT = 5 / 7;
/** The guide's share of the photo's height: room for a sleeve and an unsteady hand. */
const GUIDE_SHARE = 0.78;
const CORNERS = [
  'top-0 left-0 rounded-tl-card border-t-3 border-l-3',
  'top-0 right-0 rounded-tr-card border-t-3 border-r-3',
  'bottom-0 left-0 rounded-bl-card border-b-3 border-l-3',
  'right-0 bottom-0 rounded-br-card border-r-3 border-b-3',
];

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
  /** Buttons offered when the camera is denied or missing. */
  alternatives?: ReactNode;
  /** Drawn over the live picture. */
  children?: ReactNode;
}

/** A live camera with a card-shaped guide, torch and zoom. It fills its parent, and stops when its screen is left. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const focused = useIsFocused();
  const foreground = useForeground();
  const [attempt, setAttempt] = useState(0);
  // Coming back mounts it afresh, which also notices a permission granted in the meantime.
  return (
    <ScopedTheme theme="dark">
      <View className="flex-1 overflow-hidden bg-canvas">
        {focused && foreground && (
          <LiveView key={attempt} onRetry={() => setAttempt(attempt + 1)} {...props} />
        )}
      </View>
    </ScopedTheme>
  );
}

function LiveView({
  ref,
  onStatus,
  onRetry,
  alternatives,
  children,
}: ViewfinderProps & { onRetry: () => void }): ReactElement {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState<number>(1);

  useEffect(() => {
    onStatus(status);
    return () => onStatus('starting');
  }, [status, onStatus]);

  if (status !== 'starting' && status !== 'live')
    return (
      <CameraTroubleView trouble={status} onRetry={onRetry}>
        {alternatives}
      </CameraTroubleView>
    );

  // Picture and guide scale together, so a card held at one distance fits whatever room is left.
  const guideHeight = Math.min(area.height * 0.86, (area.width * 0.82) / CARD_ASPECT);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        <CameraFeed
          ref={ref}
          height={guideHeight / GUIDE_SHARE}
          torch={torch}
          zoom={zoom}
          onStatus={setStatus}
          onTorchFound={setHasTorch}
        />
      </View>
      <View
        className="items-center justify-center"
        style={{ height: guideHeight, width: guideHeight * CARD_ASPECT }}
      >
        {CORNERS.map((corner) => (
          <View key={corner} className={cn('absolute size-8 border-ink', corner)} />
        ))}
        {status === 'starting' && <Spinner label="Starting the camera" />}
      </View>
      {status === 'live' && (
        <View className="absolute right-2 bottom-2 gap-2">
          {hasTorch && (
            <IconButton
              icon={FlashlightIcon}
              label="Torch"
              role="switch"
              aria-checked={torch}
              variant={torch ? 'primary' : 'outline'}
              onPress={() => setTorch(!torch)}
            />
          )}
          <Tappable
            aria-label={`Zoom ${zoom}×`}
            onPress={() => setZoom(ZOOM_STEPS.find((step) => step > zoom) ?? 1)}
            className="items-center justify-center rounded-control border border-rule bg-surface"
          >
            <Text variant="price" maxFontSizeMultiplier={1.2}>
              {zoom}×
            </Text>
          </Tappable>
        </View>
      )}
      {children}
    </View>
  );
}
