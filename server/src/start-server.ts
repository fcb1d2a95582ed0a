import express from "express";
import type { Context, Dependencies } from "./context";
import { configureApp } from "./http/configure-app";
import { createHttpServer } from "./http/http-server";
import { runJobs } from "./jobs/job-runner";
import { startLiveServer } from "./live/live-server";
import { createRateLimiter } from "./rate-limits/rate-limiter";
import type { ServerSettings } from "./settings/server-settings";

interface ServerOptions extends Dependencies {
  readonly settings: ServerSettings;
}

export interface RunningServer {
  readonly url: string;
  /** Finishes the requests and jobs in flight. The caller ends the pool afterwards. */
  close(): Promise<void>;
}

/** Serves the API, the live socket and the browser app, and runs jobs. The database must be migrated. */
export async function startServer({
  settings,
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const { host, port, transport, appSecret, rateLimits } = settings;
  const app = express();
  const httpServer = createHttpServer(app, transport);
  const url = await httpServer.listen(host, port);

  const context: Context = {
    ...dependencies,
    appSecret,
    publicUrl: settings.publicUrl ?? url,
    rateLimiter: createRateLimiter(dependencies.pool, rateLimits, appSecret),
  };
  configureApp(app, context, settings);
  const liveServer = await startLiveServer(
    context,
    httpServer.server,
    transport,
  );
  const jobControl = new AbortController();
  const jobsStopped = runJobs(context, jobControl.signal);

  return {
    url,
    async close() {
      liveServer.close();
      jobControl.abort();
      await Promise.all([httpServer.close(), jobsStopped]);
    },
  };
}
