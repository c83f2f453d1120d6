import { FORMAT, FORMAT_HEADER } from "@family-trail/core";
import axios, { type AxiosRequestConfig } from "axios";
import type * as z from "zod";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { mayTalkTo, serverUrl } from "./serverAddress";
import { readReply, type Reply, ServerError } from "./serverError";

export { serverUrl, ServerError };

const TIMEOUT_MS = 20_000;

export const http = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT_MS,
  headers: { [FORMAT_HEADER]: FORMAT },
  allowAbsoluteUrls: false,
});

http.interceptors.request.use(async (config) => {
  if (!mayTalkTo(config.baseURL ?? "")) {
    throw new ServerError(null, "https_required", "The server's address must start with https://.");
  }
  const token = await sessionToken.read();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

/** Gives whatever was answered. It rejects only when nothing was. */
export async function fetchReply(config: AxiosRequestConfig): Promise<Reply> {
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
  schema: z.ZodType<Data>,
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
