import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

let player: AudioPlayer | undefined;

async function play(): Promise<void> {
  if (!player) {
    player = createAudioPlayer(require("../../assets/tick.wav"));
    // The kitchen's music plays on, and a silenced phone stays silent.
    await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
  }
  await player.seekTo(0);
  player.play();
}

/** A device that cannot play it still counts the tick. */
export const playTickSound = (): void => void play().catch(() => {});
