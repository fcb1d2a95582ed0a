import { fileURLToPath } from "node:url";
import type { Router } from "express";
import webpack from "webpack";
import WebpackDevServer, {
  type Configuration,
  type Middleware,
} from "webpack-dev-server";
import { createWebpackConfig } from "../../app/webpack.base.js";
import { createSamplePhotoRouter } from "./dev-routes";
import { LOOPBACK_ADDRESS } from "./port";
import type { RunningCommand } from "./run-command";

/** The browser app, the dev routes and webpack's reload socket. */
const NON_API_PATH = /^\/(app|dev|ws)(\/|$)/;

interface WebServerOptions {
  readonly entryUrl: URL;
  readonly port: number;
  readonly router: Router;
  /** Receives every other path, so that the app and the API share one origin as in production. */
  readonly apiUrl?: string;
}

export function getPublicUrl(port: number): string {
  return `http://localhost:${port}`;
}

/** Inserts `router` after the Host header check, which keeps other websites out of the inbox. */
function insertRouter(middlewares: Middleware[], router: Router): Middleware[] {
  const index = middlewares.findIndex(
    ({ name }) => name === "webpack-dev-middleware",
  );
  // webpack-dev-server declares its middleware with the types of Express 4.
  return middlewares.toSpliced(index, 0, router as unknown as Middleware);
}

function createServerConfig({
  port,
  router,
  apiUrl,
}: WebServerOptions): Configuration {
  const apiProxy = {
    context: (path: string) => !NON_API_PATH.test(path),
    target: apiUrl,
    ws: true,
    logLevel: "silent" as const,
  };
  return {
    host: LOOPBACK_ADDRESS,
    port,
    hot: false,
    compress: false,
    static: false,
    setupExitSignals: false,
    historyApiFallback: { index: "/app/index.html" },
    client: {
      logging: "warn",
      overlay: { warnings: false, runtimeErrors: false },
      // The page's own host and port, so that reloading works through a forwarded port.
      webSocketURL: "auto://0.0.0.0:0/ws",
    },
    proxy: apiUrl ? [apiProxy] : [],
    setupMiddlewares: (middlewares) =>
      insertRouter(middlewares, createSamplePhotoRouter().use(router)),
  };
}

/** Serves a dev entry on loopback, and resolves after its first compilation. */
export async function startWebServer(
  options: WebServerOptions,
): Promise<RunningCommand> {
  const compiler = webpack({
    ...createWebpackConfig({
      entry: fileURLToPath(options.entryUrl),
      mode: "development",
    }),
    devtool: "cheap-module-source-map",
    stats: "errors-warnings",
    infrastructureLogging: { level: "warn" },
  });
  const server = new WebpackDevServer(createServerConfig(options), compiler);

  console.log("Building the app…");
  await server.start();
  await new Promise((resolve) => {
    server.middleware?.waitUntilValid(resolve);
  });
  return { url: getPublicUrl(options.port), close: () => server.stop() };
}
