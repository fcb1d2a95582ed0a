import {
  answerDialog,
  disconnectNetwork,
  holdRequests,
} from "../accounts/actions";
import { auditScreen, createClinician, expect, test } from "../support";
import { getButton, getTextbox } from "../support/wizard";

async function openEditedSheet({ backend, openApp }, name = "Quay Podiatry") {
  const page = await openApp(await createClinician(backend), {
    path: "settings",
  });
  await getButton(page, /^Clinic name/).click();
  await getTextbox(page, "Clinic name").fill(name);
  return page;
}

test("closing an edited form asks first, and both answers work", async ({
  backend,
  openApp,
}) => {
  const page = await openEditedSheet({ backend, openApp });

  await getButton(page, "Close").click();
  await auditScreen(page, "discard-changes");
  await answerDialog(page, "Discard your changes?", "Keep editing");
  await expect(getTextbox(page, "Clinic name")).toHaveValue("Quay Podiatry");

  await getButton(page, "Close").click();
  await answerDialog(page, "Discard your changes?", "Discard");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a click that blurs an invalid field still reaches its button", async ({
  backend,
  openApp,
}) => {
  const page = await openEditedSheet({ backend, openApp }, " ");

  // The error makes the sheet taller, which lifts the button's lower edge off this point.
  await getButton(page, "Close").hover({ position: { x: 22, y: 40 } });
  await page.mouse.down();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.mouse.up();

  await answerDialog(page, "Discard your changes?", "Keep editing");
  await expect(page.getByRole("alert")).toHaveText("Enter a name.");
});

test("a form stays open while it saves, so a failure keeps the input", async ({
  backend,
  openApp,
}) => {
  const page = await openEditedSheet({ backend, openApp });
  const routes = await holdRequests(page, `${backend.url}/clinics/*`);
  await getButton(page, "Save").click();
  await expect.poll(() => routes).not.toHaveLength(0);

  await getButton(page, "Close").click();
  await Promise.all(routes.map((route) => route.abort()));

  await expect(page.getByRole("alert")).toHaveText(/couldn't reach/);
  await expect(getTextbox(page, "Clinic name")).toHaveValue("Quay Podiatry");
});

test("a form says that saving needs a connection, and saves once it returns", async ({
  backend,
  openApp,
}) => {
  const page = await openEditedSheet({ backend, openApp });

  await disconnectNetwork(page);
  await expect(page.getByRole("dialog")).toContainText(
    "this needs a connection",
  );
  await expect(getButton(page, "Save")).toBeDisabled();
  await auditScreen(page, "settings-offline");

  await page.context().setOffline(false);
  await getButton(page, "Save").click();
  await expect(getButton(page, /Quay Podiatry/)).toBeVisible();
});
