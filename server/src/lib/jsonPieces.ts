import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import type { Response } from "express";
import { errorCodeOf } from "./errors";

/** Data that is JSON already, and too long to make in one go while other requests wait. */
export class JsonPieces {
  constructor(private readonly pieces: Iterable<string>) {}

  async send(response: Response): Promise<void> {
    await pipeline(this.enveloped(), response).catch((error: unknown) => {
      // A caller who hangs up is no fault of the server's.
      if (errorCodeOf(error) !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
    });
  }

  private async *enveloped() {
    yield '{"success":true,"data":';
    for (const piece of this.pieces) yield await setImmediate(piece);
    yield "}";
  }
}
