import { Router } from "express";
import type { Context } from "../context";
import { serveBrowserApp } from "./browser-app";

export function createWebRouter(
  _context: Context,
  webDirectory?: string,
): Router {
  const router = Router();

  router.get("/", (_request, response) => response.redirect("/app/"));

  if (webDirectory) router.use("/app", serveBrowserApp(webDirectory));
  return router;
}
