import { randomUUID } from "node:crypto";
import appPackage from "../../app/package.json" with { type: "json" };
import {
  auditScreen,
  createClinician,
  createDirectPatient,
  createLabMember,
  expect,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";
import { disconnectNetwork, getHeading } from "./actions";

const SETTINGS_PAGE = { path: "settings" };

test("Settings shows the version and that the app gives no medical advice", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), SETTINGS_PAGE);
  await expect(getButton(page, /^Clinic name/)).toBeVisible();

  await expect(page.getByText(`Version ${appPackage.version}`)).toBeVisible();
  await expect(page.getByText("gives no medical advice")).toBeVisible();
  await auditScreen(page, "settings-clinic");
});

test("a patient's Settings has no clinic or team", async ({
  backend,
  openApp,
}) => {
  const patient = await createDirectPatient(backend, {
    displayName: "عبد الرحمن بن محمد الهاشمي القرشي",
    email: "abdulrahman.alhashimi.alqurashi@example.com",
  });

  const page = await openApp(patient, SETTINGS_PAGE);

  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    patient.user.displayName,
    "About",
    "Account",
  ]);
  await auditScreen(page, "settings-patient");
});

test("a changed name shows at once", async ({ backend, openApp }) => {
  const page = await openApp(await createDirectPatient(backend), SETTINGS_PAGE);
  await getButton(page, "Edit profile").click();
  await auditScreen(page, "settings-profile");

  await getTextbox(page, "Your full name").fill("Georgios Pappas");
  await page.keyboard.press("Enter");

  await expect(getHeading(page, "Georgios Pappas")).toBeVisible();
});

test("renaming the clinic also renames a recipient of the same name", async ({
  backend,
  openApp,
}) => {
  const owner = await createClinician(backend);
  const page = await openApp(owner, SETTINGS_PAGE);
  await getButton(page, /^Clinic name/).click();

  await getTextbox(page, "Clinic name").fill("Quay Podiatry");
  await getButton(page, "Save").click();

  await expect(getButton(page, /Quay Podiatry/)).toBeVisible();
  const { defaultAddress } = await owner.api.getClinic(owner.clinic.id);
  expect(defaultAddress.recipient).toBe("Quay Podiatry");
});

test("the clinic's address can be changed", async ({ backend, openApp }) => {
  const page = await openApp(await createClinician(backend), SETTINGS_PAGE);
  await getButton(page, /^Shipping address/).click();

  await getTextbox(page, "Town or city").fill("Doha");
  await getButton(page, /^Country/).click();
  await page.getByRole("searchbox").fill("q");
  await auditScreen(page, "country-picker");
  await getButton(page, "Qatar").click();
  await auditScreen(page, "settings-address");
  await getButton(page, "Save").click();

  await expect(
    getButton(page, /18 Quay Street, Doha, 00000, Qatar/),
  ).toBeVisible();
});

test("the clinic's address and saved texts are on the device once the home screen has opened", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  await clinician.api.savePrescriptionText({
    id: randomUUID(),
    text: "Soft full-length shell",
  });
  const finishedPaths = [];
  const page = await openApp(clinician, {
    prepareContext: (context) =>
      context.on("requestfinished", (request) =>
        finishedPaths.push(new URL(request.url()).pathname),
      ),
  });
  await expect
    .poll(() => finishedPaths)
    .toEqual(
      expect.arrayContaining([
        `/clinics/${clinician.clinic.id}`,
        "/prescription-texts",
      ]),
    );
  await disconnectNetwork(page);

  await getButton(page, "Settings").click();
  await expect(getButton(page, /18 Quay Street/)).toBeVisible();
  await getButton(page, /^Saved prescription texts/).click();
  await expect(page.getByText("Soft full-length shell")).toBeVisible();
});

test("the lab's details are saved for orderers to see", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createLabMember(backend), SETTINGS_PAGE);
  await getButton(page, /^Lab details/).click();

  await getTextbox(page, "Lab name").fill("Corrib Orthotics");
  await getTextbox(page, "Phone or e-mail (optional)").fill("+353 91 555 010");
  await getTextbox(page, "Prices and lead time (optional)").fill(
    "Insoles 120 EUR.\nTen working days.",
  );
  await auditScreen(page, "settings-lab-details");
  await getButton(page, "Save").click();

  await expect(getButton(page, /Corrib Orthotics/)).toBeVisible();
  await auditScreen(page, "settings-lab");
  const patient = await createDirectPatient(backend);
  expect(await patient.api.getLabProfile()).toEqual({
    name: "Corrib Orthotics",
    contact: "+353 91 555 010",
    note: "Insoles 120 EUR.\nTen working days.",
  });
});

test("the credits name the licences of the HEIC decoder and the fonts", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createDirectPatient(backend), SETTINGS_PAGE);

  await getButton(page, /^Credits/).click();

  await expect(page.getByRole("dialog").getByRole("link")).toHaveText([
    /heic-to.*LGPL/,
    /Lexend.*Open Font License/,
    /Source Sans 3.*Open Font License/,
  ]);
  await auditScreen(page, "settings-credits");
});
