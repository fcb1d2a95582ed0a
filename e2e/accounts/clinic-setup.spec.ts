import {
  auditScreen,
  createClinician,
  createClinicianWithoutClinic,
  expect,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";
import {
  chooseCountry,
  dropNextResponse,
  getHeading,
  typeAndPressEnter,
} from "./actions";

const SMALL_PHONE = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 300;

async function submitClinicName(page, name = "Harbour Physio") {
  await getTextbox(page, "Clinic name").fill(name);
  await getButton(page, "Next").click();
  await expect(getTextbox(page, "Recipient")).toBeVisible();
}

async function submitAddress(page) {
  await getTextbox(page, "Street address").fill("Altmarkt 7");
  await getTextbox(page, "Town or city").fill("Dresden");
  await chooseCountry(page, "Germany");
  await getTextbox(page, "Postcode").fill("01067");
  await getButton(page, "Next").click();
  await expect(getButton(page, "Finish setup")).toBeVisible();
}

async function openAddressStep({ backend, openApp }, options = {}) {
  const account = await createClinicianWithoutClinic(backend);
  const page = await openApp(account, options);
  await submitClinicName(page);
  return { account, page };
}

test("check 1: a new clinic completes setup with the keyboard open", async ({
  backend,
  openApp,
}) => {
  const { page } = await openAddressStep(
    { backend, openApp },
    { viewport: SMALL_PHONE },
  );

  async function typeInVisibleField(label, text) {
    await expect(getTextbox(page, label)).toBeInViewport({ ratio: 1 });
    await expect(
      page.getByRole("progressbar", { name: "Step 2 of 3" }),
    ).toBeInViewport({ ratio: 1 });
    await typeAndPressEnter(page, label, text);
  }

  await getTextbox(page, "Street address").click();
  await page.setViewportSize({
    ...SMALL_PHONE,
    height: SMALL_PHONE.height - KEYBOARD_HEIGHT,
  });
  await typeInVisibleField("Street address", "18 Quay Street");
  await typeInVisibleField("Flat, unit or floor (optional)", "Unit 2");
  await typeInVisibleField("Town or city", "Galway");
  await typeInVisibleField("County, state or region (optional)", "Co. Galway");
  await chooseCountry(page, "Ireland");
  await page.keyboard.press("Tab");
  await typeInVisibleField("Postcode", "H91 X2P4");
  await page.setViewportSize(SMALL_PHONE);
  await getButton(page, "Finish setup").click();

  await expect(getHeading(page, "No orders yet")).toBeVisible();
});

test("setup stores the name and address as typed, with the postcode's leading zero", async ({
  backend,
  openApp,
}) => {
  const name = "Fußzentrum <Elbe> & Söhne 足科诊所 Physiotherapie";
  const account = await createClinicianWithoutClinic(backend);
  const page = await openApp(account);
  await expect(getTextbox(page, "Clinic name")).toBeVisible();
  await auditScreen(page, "setup-name");

  await submitClinicName(page, name);
  await auditScreen(page, "setup-address");
  await submitAddress(page);
  await auditScreen(page, "setup-confirm");
  await getButton(page, "Finish setup").click();

  await expect(getHeading(page, "Orders")).toBeVisible();
  const { clinicId } = await account.api.getCurrentUser();
  expect(await account.api.getClinic(clinicId)).toMatchObject({
    name,
    defaultAddress: { recipient: name, postcode: "01067", country: "DE" },
  });
});

test("an empty address names each missing part and focuses the first", async ({
  backend,
  openApp,
}) => {
  const { page } = await openAddressStep({ backend, openApp });

  await getButton(page, "Next").click();

  await expect(page.getByRole("alert")).toHaveText([
    "Enter the street address.",
    "Enter the town or city.",
    "Choose the country.",
    "Enter the postcode.",
  ]);
  await expect(getTextbox(page, "Street address")).toBeFocused();
  await auditScreen(page, "setup-address-errors");
});

test("a country is found by its short name", async ({ backend, openApp }) => {
  const { page } = await openAddressStep({ backend, openApp });
  await getButton(page, /^Country/).click();

  await page.getByRole("searchbox").fill("uk");
  await page.keyboard.press("Enter");

  await expect(getButton(page, "Country: United Kingdom")).toBeFocused();
});

test("a lost response to creating the clinic still leads to Orders", async ({
  backend,
  openApp,
}) => {
  const { page } = await openAddressStep({ backend, openApp });
  await submitAddress(page);
  await dropNextResponse(page, "POST", `${backend.url}/clinics`);

  await getButton(page, "Finish setup").click();

  await expect(getHeading(page, "No orders yet")).toBeVisible();
});

test("joining by invitation skips setup", async ({ backend, openApp }) => {
  const owner = await createClinician(backend);
  const colleague = await createClinicianWithoutClinic(backend, {
    displayName: "Liam Byrne",
  });
  await owner.api.sendInvitation(colleague.email);
  const page = await openApp(colleague);
  await expect(getButton(page, "Join Harbour Physio")).toBeVisible();
  await auditScreen(page, "setup-invited");

  await getButton(page, "Join Harbour Physio").click();

  await expect(getHeading(page, "Orders")).toBeVisible();
});
