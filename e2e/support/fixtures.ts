import { test as baseTest, expect } from "@playwright/test";
import { startBackend } from "./backend";
import { collectBrowserProblems, storeCredentials } from "./browser-session";

export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],

  async backend({ serverOptions }, provide) {
    const backend = await startBackend(serverOptions);
    await provide(backend);
    await backend.close();
  },

  /**
   * `openApp(account, options)` opens the app in a separate browser context, signed
   * in unless `account` is null. `prepareContext` runs before the first page loads.
   * A console error or a request to another host fails the test.
   */
  async openApp({ browser, backend }, provide) {
    const contexts = [];
    const problems = [];

    await provide(
      async (
        account,
        { path = "", prepareContext, ...contextOptions } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: `${backend.url}/app/`,
          ...contextOptions,
        });
        contexts.push(context);
        collectBrowserProblems(context, backend, problems);
        await prepareContext?.(context);
        const page = await context.newPage();
        if (account) await storeCredentials(page, backend, account);
        await page.goto(`./${path}`);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
