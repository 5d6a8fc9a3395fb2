import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A page this young has nothing on it that a reload would lose. */
const JUST_OPENED_MS = 5000;

/** A new release takes over at once, or else when the user next looks away. */
async function installServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  let [controlled, outdated] = [serviceWorker.controller !== null, false];
  const reloadIfUnnoticed = (): void => {
    if (outdated && (document.hidden || performance.now() < JUST_OPENED_MS)) location.reload();
  };
  serviceWorker.addEventListener('controllerchange', () => {
    [controlled, outdated] = [true, controlled];
    reloadIfUnnoticed();
  });
  const registration = await serviceWorker.register('/sw.js');
  document.addEventListener('visibilitychange', () => {
    reloadIfUnnoticed();
    if (!document.hidden) registration?.update().catch(() => undefined);
  });
}

export function PlatformRoot({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    // A page without HTTPS, or with a certificate that was only waved through, gets none.
    if (!__DEV__) installServiceWorker().catch(() => undefined);
  }, []);
  return <View className="flex-1 bg-canvas">{children}</View>;
}
