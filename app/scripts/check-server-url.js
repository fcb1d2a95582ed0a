// Gradle and Xcode run this before a release build: node check-server-url.js <app.json>
import { readFileSync } from "node:fs";

const configPath = process.argv[2];
const { serverUrl } = JSON.parse(readFileSync(configPath, "utf8"));
const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;

if (url?.protocol !== "https:" || url.origin !== serverUrl) {
  console.error(
    `error: serverUrl in ${configPath} is ${JSON.stringify(serverUrl)}. ` +
      "A release build needs a lowercase HTTPS origin with no path or trailing slash, " +
      'such as "https://orders.example.com".',
  );
  process.exitCode = 1;
}
