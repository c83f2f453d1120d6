import {
  LIMITS,
  type ChangeOf,
  type ProblemCode,
  type readChange,
  type Refusal,
} from "@family-trail/core";

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Quantisation and Huffman tables and the restart interval. All metadata is in other segments. */
const TABLE_MARKERS = [0xdb, 0xc4, 0xdd];

/** Inside a scan, 0xff is followed by zero or a restart marker until the next segment begins. */
function endOfScan(bytes: Buffer, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

/** The picture without EXIF, comments or trailing bytes, or undefined if it is not a whole JPEG. */
export function readJpeg(base64: string): { jpeg: string; longestSide: number } | undefined {
  const bytes = Buffer.from(base64, "base64");
  const kept: Buffer[] = [START_OF_IMAGE];
  let longestSide = 0;
  let hasScan = false;
  let at = START_OF_IMAGE.length;
  while (bytes[at] === 0xff) {
    const marker = bytes[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      const jpeg = Buffer.concat([...kept, bytes.subarray(at, at + 2)]).toString("base64");
      return hasScan && longestSide > 0 ? { jpeg, longestSide } : undefined;
    }
    if (at + 4 > bytes.length) return undefined;
    let end = at + 2 + bytes.readUInt16BE(at + 2);
    if (marker === START_OF_SCAN) {
      end = endOfScan(bytes, end);
      hasScan = true;
    }
    const segment = bytes.subarray(at, end);
    if (FRAME_MARKERS.includes(marker)) {
      if (segment.length < 9) return undefined;
      longestSide = Math.max(longestSide, segment.readUInt16BE(5), segment.readUInt16BE(7));
    }
    if ([START_OF_SCAN, ...FRAME_MARKERS, ...TABLE_MARKERS].includes(marker)) kept.push(segment);
    at = end;
  }
  return undefined;
}

const refuse = (code: ProblemCode, max?: number): { ok: false; refusal: Refusal } => ({
  ok: false,
  refusal: { code: "invalid", problem: { field: "jpeg", code, max } },
});

/** Gives the change as it is stored, without the photo's metadata. */
export function checkPhoto(change: ChangeOf<"photo.set">): ReturnType<typeof readChange> {
  if (change.jpeg === null) return { ok: true, change };
  const picture = readJpeg(change.jpeg);
  if (!picture) return refuse("notJpeg");
  if (picture.longestSide > LIMITS.photoPixels) return refuse("photoTooLarge", LIMITS.photoPixels);
  return { ok: true, change: { ...change, jpeg: picture.jpeg } };
}
