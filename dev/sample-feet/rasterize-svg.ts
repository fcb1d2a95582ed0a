import { execFile } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { Semaphore } from "async-mutex";

const CACHE_DIRECTORY = path.resolve(".cache/sample-photos");

const CONVERSION_SCRIPT = `process.stdin.pipe(require("sharp")()).jpeg({ quality: 98 }).toFile(process.argv[1])`;

const conversionLimit = new Semaphore(availableParallelism());

/** Runs in a child process, because the server blocks sharp's SVG loader in any process that imports it. */
async function convertToJpeg(svg: string, outputPath: string): Promise<void> {
  const temporaryPath = `${outputPath}.${randomUUID()}`;
  const conversion = promisify(execFile)(process.execPath, [
    "--eval",
    CONVERSION_SCRIPT,
    temporaryPath,
  ]);
  conversion.child.stdin?.end(svg);
  await conversion;
  await rename(temporaryPath, outputPath);
}

/** Returns `svg` as a JPEG. Results are cached on disk, by content. */
export async function rasterizeSvg(svg: string): Promise<Buffer> {
  const hash = createHash("sha256").update(svg).digest("hex");
  const outputPath = path.join(CACHE_DIRECTORY, `${hash}.jpg`);
  if (!existsSync(outputPath)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await conversionLimit.runExclusive(() => convertToJpeg(svg, outputPath));
  }
  return readFile(outputPath);
}
