import { ServerError } from "@/src/services/http/serverError";
import { accountWiped } from "@/src/store/accountSlice";
import { connectionChanged } from "@/src/store/healthSlice";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { selectQueue } from "@/src/store/selectors";
import { isWipeReason, outdatedSideFor, sessionEndFor } from "./failures";
import { syncOnce, type SyncParts } from "./syncOnce";
import { eventSchema, type SocketEvent } from "./syncRequests";

const FIRST_WAIT_MS = 1000;
/** Also how often the phone pulls without a socket. A change must arrive within ten seconds. */
const LONGEST_WAIT_MS = 8000;

/** Keeps one signed-in member's copy in step with the server, one request at a time. */
export class SyncSession {
  /** The server's clock at the end of the last sync. */
  serverTime = 0;
  private isStopped = false;
  private requests = new AbortController();
  private running: Promise<boolean> | null = null;
  private isWanted = false;
  /** The server asked for a pause, which only the timer ends. */
  private isPaused = false;
  private tries = 0;
  private cancelTimer?: () => void;
  private socket: { isLive: boolean; hangUp(): void } | null = null;
  /** Cursors cannot be ordered, so events wait for the request that they may have overtaken. */
  private events: SocketEvent[] = [];
  private readonly stopWatching: () => void;

  constructor(private readonly parts: SyncParts) {
    let queue = selectQueue(parts.store.getState());
    this.stopWatching = parts.store.subscribe(() => {
      const before = queue;
      queue = selectQueue(parts.store.getState());
      // A sync that is under way sends all that is queued, so only an idle session need start.
      if (queue !== before && queue.length > 0 && !this.running) void this.sync();
    });
  }

  /** Resolves to true when the queue has been sent and the phone is up to date. */
  sync(): Promise<boolean> {
    if (this.isStopped || this.isPaused) return Promise.resolve(false);
    this.isWanted = true;
    return (this.running ??= Promise.resolve().then(() => this.run()));
  }

  /** Starts afresh at once. After a change of network, old connections hang without failing. */
  reconnect(): Promise<boolean> {
    this.disconnect();
    this.requests = new AbortController();
    this.tries = 0;
    this.openSocket();
    return this.sync();
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatching();
    this.cancelTimer?.();
    this.disconnect();
  }

  private disconnect(): void {
    this.requests.abort();
    this.closeSocket();
  }

  private async run(): Promise<boolean> {
    let isCurrent = false;
    while (this.isWanted && !this.isStopped && !this.isPaused) {
      this.isWanted = false;
      isCurrent = await this.attempt();
      this.takeEvents();
      if (isCurrent && this.parts.store.getState().localCopy?.queue.length) this.isWanted = true;
    }
    this.running = null;
    if (this.isStopped || this.isPaused) return false;
    if (isCurrent && this.socket?.isLive) {
      this.tries = 0;
      this.cancelTimer?.();
    } else this.retryLater();
    return isCurrent;
  }

  private async attempt(): Promise<boolean> {
    const { store } = this.parts;
    const { signal } = this.requests;
    try {
      this.serverTime = await syncOnce(this.parts, signal);
      if (store.getState().health.connection !== "online")
        store.dispatch(connectionChanged("online"));
      this.openSocket();
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      const ending = sessionEndFor(error);
      if (ending) store.dispatch(ending);
      else if (error instanceof ServerError && error.status === 429) {
        this.isPaused = true;
        this.retryLater(error.retryAfterMs);
      } else store.dispatch(connectionChanged(outdatedSideFor(error) ?? "offline"));
      return false;
    }
  }

  private retryLater(atLeastMs = 0): void {
    const { setTimer, random } = this.parts;
    const longest = Math.min(FIRST_WAIT_MS * 2 ** this.tries++, LONGEST_WAIT_MS);
    this.cancelTimer?.();
    // The jitter keeps all phones from returning to a restarted server at one moment.
    this.cancelTimer = setTimer(
      () => {
        this.isPaused = false;
        void this.sync();
      },
      atLeastMs + (longest * (1 + random())) / 2,
    );
  }

  private openSocket(): void {
    if (this.socket || this.isStopped) return;
    const socket = { isLive: false, hangUp: () => {} };
    this.socket = socket;
    socket.hangUp = this.parts.openSocket({
      onConnect: () => {
        if (this.socket !== socket) return;
        socket.isLive = true;
        // Events are delivered at most once, so whatever happened before now has to be pulled.
        void this.sync();
      },
      onEvent: (payload) => {
        if (this.socket !== socket) return;
        const event = eventSchema.safeParse(payload).data;
        // The pull finds out what is wrong.
        if (!event) return void this.sync();
        this.events.push(event);
        if (this.running) return;
        this.takeEvents();
        if (this.isWanted) void this.sync();
      },
      onClose: (code) => {
        if (this.socket !== socket) return;
        this.closeSocket();
        if (isWipeReason(code)) this.parts.store.dispatch(accountWiped(code));
        // The pull finds out whether the server is away or the session has ended.
        else if (socket.isLive) void this.sync();
      },
    });
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    socket?.hangUp();
  }

  /** Applies the events that follow on from the phone's cursor, and asks for a pull after a gap. */
  private takeEvents(): void {
    const { store } = this.parts;
    const cursor = () => store.getState().localCopy?.cursor;
    const events = this.events.splice(0);
    for (const { from, changeIds, pushes, ...update } of events) {
      if (this.isStopped || from !== cursor()) continue;
      store.dispatch(serverUpdateReceived({ ...update, results: changeIds.map((id) => ({ id })) }));
      this.parts.announce(pushes);
    }
    if (events.length > 0 && events.at(-1)?.cursor !== cursor()) this.isWanted = true;
  }
}
