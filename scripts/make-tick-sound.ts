import { writeFileSync } from "node:fs";
import path from "node:path";
import { CLIENT_DIR } from "./lib/paths";

const SAMPLE_RATE = 22_050;
const SECONDS = 0.5;
const LOUDNESS = 0.22;

/** Two rising notes, G and the C above it. */
const NOTES = [
  { hertz: 784, startsAt: 0 },
  { hertz: 1046.5, startsAt: 0.085 },
];

/** A wooden bar under a felt mallet: it swells without a click, and its overtone dies first. */
function note(hertz: number, time: number): number {
  if (time < 0) return 0;
  const partial = (multiple: number, decay: number) =>
    Math.sin(2 * Math.PI * hertz * multiple * time) * Math.exp(-decay * time);
  return Math.min(1, time / 0.006) * (partial(1, 13) + 0.12 * partial(4, 60));
}

function sampleAt(time: number): number {
  const fadeOut = Math.min(1, (SECONDS - time) / 0.05);
  const sum = NOTES.reduce((all, { hertz, startsAt }) => all + note(hertz, time - startsAt), 0);
  return Math.round(sum * fadeOut * LOUDNESS * 0x7fff);
}

function chunk(name: string, body: Buffer): Buffer {
  const head = Buffer.alloc(8, name);
  head.writeUInt32LE(body.length, 4);
  return Buffer.concat([head, body]);
}

/** A WAV file of one 16-bit channel. */
function wavOf(samples: Int16Array): Buffer {
  const [pcm, channels, bytesPerSample] = [1, 1, 2];
  const format = Buffer.alloc(16);
  format.writeUInt16LE(pcm, 0);
  format.writeUInt16LE(channels, 2);
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * bytesPerSample, 8);
  format.writeUInt16LE(bytesPerSample, 12);
  format.writeUInt16LE(bytesPerSample * 8, 14);
  const data = Buffer.from(samples.buffer);
  return chunk(
    "RIFF",
    Buffer.concat([Buffer.from("WAVE"), chunk("fmt ", format), chunk("data", data)]),
  );
}

const samples = Int16Array.from({ length: SECONDS * SAMPLE_RATE }, (_, index) =>
  sampleAt(index / SAMPLE_RATE),
);
writeFileSync(path.join(CLIENT_DIR, "assets/tick.wav"), wavOf(samples));
