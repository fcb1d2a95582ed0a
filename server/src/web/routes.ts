import { Router } from "express";
import type { Context } from "../context";
import { getLabProfile } from "../lab/queries";
import { serveBrowserApp } from "./browser-app";
import { renderPrivacyPage } from "./privacy-page";

export function createWebRouter(
  { pool }: Context,
  webDirectory?: string,
): Router {
  const router = Router({ strict: true });

  // Without the trailing slash, the page is outside the service worker's scope.
  router.get("/{app}", (_request, response) => response.redirect("/app/"));

  router.get("/privacy", async (_request, response) => {
    response.send(renderPrivacyPage(await getLabProfile(pool)));
  });

  if (webDirectory) router.use("/app", serveBrowserApp(webDirectory));
  return router;
}
