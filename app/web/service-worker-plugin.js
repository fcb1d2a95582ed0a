import { InjectManifest } from "workbox-webpack-plugin";

/** Compiles the service worker with the list of files that it caches on install. */
export function createServiceWorkerPlugin() {
  return new InjectManifest({
    swSrc: "./web/service-worker.ts",
    swDest: "service-worker.js",
    dontCacheBustURLsMatching: /\/assets\//,
    // The HEIC decoder is larger than the app, so it is cached on first use.
    exclude: [/^assets\/heic/, /\.(br|gz|txt)$/],
  });
}
