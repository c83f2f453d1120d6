import { INVITATION_PATH } from "@family-trail/core/accounts";
import { Router } from "express";
import type { Settings } from "../settings";

/** The privacy policy, and the files by which each phone lets its app open our invitations. */
export function publicPageRoutes(settings: Settings): Router {
  const { PRIVACY_POLICY_URL = "/privacy.html", APPLE_TEAM_ID, APPLE_BUNDLE_ID } = settings;
  const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;
  const router = Router().get("/privacy", (_request, response) =>
    response.redirect(PRIVACY_POLICY_URL),
  );
  const serve = (name: string, body: object) =>
    router.get(`/.well-known/${name}`, (_request, response) => response.json(body));

  if (APPLE_TEAM_ID && APPLE_BUNDLE_ID) {
    const app = {
      appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`],
      components: [{ "/": INVITATION_PATH }],
    };
    serve("apple-app-site-association", { applinks: { details: [app] } });
  }
  if (ANDROID_PACKAGE) {
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    serve("assetlinks.json", [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ]);
  }
  return router;
}
