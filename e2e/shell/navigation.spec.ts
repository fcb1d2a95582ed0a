import { createClinician, expect, test } from "../support";

test("the tab bar switches between Orders and Patients", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend));

  await page
    .getByRole("navigation")
    .getByRole("button", { name: "Patients" })
    .click();

  await expect(page).toHaveURL(/\/app\/patients$/);
});
