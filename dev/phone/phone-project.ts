import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

export const PHONE_PLATFORMS = ["ios", "android"];
export const WORKSPACE_DIRECTORY = path.dirname(
  require.resolve("../../package.json"),
);
export const APP_DIRECTORY = path.join(WORKSPACE_DIRECTORY, "app");
export const DEV_ENTRY_PATH = require.resolve("./index.js");
export const DEV_METRO_CONFIG_PATH = require.resolve("./metro.config.cjs");
export const REACT_NATIVE_CLI_PATH = resolvePackageFile(
  "react-native",
  "cli.js",
);

export function resolvePackageFile(
  packageName: string,
  filePath: string,
): string {
  return path.join(
    require.resolve(`${packageName}/package.json`),
    "..",
    filePath,
  );
}
