/** A teal square of 8 pixels. */
export const TINY_JPEG =
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wCEAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI//////////////////////////////////////////////////8BVVpaeGl464KC6//////////////////////////////////////////////////////////////////////////AABEIAAgACAMBEQACEQEDEQH/xAGiAAABBQEBAQEBAQAAAAAAAAAAAQIDBAUGBwgJCgsQAAIBAwMCBAMFBQQEAAABfQECAwAEEQUSITFBBhNRYQcicRQygZGhCCNCscEVUtHwJDNicoIJChYXGBkaJSYnKCkqNDU2Nzg5OkNERUZHSElKU1RVVldYWVpjZGVmZ2hpanN0dXZ3eHl6g4SFhoeIiYqSk5SVlpeYmZqio6Slpqeoqaqys7S1tre4ubrCw8TFxsfIycrS09TV1tfY2drh4uPk5ebn6Onq8fLz9PX29/j5+gEAAwEBAQEBAQEBAQAAAAAAAAECAwQFBgcICQoLEQACAQIEBAMEBwUEBAABAncAAQIDEQQFITEGEkFRB2FxEyIygQgUQpGhscEJIzNS8BVictEKFiQ04SXxFxgZGiYnKCkqNTY3ODk6Q0RFRkdISUpTVFVWV1hZWmNkZWZnaGlqc3R1dnd4eXqCg4SFhoeIiYqSk5SVlpeYmZqio6Slpqeoqaqys7S1tre4ubrCw8TFxsfIycrS09TV1tfY2dri4+Tl5ufo6ery8/T19vf4+fr/2gAMAwEAAhEDEQA/AG1Rif/Z";

const bytesOf = (base64: string) => Buffer.from(base64, "base64");

/** The same picture with a segment after its first marker: 0xe1 is EXIF and 0xfe a comment. */
export function withSegment(jpeg: string, marker: number, content: string): string {
  const body = Buffer.from(content);
  const head = Buffer.from([0xff, marker, 0, 0]);
  head.writeUInt16BE(body.length + 2, 2);
  const bytes = bytesOf(jpeg);
  return Buffer.concat([bytes.subarray(0, 2), head, body, bytes.subarray(2)]).toString("base64");
}

const sizeOffset = (bytes: Buffer) => bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;

export function sizeOfJpeg(jpeg: string) {
  const bytes = bytesOf(jpeg);
  const at = sizeOffset(bytes);
  return { height: bytes.readUInt16BE(at), width: bytes.readUInt16BE(at + 2) };
}

export function claimingWidth(jpeg: string, width: number): string {
  const bytes = bytesOf(jpeg);
  bytes.writeUInt16BE(width, sizeOffset(bytes) + 2);
  return bytes.toString("base64");
}
