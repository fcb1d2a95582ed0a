import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Builds the production browser app into a directory of its own, named in `E2E_WEB_DIRECTORY`. */
export default function buildWebApp(): () => void {
  const webDirectory = mkdtempSync(path.join(tmpdir(), "solewright-web-"));
  execFileSync(
    "npm",
    [
      "run",
      "--silent",
      "build",
      "--workspace",
      "app",
      "--",
      "--output-path",
      webDirectory,
    ],
    { stdio: "inherit" },
  );
  process.env.E2E_WEB_DIRECTORY = webDirectory;
  return () => rmSync(webDirectory, { recursive: true });
}
