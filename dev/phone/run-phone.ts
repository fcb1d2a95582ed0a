/** `npm run ios` and `npm run android`: serves the dev entry, then builds and launches the app. */
import { spawn, type ChildProcess } from "node:child_process";
import { DEV_PORT, DEV_SERVER_URL } from "../dev-server-address";
import {
  APP_DIRECTORY,
  DEV_METRO_CONFIG_PATH,
  REACT_NATIVE_CLI_PATH,
} from "./phone-project";

const METRO_PORT = process.env.RCT_METRO_PORT || 8081;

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
): ChildProcess {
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
  return child;
}

/** True while the command for the other platform runs in this checkout. */
async function isMetroRunning(): Promise<boolean> {
  const response = await fetch(`http://localhost:${METRO_PORT}/status`).catch(
    () => undefined,
  );
  const projectRoot = response?.headers.get("X-React-Native-Project-Root");
  return decodeURI(projectRoot ?? "") === APP_DIRECTORY;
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
if (!(await isMetroRunning())) {
  const metro = startProcess(
    "Metro",
    [...reactNative, "start", "--config", DEV_METRO_CONFIG_PATH],
    "inherit",
  );
  // Metro exits with 0 when its port is in use, and on Ctrl-C, which it reads
  // as a key, so that no other process receives SIGINT.
  metro.on("exit", () => exitWithError("Metro has stopped."));
}
startProcess(`The ${platform} build`, [
  ...reactNative,
  `run-${platform}`,
  "--no-packager",
  ...launchArguments,
]);
