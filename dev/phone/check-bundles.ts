/** `npm run check:phone`: every check of the phone app that needs no Apple or Android SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  APP_DIRECTORY,
  DEV_ENTRY_PATH,
  DEV_METRO_CONFIG_PATH,
  PHONE_PLATFORMS,
  REACT_NATIVE_CLI_PATH,
  resolvePackageFile,
} from "./phone-project";
import { findForbiddenSources } from "./release-sources";

interface AutolinkingConfig {
  project: Record<string, unknown>;
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

const HERMESC_PATHS: Partial<Record<string, string>> = {
  "darwin-arm64": "hermesc/osx-bin/hermesc",
  "darwin-x64": "hermesc/osx-bin/hermesc",
  "linux-x64": "hermesc/linux64-bin/hermesc",
  "win32-x64": "hermesc/win64-bin/hermesc.exe",
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), "solewright-phone-"));

function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return execFileSync(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, command, ...flags],
    {
      cwd: APP_DIRECTORY,
      encoding: "utf8",
    },
  );
}

function checkAutolinking(platform: string): void {
  const { project, dependencies } = JSON.parse(
    runReactNative("config", { platform }),
  ) as AutolinkingConfig;
  assert(project[platform], `The CLI finds no ${platform} project`);
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms[platform], `${name} is not linked on ${platform}`);
  }
  console.log(
    `${platform}: ${Object.keys(dependencies).length} native libraries are linked`,
  );
}

function checkCodegen(platform: string): void {
  runReactNative("codegen", { platform, outputPath: outputDirectory });
  console.log(`${platform}: codegen accepts every native module`);
}

function buildReleaseBundle(platform: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative("bundle", {
    platform,
    dev: "false",
    minify: "false",
    "entry-file": "index.js",
    "assets-dest": outputDirectory,
    "bundle-output": bundlePath,
    "sourcemap-output": `${bundlePath}.map`,
  });
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
    sources: string[];
  };
  assert(
    sources.includes(path.join(APP_DIRECTORY, "index.js")),
    "The source map lacks the entry's absolute path",
  );
  assert.deepEqual(findForbiddenSources(sources), []);
  console.log(`${platform}: the release bundle has no dev or browser code`);
  return bundlePath;
}

function compileBytecode(platform: string, bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    console.warn(`${platform}: not compiled, as hermesc has no ${host} build`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ["-emit-binary", "-O", "-w", "-out", bytecodePath, bundlePath];
  execFileSync(resolvePackageFile("hermes-compiler", hermescPath), flags);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: hermesc compiles it to ${megabytes} MB`);
}

function checkDevEntry(): void {
  runReactNative("bundle", {
    platform: "ios",
    config: DEV_METRO_CONFIG_PATH,
    "entry-file": DEV_ENTRY_PATH,
    "assets-dest": outputDirectory,
    "bundle-output": path.join(outputDirectory, "dev.js"),
  });
  console.log("The dev entry bundles");
}

try {
  for (const platform of PHONE_PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform);
    compileBytecode(platform, buildReleaseBundle(platform));
  }
  checkDevEntry();
} finally {
  rmSync(outputDirectory, { recursive: true });
}
