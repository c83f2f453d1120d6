import type { CookieOptions, Request, Response } from "express";
import { SESSION_MS, sessionCookieName } from "../services/accounts/sessions";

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
