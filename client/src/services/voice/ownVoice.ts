import { getAvailableVoicesAsync, type SpeechOptions } from "expo-speech";

/** How to speak with the device's own voice, or null if it has none. */
export async function findOwnVoice(): Promise<SpeechOptions | null> {
  const voices = await getAvailableVoicesAsync();
  // iOS then gives speech a session of its own, apart from the tick's sound.
  return voices.length > 0 ? { useApplicationAudioSession: false } : null;
}
