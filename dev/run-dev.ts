import { rm } from "node:fs/promises";
import path from "node:path";
import { checkDatabase, dropDevDatabase, ensureDevDatabase } from "./database";
import { DEV_PORT } from "./dev-server-address";
import type { DevStorage } from "./runner/dev-database";
import { startDevEnvironment } from "./runner/dev-environment";
import { checkPort } from "./runner/port";
import { runCommand } from "./runner/run-command";

const storage: DevStorage = {
  ensureDatabase: ensureDevDatabase,
  dropDatabase: dropDevDatabase,
  mediaDirectory: path.join(import.meta.dirname, "../.dev-data/media"),
};

await runCommand(async () => {
  await checkDatabase();
  const port = await checkPort(process.env.DEV_PORT || DEV_PORT);
  if (process.argv.includes("--reset")) {
    await storage.dropDatabase();
    await rm(storage.mediaDirectory, { recursive: true, force: true });
  }
  return startDevEnvironment(storage, port);
});
