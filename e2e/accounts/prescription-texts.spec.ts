import { randomUUID } from "node:crypto";
import { LIMITS } from "@solewright/domain";
import { auditScreen, createClinician, expect, test } from "../support";
import { getButton, getTextbox } from "../support/wizard";
import { answerDialog, dropNextResponse, getHeading } from "./actions";

const TEXTS_PAGE = { path: "settings/prescription-texts" };
const TEXT =
  "Semi-rigid shell, 14 mm heel cup.\nFull-length top cover in black.";

async function addText(page, text) {
  await getButton(page, "Add a text").click();
  await getTextbox(page, "Prescription text").fill(text);
  await getButton(page, "Save").click();
}

test("an added text is listed", async ({ backend, openApp }) => {
  const page = await openApp(await createClinician(backend), TEXTS_PAGE);

  await addText(page, TEXT);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText(TEXT)).toBeVisible();
  await auditScreen(page, "texts");
});

test("a text is removed after a confirmation", async ({ backend, openApp }) => {
  const clinician = await createClinician(backend);
  await clinician.api.savePrescriptionText({ id: randomUUID(), text: TEXT });
  const page = await openApp(clinician, TEXTS_PAGE);

  await getButton(page, /^Remove saved text/).click();
  await answerDialog(page, "Remove this text?", "Remove");

  await expect(getHeading(page, "No saved texts yet")).toBeVisible();
  await auditScreen(page, "texts-empty");
});

test("saving again after a lost response stores the text once", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const page = await openApp(clinician, TEXTS_PAGE);
  await dropNextResponse(page, "PUT", `${backend.url}/prescription-texts/*`);
  await addText(page, TEXT);
  await expect(page.getByRole("alert")).toHaveText(/couldn't reach/);

  await getButton(page, "Save").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await clinician.api.listPrescriptionTexts()).toHaveLength(1);
});

test("a text over the limit is refused and kept whole", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), TEXTS_PAGE);
  const longText = "x".repeat(LIMITS.noteLength + 1);

  await addText(page, longText);

  await expect(page.getByRole("alert")).toHaveText(
    "Use at most 4,000 characters.",
  );
  await expect(getTextbox(page, "Prescription text")).toHaveValue(longText);
  await auditScreen(page, "texts-new");
});
