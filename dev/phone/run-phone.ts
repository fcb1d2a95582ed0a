/** `npm run ios` and `npm run android`: serves the dev entry, then builds and launches the app. */
import { spawn, type ChildProcess } from "node:child_process";
import { DEV_PORT, DEV_SERVER_URL } from "../dev-server-address";
import {
  APP_DIRECTORY,
  DEV_METRO_CONFIG_PATH,
  REACT_NATIVE_CLI_PATH,
} from "./phone-project";

const [platform, ...launchArguments] = process.argv.slice(2);
const children: ChildProcess[] = [];

function exitWithError(message: string): never {
  console.error(message);
  for (const child of children) child.kill();
  process.exit(1);
}

function startProcess(
  label: string,
  [command, ...commandArguments]: string[],
  stdin: "inherit" | "ignore" = "ignore",
): void {
  const child = spawn(command, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: [stdin, "inherit", "inherit"],
  });
  child.on("error", (error) =>
    exitWithError(
      `${label} did not start: ${error.message}. See docs/phone.md.`,
    ),
  );
  child.on("exit", (exitCode) => {
    if (exitCode) exitWithError(`${label} failed. See docs/phone.md.`);
  });
  children.push(child);
}

await fetch(`${DEV_SERVER_URL}/health`).catch(() =>
  exitWithError(
    `Nothing answers at ${DEV_SERVER_URL}. Run \`npm run dev\` in another terminal first.`,
  ),
);

const reactNative = [process.execPath, REACT_NATIVE_CLI_PATH];

if (platform === "android") {
  const port = `tcp:${DEV_PORT}`;
  startProcess("adb", ["adb", "wait-for-device", "reverse", port, port]);
}
startProcess(
  "Metro",
  [...reactNative, "start", "--config", DEV_METRO_CONFIG_PATH],
  "inherit",
);
startProcess(`The ${platform} build`, [
  ...reactNative,
  `run-${platform}`,
  "--no-packager",
  ...launchArguments,
]);
