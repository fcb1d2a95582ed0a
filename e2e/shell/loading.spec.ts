import { getHeading, holdRequests } from "../accounts/actions";
import { auditScreen, createClinician, expect, test } from "../support";
import { getButton } from "../support/wizard";

const SETTINGS_PAGE = { path: "settings" };

test("a screen shows a skeleton while it loads", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), SETTINGS_PAGE);
  await holdRequests(page, `${backend.url}/prescription-texts`);

  await getButton(page, /^Saved prescription texts/).click();

  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await auditScreen(page, "loading");
});

test("a failed load can be retried", async ({ backend, openApp }) => {
  const page = await openApp(await createClinician(backend), SETTINGS_PAGE);
  await page.route(`${backend.url}/prescription-texts`, (route) =>
    route.fulfill({ status: 500 }),
  );
  await getButton(page, /^Saved prescription texts/).click();
  await expect(getHeading(page, "That didn't load")).toBeVisible();
  await auditScreen(page, "load-failure");
  await page.unrouteAll();

  await getButton(page, "Retry").click();

  await expect(getHeading(page, "No saved texts yet")).toBeVisible();
});
