import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Slot, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { ConfirmHost } from '@/components/ui/confirm';
import { OverlayHost } from '@/components/ui/Overlay';
import { ToastHost } from '@/components/ui/toast';
import { queryClient } from '@/lib/api';
import { useColors } from '@/lib/colors';
import { reportCrash, startCrashReports } from '@/lib/crash-reports';
import { restoreSession, useSession } from '@/lib/session/session';
import { PlatformRoot } from './PlatformRoot';

startCrashReports();

export function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    Lato_400Regular,
    Lato_700Bold,
    GeistMono_400Regular,
    GeistMono_600SemiBold,
  });
  const restored = useSession((session) => session.status !== 'loading');
  const { canvas } = useColors();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => void restoreSession(), []);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <PlatformRoot>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider
          value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }}
        >
          <StatusBar style="auto" />
          <OverlayHost>
            <ConfirmHost />
            <BottomSpaceContext value={bottom}>
              <Slot />
            </BottomSpaceContext>
          </OverlayHost>
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </PlatformRoot>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View className="flex-1 justify-center bg-canvas">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}
