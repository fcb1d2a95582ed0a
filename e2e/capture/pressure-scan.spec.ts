import { LIMITS } from "@solewright/domain";
import sharp from "sharp";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import { pickFiles } from "../support/camera";
import { advanceToStep, getButton } from "../support/wizard";
import { test } from "./fixtures";
import {
  createOrientedJpeg,
  createPdf,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

function pickScan(
  page,
  buffer,
  { name = "scan.pdf", source = "Choose a file" } = {},
) {
  return pickFiles(page, page.getByRole("button", { name: source }), [
    { name, buffer },
  ]);
}

function expectUploaded(page) {
  return expect(page.getByText(/^Uploaded · /)).toBeVisible();
}

test.beforeEach(({ page }) => advanceToStep(page, "Pressure scan"));

test("a PDF with bytes before its header and a non-Latin name is stored byte for byte", async ({
  page,
  downloadFile,
}) => {
  const pdf = createPdf({ prefix: "printer preamble\n" });
  await auditScreen(page, "scan-empty");

  await pickScan(page, pdf, { name: "Fuß 足.pdf" });

  await expect(page.getByText("Fuß 足.pdf")).toBeVisible();
  expect(await downloadFile("pressure_scan")).toEqual(pdf);
});

test("a TIFF is converted to an upright JPEG", async ({
  page,
  downloadFile,
}) => {
  const tiff = await sharp(await createOrientedJpeg(5))
    .keepMetadata()
    .tiff({ compression: "lzw" })
    .toBuffer();

  await pickScan(page, tiff, { name: "scan.tif" });

  expect(await readCornerColors(await downloadFile("pressure_scan"))).toEqual(
    UPRIGHT_CORNERS,
  );
});

test("a gallery picture shows a preview that opens large", async ({ page }) => {
  await pickScan(page, await renderSamplePhoto("pressure_scan"), {
    name: "mat.jpg",
    source: "Choose from gallery",
  });
  await expectUploaded(page);
  await auditScreen(page, "scan-image");

  await getButton(page, "View the pressure scan").click();

  await expect(
    page.getByRole("dialog", { name: "Photo viewer" }),
  ).toBeVisible();
});

test("a photo of the printout replaces an earlier scan", async ({ page }) => {
  await pickScan(page, createPdf());
  await expectUploaded(page);

  await pickScan(page, await renderSamplePhoto("pressure_scan"), {
    name: "printout.jpg",
    source: "Photograph a printout",
  });

  await expect(page.getByText("printout.jpg")).toBeVisible();
  await expect(page.getByText("scan.pdf")).toBeHidden();
});

test("a dropped file becomes the scan", async ({ page, downloadFile }) => {
  const pdf = createPdf();
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], "dropped.pdf"));
    return transfer;
  }, pdf.toString());
  const target = page.getByRole("button", { name: "Choose a file" });

  await target.dispatchEvent("dragover", { dataTransfer });
  await expect(page.getByText("Drop to add")).toBeVisible();
  await target.dispatchEvent("drop", { dataTransfer });

  expect(await downloadFile("pressure_scan")).toEqual(pdf);
});

test("a password-protected PDF is accepted with a warning", async ({
  page,
}) => {
  await pickScan(page, createPdf({ trailer: "/Encrypt 5 0 R" }));

  await expectUploaded(page);
  await expect(
    page.getByText("password-protected, so the lab may not be able to open it"),
  ).toBeVisible();
  await auditScreen(page, "scan-pdf");
});

test("a PDF of exactly 15 MB is uploaded", async ({ page }) => {
  await pickScan(page, createPdf({ byteCount: LIMITS.fileBytes }));

  await expect(page.getByText("Uploaded · 15 MB")).toBeVisible();
});

test("a PDF one byte over 15 MB is refused, and the earlier scan stays", async ({
  page,
}) => {
  await pickScan(page, createPdf());

  await pickScan(page, createPdf({ byteCount: LIMITS.fileBytes + 1 }), {
    name: "large.pdf",
  });

  await expect(page.getByRole("alert")).toContainText(
    "“large.pdf” wasn't added. That file is larger than 15 MB.",
  );
  await expect(page.getByText("scan.pdf")).toBeVisible();
});

test("removing the scan offers Skip again", async ({ page }) => {
  await pickScan(page, createPdf());
  await expectUploaded(page);

  await getButton(page, "Remove").click();
  await getButton(page, "Remove scan").click();

  await expect(getButton(page, "Skip")).toBeVisible();
});
