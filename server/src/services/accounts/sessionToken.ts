import { hash } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { parse as parseCookies } from "cookie";

export function hashToken(token: string): string {
  return hash("sha256", token);
}

/** Browsers share cookies between ports, so two servers on one machine need two names. */
export function sessionCookieName(headers: IncomingHttpHeaders): string {
  const port = /:(\d+)$/.exec(headers.host ?? "")?.[1];
  return port ? `trail_session_${port}` : "trail_session";
}

function isFromOwnPages({ origin, host }: IncomingHttpHeaders): boolean {
  return origin === undefined || (URL.canParse(origin) && new URL(origin).host === host);
}

/** The bearer token, or else the cookie, unless another site's page made the request. */
export function sessionTokenOf(headers: IncomingHttpHeaders): string | undefined {
  const bearer = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
  if (bearer) return bearer;
  if (!headers.cookie || !isFromOwnPages(headers)) return undefined;
  return parseCookies(headers.cookie)[sessionCookieName(headers)];
}
