import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const CLIENT_DIR = path.join(ROOT, "client");
export const WEB_DIR = path.join(CLIENT_DIR, "dist");
export const SERVER_BUNDLE = path.join(ROOT, "server/dist/family-trail.js");
