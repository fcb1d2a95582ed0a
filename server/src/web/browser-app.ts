import type { ServerResponse } from "node:http";
import path from "node:path";
import { ServiceError } from "@solewright/domain";
import { Router } from "express";
import serveCompressed from "express-static-gzip";

/** Serves the build in `webDirectory`, preferring its precompressed .br and .gz files. */
export function serveBrowserApp(webDirectory: string): Router {
  const assetDirectory = path.resolve(webDirectory, "assets") + path.sep;

  function setCacheControl(response: ServerResponse, filePath: string): void {
    const isContentHashed = filePath.startsWith(assetDirectory);
    response.setHeader(
      "Cache-Control",
      isContentHashed ? "public, max-age=31536000, immutable" : "no-cache",
    );
  }

  const serveFile = serveCompressed(webDirectory, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: { cacheControl: false, setHeaders: setCacheControl },
  });

  const router = Router();
  router.use(serveFile);
  // History fallback: a path without an extension is one of the app's screens.
  router.use((request, response, next) => {
    if (path.extname(request.path) !== "") return next();
    request.url = "/index.html";
    serveFile(request, response, next);
  });
  router.use(() => {
    throw new ServiceError("not_found");
  });
  return router;
}
