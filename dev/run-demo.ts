import { createDemoPageRouter } from "./runner/dev-routes";
import { checkPort } from "./runner/port";
import { runCommand } from "./runner/run-command";
import { fillSamplePhotoCache } from "./runner/sample-photo-cache";
import { startWebServer } from "./runner/web-server";

const DEMO_PORT = 4001;

const entryUrl = new URL("browser/demo-entry.tsx", import.meta.url);

await runCommand(async () => {
  const port = await checkPort(process.env.DEV_PORT || DEMO_PORT);
  const [webServer] = await Promise.all([
    startWebServer({ entryUrl, port, router: createDemoPageRouter() }),
    fillSamplePhotoCache(),
  ]);
  return webServer;
});
