import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, type RefObject } from 'react';
import { useStore } from 'zustand';
import { showError } from '@/components/ui';
import type { CameraHandle } from '@/features/camera/feed';
import type { Scanner } from './scanner';

/** The least pause between two looks, and the pause as a multiple of the last look's own time. */
const PACE = {
  handsFree: { ms: 50, times: 0.5 },
  aiming: { ms: 100, times: 6 },
  // A still's time is spent waiting for the camera, not computing.
  stills: { ms: 80, times: 0 },
};
/** A camera that is starting or turning may fail once or twice. */
const MOST_FAILURES = 5;

/**
 * Keeps looking through the camera, for the outline and for hands-free. A phone's camera gives only
 * stills, which cost too much to take for the outline alone.
 */
export function useWatching(
  scanner: Scanner,
  camera: RefObject<CameraHandle | null>,
  live: boolean,
): void {
  const mode = useStore(scanner, (state) => state.mode);
  const handsFree = live && mode === 'hands-free';
  const tag = useId();

  useEffect(() => {
    if (!live || mode === 'page' || !(handsFree || camera.current?.frame)) return;
    const pace = !camera.current?.frame ? PACE.stills : handsFree ? PACE.handsFree : PACE.aiming;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let over = false;
    let failures = 0;

    async function look(): Promise<void> {
      const started = Date.now();
      try {
        if (camera.current && !scanner.getState().preparing) await scanner.look(camera.current);
        failures = 0;
      } catch (error) {
        if (!over && handsFree && ++failures >= MOST_FAILURES) {
          scanner.setMode('card');
          showError(error);
        }
      }
      const pause = Math.max(pace.ms, pace.times * (Date.now() - started));
      if (!over) timer = setTimeout(() => void look(), Math.min(pause, 1000));
    }

    void look();
    return () => {
      over = true;
      clearTimeout(timer);
      scanner.setState({ sight: null });
    };
  }, [scanner, camera, live, mode, handsFree]);

  useEffect(() => {
    if (!handsFree) return;
    // A browser may refuse, as when the battery is low.
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [handsFree, tag]);
}
