/** The libraries that talk to the server. Reach them through `loadClients`. */
import { FORMAT, FORMAT_HEADER } from "@family-trail/core";
import axios from "axios";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { mayTalkTo, serverUrl } from "./serverAddress";
import { ServerError } from "./serverError";

export { io } from "socket.io-client";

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
