import { spawn } from "node:child_process";
import { once } from "node:events";
import { MIGRATION_ENTRY_PATH } from "../paths";

/**
 * Runs `migrateDatabase` in a process of its own, which keeps the migration tools
 * out of the server's memory. `stopSignal` ends it, and its transaction rolls back.
 */
export async function migrateInChildProcess(
  stopSignal: Promise<NodeJS.Signals>,
): Promise<void> {
  const child = spawn(process.execPath, [MIGRATION_ENTRY_PATH], {
    stdio: "inherit",
  });
  void stopSignal.then((signal) => child.kill(signal));
  await once(child, "exit");

  if (child.signalCode)
    throw new Error(`The migration was ended by ${child.signalCode}`);
  // The child has printed the cause.
  if (child.exitCode !== 0) process.exit(1);
}
