import { speak, stop } from "expo-speech";
import { findOwnVoice } from "./ownVoice";

/** A little slower than for an adult. */
const RATE = 0.9;

let found = false;
const listeners = new Set<() => void>();

async function lookForVoice() {
  const voice = await findOwnVoice().catch(() => null);
  found = voice !== null;
  listeners.forEach((listener) => listener());
  return voice;
}

export const hasVoice = (): boolean => found;

export function watchVoice(listener: () => void): () => void {
  if (listeners.size === 0) void lookForVoice();
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Looks for the voice each time: given one that has gone, expo-speech takes any other. */
export async function readAloud(text: string): Promise<void> {
  const voice = await lookForVoice();
  if (!voice) return;
  await stop();
  speak(text, { ...voice, rate: RATE });
}
