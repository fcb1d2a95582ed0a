import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
import { CONVERSION_ENTRY_PATH } from "../paths";

/** EX_DATAERR in sysexits.h. Node itself never exits with it. */
export const UNDECODABLE_EXIT_CODE = 65;

const CONVERSION_TIMEOUT_MS = 120_000;

/**
 * Runs `convertPhoto` in a process of its own, whose exit frees all the memory.
 * In the server, glibc would keep tens of megabytes for each thread that has
 * converted an image, and a decoder crash would end every request.
 */
export async function convertPhotoInChildProcess(
  path: string,
): Promise<Buffer | undefined> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [CONVERSION_ENTRY_PATH, path],
      {
        // Lets the decoder's threads reuse each other's freed memory under glibc.
        env: { ...process.env, MALLOC_ARENA_MAX: "1" },
        encoding: "buffer",
        maxBuffer: Infinity,
        timeout: CONVERSION_TIMEOUT_MS,
      },
    );
    return stdout;
  } catch (error) {
    if ((error as ExecFileException).code !== UNDECODABLE_EXIT_CODE)
      throw error;
    return undefined;
  }
}
