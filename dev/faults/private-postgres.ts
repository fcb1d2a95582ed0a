import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const runProgram = promisify(execFile);

interface PrivatePostgres {
  readonly url: string;
  /** Stops without a checkpoint, as in a crash, and starts again. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
async function getProcessOwner(): Promise<{ uid: number; gid: number }> {
  const account = process.getuid?.() === 0 ? ["postgres"] : [];
  const uid = await runProgram("id", ["-u", ...account]);
  const gid = await runProgram("id", ["-g", ...account]);
  return { uid: Number(uid.stdout), gid: Number(gid.stdout) };
}

/** A cluster in a temporary directory, reachable only by its own Unix socket. */
export async function startPrivatePostgres(): Promise<PrivatePostgres> {
  const { stdout } = await runProgram("pg_config", ["--bindir"]);
  const pgCtlPath = path.join(stdout.trim(), "pg_ctl");
  const directory = await mkdtemp(path.join(tmpdir(), "solewright-postgres-"));
  const owner = await getProcessOwner();
  await chown(directory, owner.uid, owner.gid);

  async function runPgCtl(...parameters: string[]): Promise<void> {
    await runProgram(pgCtlPath, [...parameters, "-D", "data", "-l", "log"], {
      ...owner,
      cwd: directory,
    });
  }

  await runPgCtl("init", "-o", "--username=postgres --auth=trust --no-sync");
  await runPgCtl("start", "-o", `-k ${directory} -c listen_addresses=`);
  return {
    url: `postgresql://postgres@/?host=${directory}`,
    restart: () => runPgCtl("restart", "-m", "immediate"),
    async close() {
      await runPgCtl("stop", "-m", "immediate");
      await rm(directory, { recursive: true });
    },
  };
}
