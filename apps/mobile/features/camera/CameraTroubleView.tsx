import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, ScrollView } from 'react-native';
import { Button, EmptyState, Sheet, showError, Text } from '@/components/ui';
import { askForCamera } from './CameraFeed';
import type { CameraTrouble } from './feed';

const EXPLANATIONS: Record<CameraTrouble, { title: string; message: string }> = {
  declined: {
    title: 'Camera access is off',
    message: 'Scanning needs the camera to see your card. Allow it, or carry on without it.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Scanning needs the camera to see your card. Allow it in settings, or carry on without it.',
  },
  missing: {
    title: 'No camera found',
    message:
      'This device has no camera, or another app is using it. A photo of the card works too.',
  },
  insecure: {
    title: 'The camera needs HTTPS',
    message: 'Browsers give the camera only to secure pages. A photo of the card works too.',
  },
};

interface CameraTroubleViewProps {
  trouble: CameraTrouble;
  onRetry: () => void;
  children: ReactNode;
}

export function CameraTroubleView({
  trouble,
  onRetry,
  children,
}: CameraTroubleViewProps): ReactElement {
  const [explaining, setExplaining] = useState(false);
  // A page cannot open a browser's settings; it can only say where they are.
  const openSettings =
    Platform.OS === 'web' ? () => setExplaining(true) : () => Linking.openSettings();
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <EmptyState icon={CameraSlashIcon} {...EXPLANATIONS[trouble]} className="py-4">
        {trouble === 'declined' && (
          <Button
            label="Allow the camera"
            onPress={() => askForCamera().then(onRetry, showError)}
          />
        )}
        {trouble === 'denied' && <Button label="Open settings" onPress={openSettings} />}
        {children}
        {trouble === 'missing' && (
          <Button label="Try the camera again" variant="ghost" onPress={onRetry} />
        )}
      </EmptyState>
      <Sheet
        open={explaining}
        onClose={() => setExplaining(false)}
        title="Allow the camera"
        footer={<Button label="Try the camera again" onPress={onRetry} />}
      >
        <Text>
          Tap the icon at the left of the address bar, open this site’s settings, and set Camera to
          Allow.
        </Text>
      </Sheet>
    </ScrollView>
  );
}
