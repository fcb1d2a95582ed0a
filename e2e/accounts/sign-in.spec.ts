import { SIGN_IN_CODE_LIFETIME_MS } from "@solewright/domain";
import { auditScreen, createClinician, expect, test } from "../support";
import { getButton, getTextbox } from "../support/wizard";
import {
  disconnectNetwork,
  enterLatestCode,
  getHeading,
  requestCode,
  verifyEmail,
} from "./actions";

const EMAIL = "ann@example.com";

async function openCodeStep({ backend, openApp }) {
  await createClinician(backend, { email: EMAIL });
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  return page;
}

function getWrongCode(backend) {
  return backend.inbox.getLatestCode() === "00000000" ? "11111111" : "00000000";
}

test("the first screen says that the app gives no medical advice", async ({
  openApp,
}) => {
  const page = await openApp(null);

  await expect(page.getByText("gives no medical advice")).toBeVisible();
  await auditScreen(page, "sign-in");
});

test("a malformed address gets an inline error and the focus", async ({
  openApp,
}) => {
  const page = await openApp(null);

  await getTextbox(page, "E-mail").fill("ann@example");
  await getButton(page, "Send code").click();

  await expect(page.getByRole("alert")).toHaveText(/Enter an e-mail address/);
  await expect(getTextbox(page, "E-mail")).toBeFocused();
});

test("an address with spaces and capitals opens the same account", async ({
  backend,
  openApp,
}) => {
  await createClinician(backend, { email: EMAIL });
  const page = await openApp(null);

  await verifyEmail(page, backend, " Ann@Example.com ");

  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("a code pasted with a space and a newline signs in", async ({
  backend,
  openApp,
}) => {
  const page = await openCodeStep({ backend, openApp });
  const code = backend.inbox.getLatestCode();
  await auditScreen(page, "code");

  await page.keyboard.insertText(`${code.slice(0, 4)} ${code.slice(4)}\n`);

  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("a wrong code shows an inline error and a pasted one replaces it", async ({
  backend,
  openApp,
}) => {
  const page = await openCodeStep({ backend, openApp });

  await page.keyboard.type(getWrongCode(backend));
  await expect(getTextbox(page, "Code")).toHaveAccessibleDescription(
    /That code isn't right/,
  );
  await auditScreen(page, "code-wrong");

  await page.keyboard.insertText(backend.inbox.getLatestCode());
  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("an expired code shows an inline error and can be replaced", async ({
  backend,
  openApp,
}) => {
  const page = await openCodeStep({ backend, openApp });
  backend.advanceClock(SIGN_IN_CODE_LIFETIME_MS);

  await enterLatestCode(page, backend);
  await expect(getTextbox(page, "Code")).toHaveAccessibleDescription(
    /That code has expired/,
  );

  await getButton(page, "Send a new code").click();
  await expect(page.getByText("We've sent a new code")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
  await enterLatestCode(page, backend);
  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("the code step is not restored once its code has expired", async ({
  backend,
  openApp,
}) => {
  const page = await openCodeStep({ backend, openApp });

  await page.clock.setSystemTime(Date.now() + SIGN_IN_CODE_LIFETIME_MS);
  await page.reload();

  await expect(getTextbox(page, "E-mail")).toHaveValue("");
});

test("asking for a code offline names the connection", async ({ openApp }) => {
  const page = await openApp(null);
  await getTextbox(page, "E-mail").fill(EMAIL);

  await disconnectNetwork(page);
  await page.keyboard.press("Enter");

  await expect(page.getByRole("alert")).toHaveText(/Check your connection/);
  await auditScreen(page, "sign-in-offline");
});
