import type { AxiosRequestConfig } from "axios";
import type * as z from "zod/mini";
import { loadClients } from "./loadClients";
import { serverUrl } from "./serverAddress";
import { readReply, type Reply, ServerError } from "./serverError";

export { serverUrl, ServerError };

/** Gives whatever was answered. It rejects only when nothing was. */
export async function fetchReply(config: AxiosRequestConfig): Promise<Reply> {
  const { http } = await loadClients();
  const { status, data, headers } = await http.request({ ...config, validateStatus: null });
  return { status, body: data, retryAfter: headers["retry-after"] };
}

const failureListeners = new Set<(error: ServerError) => void>();

/** Hears of each failure of `callServer`, before its caller does. */
export function onFailedCall(listener: (error: ServerError) => void): void {
  failureListeners.add(listener);
}

/** Gives the reply's checked data, or throws a `ServerError`. */
export async function callServer<Data>(
  config: AxiosRequestConfig,
  schema: z.ZodMiniType<Data>,
): Promise<Data> {
  try {
    return readReply(await fetchReply(config), schema);
  } catch (cause) {
    const error =
      cause instanceof ServerError
        ? cause
        : new ServerError(null, "unreachable", "The server could not be reached.");
    failureListeners.forEach((listener) => listener(error));
    throw error;
  }
}
