import type { CookieOptions, Request, Response } from "express";
import type { ServerContext } from "../context";
import { authenticate, SESSION_MS, type Caller } from "../services/accounts/sessions";
import { sessionCookieName, sessionTokenOf } from "../services/accounts/sessionToken";

export function callerOf(context: ServerContext, request: Request): Promise<Caller> {
  return authenticate(context, sessionTokenOf(request.headers));
}

const cookieOptions = (request: Request): CookieOptions => ({
  httpOnly: true,
  sameSite: "strict",
  secure: request.secure || /https/.test(request.get("X-Forwarded-Proto") ?? ""),
});

export function setSessionCookie(request: Request, response: Response, token: string): void {
  const options = { ...cookieOptions(request), maxAge: SESSION_MS };
  response.cookie(sessionCookieName(request.headers), token, options);
}

export function clearSessionCookie(request: Request, response: Response): void {
  response.clearCookie(sessionCookieName(request.headers), cookieOptions(request));
}
