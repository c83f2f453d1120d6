import path from "node:path";
import express, { Router, type Response } from "express";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setCaching(response: Response, file: string): void {
  const neverChanges = CONTENT_HASH.test(path.basename(file));
  response.set("Cache-Control", neverChanges ? "public, max-age=31536000, immutable" : "no-cache");
}

/** Serves the web build. A browser that opens any other page gets the app, which routes itself. */
export function webAppRoutes(webDir: string): Router {
  const files = express.static(webDir, { setHeaders: setCaching });
  return Router()
    .use(files)
    .get("/{*page}", (request, response, next) => {
      if (!request.get("Accept")?.includes("text/html")) return next();
      request.url = "/index.html";
      files(request, response, next);
    });
}
