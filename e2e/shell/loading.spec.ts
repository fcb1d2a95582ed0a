import { getHeading, holdRequests } from "../accounts/actions";
import { auditScreen, createClinician, expect, test } from "../support";
import { getButton } from "../support/wizard";

// The app prefetches the saved texts at start-up, so each route precedes the page.

test("a screen shows a skeleton while it loads", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), {
    path: "settings",
    prepareContext: (context) =>
      holdRequests(context, `${backend.url}/prescription-texts`),
  });

  await getButton(page, /^Saved prescription texts/).click();

  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await auditScreen(page, "loading");
});

test("a failed load can be retried", async ({ backend, openApp }) => {
  const page = await openApp(await createClinician(backend), {
    path: "settings",
    prepareContext: (context) =>
      context.route(`${backend.url}/prescription-texts`, (route) =>
        route.fulfill({ status: 500 }),
      ),
  });
  await getButton(page, /^Saved prescription texts/).click();
  await expect(getHeading(page, "That didn't load")).toBeVisible();
  await auditScreen(page, "load-failure");
  await page.context().unrouteAll();

  await getButton(page, "Retry").click();

  await expect(getHeading(page, "No saved texts yet")).toBeVisible();
});
