import type { IncomingMessage } from "node:http";
import { BlockList, isIPv6 } from "node:net";
import { FORMAT, FORMAT_HEADER, SERVER_OUTDATED, UPDATE_REQUIRED } from "@family-trail/core";
import type { RequestHandler } from "express";
import { HttpError } from "../lib/errors";
import type { Settings } from "../settings";

function networks(...ranges: [address: string, prefix: number][]): (address: string) => boolean {
  const familyOf = (address: string) => (isIPv6(address) ? "ipv6" : "ipv4");
  const list = new BlockList();
  for (const [address, prefix] of ranges) list.addSubnet(address, prefix, familyOf(address));
  return (address) => list.check(address, familyOf(address));
}

// Asked of every request, so it spares the native object that a `BlockList` makes for each check.
const isLoopback = (address: string) => /^(::1$|(::ffff:)?127\.)/.test(address);
const isHomeNetwork = networks(
  ["10.0.0.0", 8],
  ["172.16.0.0", 12],
  ["192.168.0.0", 16],
  ["fc00::", 7],
  ["fe80::", 10],
);

/** Refuses plain HTTP that has crossed a network. TLS itself is the job of a proxy in front. */
export function checkEncryption(settings: Settings, { headers, socket }: IncomingMessage): void {
  const peer = socket.remoteAddress ?? "";
  const forwarded = headers["x-forwarded-proto"]?.toString().split(",");
  const isSafe = forwarded
    ? // A caller can put its own values first, so ours is counted from the end.
      /^(https|wss)$/.test(forwarded.slice(-settings.TRUSTED_PROXIES)[0]?.trim() ?? "") &&
      (settings.TRUSTED_PROXIES > 0 || isLoopback(peer))
    : isLoopback(peer) || (settings.HOME_NETWORK_TRIAL && isHomeNetwork(peer));
  if (!isSafe) throw new HttpError(403, "https_required", "This server answers only over HTTPS.");
}

/** Refuses a phone of another format. One that names none gets ours. */
export function checkFormat(named: unknown = FORMAT): void {
  const format = typeof named === "string" && /^\d+$/.test(named) ? Number(named) : named;
  if (format === FORMAT) return;
  if (typeof format !== "number" || !Number.isInteger(format)) {
    throw new HttpError(400, "bad_request", `${FORMAT_HEADER}: must be a whole number.`);
  }
  const { status, code } = format < FORMAT ? UPDATE_REQUIRED : SERVER_OUTDATED;
  const older = format < FORMAT ? "app" : "server";
  throw new HttpError(status, code, `Update the ${older}: the server has format ${FORMAT}.`);
}

export function requireProtocol(settings: Settings): RequestHandler {
  return (request, _response, next) => {
    // A load balancer's probe comes from inside, over plain HTTP.
    if (request.path !== "/health") checkEncryption(settings, request);
    checkFormat(request.get(FORMAT_HEADER));
    next();
  };
}
