import { startServerDriver } from "../backends/server-driver";
import type { PhotoLoader } from "../sample-data/seed-context";
import { renderSamplePhoto } from "../sample-feet/render-sample-photo";
import { prepareDevDatabase, type DevStorage } from "./dev-database";
import { createInboxRouter } from "./dev-routes";
import type { RunningCommand } from "./run-command";
import { getPublicUrl, startWebServer } from "./web-server";

const loadPhoto: PhotoLoader = async (kind, options) =>
  new Blob([new Uint8Array(await renderSamplePhoto(kind, options))]);

/** The real server with sample data, an SMTP inbox and the browser's dev entry, behind one port. */
export async function startDevEnvironment(
  storage: DevStorage,
  port: number,
): Promise<RunningCommand> {
  const apiServer = await startServerDriver({
    databaseUrl: await prepareDevDatabase({
      ...storage,
      loadPhoto,
      printMessage: console.log,
    }),
    mediaDirectory: storage.mediaDirectory,
    publicUrl: getPublicUrl(port),
  });
  const webServer = await startWebServer({
    entryUrl: new URL("../browser/dev-entry.ts", import.meta.url),
    port,
    router: createInboxRouter(apiServer.inbox),
    apiUrl: apiServer.url,
  });

  return {
    url: webServer.url,
    async close() {
      await webServer.close();
      await apiServer.close();
    },
  };
}
