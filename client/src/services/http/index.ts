import axios, { type AxiosRequestConfig } from "axios";
import type * as z from "zod";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { mayTalkTo, serverUrl } from "./serverAddress";
import { readReply, ServerError, unreachable } from "./serverError";

export { serverUrl, ServerError };

const TIMEOUT_MS = 20_000;

export const http = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT_MS,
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

const failureListeners = new Set<(error: ServerError, path: string | undefined) => void>();

/** Hears of every failed call, before its caller does. */
export const onFailedCall = failureListeners.add.bind(failureListeners);

/** Gives the reply's checked data, or throws a `ServerError`. */
export async function callServer<Data>(
  config: AxiosRequestConfig,
  schema: z.ZodType<Data>,
): Promise<Data> {
  try {
    const { status, data, headers } = await http.request({ ...config, validateStatus: null });
    return readReply({ status, body: data, retryAfter: headers["retry-after"] }, schema);
  } catch (cause) {
    const error = cause instanceof ServerError ? cause : unreachable();
    failureListeners.forEach((listener) => listener(error, config.url));
    throw error;
  }
}
