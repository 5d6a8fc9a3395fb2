import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import sound from '@/assets/find.wav';

let player: AudioPlayer | undefined;

async function play(): Promise<void> {
  // It neither stops the user's music nor sounds on a silenced phone.
  if (!player)
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
  player.play();
}

/** A device that cannot play it is no reason to disturb a scan. */
export function chime(): void {
  play().catch(() => undefined);
}
