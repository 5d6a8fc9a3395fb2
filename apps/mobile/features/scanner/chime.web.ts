import { Asset } from 'expo-asset';
import sound from '@/assets/find.wav';

/** A browser may refuse to play it, which is no reason to disturb a scan. */
export function chime(): void {
  new Audio(Asset.fromModule(sound).uri).play().catch(() => undefined);
}
