import type { BrowserContext, Page } from "@playwright/test";
import type { BackendDriver } from "../../dev/backends/backend-driver";
import { signInByApi } from "./accounts";

type WebBackend = BackendDriver & { readonly url: string };

/** Gives the page's browser a sign-in of its own, without going through the sign-in screens. */
export async function storeCredentials(
  page: Page,
  backend: WebBackend,
  { email }: { readonly email: string },
): Promise<void> {
  const { device } = await signInByApi(backend, email);
  await page.goto(`${backend.url}/health`);
  await page.evaluate(
    (credentials) =>
      new Promise((resolve) => {
        const request = indexedDB.open("solewright-secrets");
        request.onupgradeneeded = () =>
          request.result.createObjectStore("secrets");
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            "secrets",
            "readwrite",
          );
          transaction.objectStore("secrets").put(credentials, "credentials");
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    await device.secrets.getSecret("credentials"),
  );
}

/** Collects console errors, uncaught exceptions and requests to any host but the backend. */
export function collectBrowserProblems(
  context: BrowserContext,
  backend: WebBackend,
  problems: unknown[] = [],
): unknown[] {
  const { hostname } = new URL(backend.url);
  context.on("weberror", (webError) => problems.push(webError.error().stack));
  context.on("console", (message) => {
    // Chromium itself logs every refused or failed request.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(
      message.text(),
    );
    if (message.type() === "error" && !isNetworkLog)
      problems.push(message.text());
  });
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith("http") && url.hostname !== hostname)
      problems.push(`Request to ${url.href}`);
  });
  return problems;
}
