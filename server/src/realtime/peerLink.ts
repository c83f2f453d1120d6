import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Server } from "socket.io";
import type { Logger } from "../lib/logger";

/** Under load, messages wait this long for company: one NOTIFY per tick would halve throughput. */
const BATCH_MS = 20;

/** PostgreSQL's limit. The adapter's default is one byte more, and loses a message of that size. */
const MOST_NOTIFY_BYTES = 7999;

/** A larger message waits in a table. It holds names, so it must not outlast an erasure for long. */
const ATTACHMENT_MS = 2000;

export interface PeerLink<Message> {
  send(message: Message): void;
  /** Sends what is waiting, then lets go of the database. */
  end(): Promise<void>;
}

export interface PeerListener<Message> {
  receive(message: Message): void;
  /** Messages to this process may have been lost, and the link works again. */
  afterGap(): void;
}

/** The adapter replaces a listening connection that drops, but never gives the old one back. */
function releaseDroppedClients(pool: Pool): void {
  const held = new Set<PoolClient>();
  pool.on("acquire", (client) => held.add(client));
  pool.on("release", (_error, client) => held.delete(client));
  pool.on("connect", (client) => {
    client.on("end", () => held.has(client) && client.release(true));
  });
}

/**
 * Calls back at the first notification after a fault, which shows that the link works again: the
 * adapter's own heartbeat comes back every five seconds. Gives a function that reports a fault.
 */
function watchForGaps(pool: Pool, onMended: () => void): () => void {
  let isInDoubt = false;
  const doubt = () => void (isInDoubt = true);
  // The adapter reports neither a dropped listener nor a large message that it failed to store.
  pool.on("release", (error) => error && doubt());
  pool.on("connect", (client) => {
    client.on("notification", () => {
      if (!isInDoubt) return;
      isInDoubt = false;
      onMended();
    });
  });
  return doubt;
}

/** Carries messages to the other processes on this database, at most once. */
export async function linkToPeers<Message>(
  io: Server,
  pool: Pool,
  logger: Logger,
  { receive, afterGap }: PeerListener<Message>,
): Promise<PeerLink<Message>> {
  releaseDroppedClients(pool);
  const doubt = watchForGaps(pool, () => {
    afterGap();
    // What this process failed to send is missing from the others.
    io.serverSideEmit("gap");
  });
  io.on("gap", afterGap);

  const listener = once(pool, "acquire");
  function errorHandler(error: Error): void {
    doubt();
    logger.warn({ error }, "relay between processes failed");
  }
  io.adapter(
    createAdapter(pool, {
      errorHandler,
      payloadThreshold: MOST_NOTIFY_BYTES,
      cleanupInterval: ATTACHMENT_MS,
    }),
  );
  // The adapter's first connection falls idle when its LISTEN has been answered.
  await once((await listener)[0], "drain");
  await sleep(0);

  io.on("batch", (batch: string) => {
    for (const message of JSON.parse(batch)) receive(message);
  });

  let waiting: Message[] = [];
  let pause: NodeJS.Timeout | undefined;
  function flush(): void {
    clearTimeout(pause);
    pause = undefined;
    if (waiting.length === 0) return;
    // As text, because the adapter's encoding of large messages turns undefined into null.
    io.serverSideEmit("batch", JSON.stringify(waiting));
    waiting = [];
    pause = setTimeout(flush, BATCH_MS).unref();
  }

  return {
    send(message) {
      waiting.push(message);
      pause ??= setTimeout(flush, 0);
    },
    async end() {
      flush();
      await io.sockets.adapter.close();
      // Ending the pool at once would drop the messages that still wait for a connection.
      const isBusy = () => pool.waitingCount > 0 || pool.idleCount < pool.totalCount;
      for (let waited = 0; isBusy() && waited < 2000; waited += 5) await sleep(5);
      if (!isBusy()) await pool.end();
    },
  };
}
