import type { SyncRequest } from "@family-trail/core";
import type { Reply } from "@/src/services/http/serverError";

/** `GET /sync` and `POST /sync`. They reject only when nothing was answered. */
export interface Transport {
  pull(since: string, signal: AbortSignal): Promise<Reply>;
  push(request: SyncRequest, signal: AbortSignal): Promise<Reply>;
}

export interface SocketListener {
  onConnect(): void;
  onEvent(payload: unknown): void;
  /** The socket failed or was closed, and stays so. `code` is the server's reason, if it gave one. */
  onClose(code?: string): void;
}

/** What the sync engine takes from the world, so that a simulation can supply its own. */
export interface Network {
  transport: Transport;
  /** Makes one attempt to connect, and gives a function that hangs up. */
  openSocket(listener: SocketListener): () => void;
  /** Gives a function that cancels. */
  setTimer(callback: () => void, delayMs: number): () => void;
  random(): number;
}
