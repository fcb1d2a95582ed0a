import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import type { ServerAddresses } from "./harness/test-backend";

const ENTRY_URL = new URL("./server-entry.ts", import.meta.url);

export interface ServerProcess {
  readonly url: string;
  /** Sends SIGKILL, then starts a new process on the same port. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** `onCrash` reports a process that ended by itself. */
export async function startServerProcess(
  addresses: ServerAddresses,
  onCrash: () => void,
): Promise<ServerProcess> {
  let child: ChildProcess;
  let exit: Promise<void>;

  async function spawnServer(port: number): Promise<string> {
    child = fork(ENTRY_URL, [JSON.stringify({ ...addresses, port })]);
    exit = once(child, "exit").then(([, signal]) => {
      if (signal !== "SIGKILL") onCrash();
    });
    const message = await Promise.race([once(child, "message"), exit]);
    if (!message) throw new Error("The server exited before it sent its URL");
    return message[0] as string;
  }

  async function killServer(): Promise<void> {
    child.kill("SIGKILL");
    await exit;
  }

  const url = await spawnServer(0);
  return {
    url,
    async restart() {
      await killServer();
      await spawnServer(Number(new URL(url).port));
    },
    close: killServer,
  };
}
