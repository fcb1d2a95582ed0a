import { GUIDED_SLOTS, PHOTO_SLOTS } from "@solewright/domain";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import { getPhotoTile, pickFiles, pickSamplePhotos } from "../support/camera";
import { getButton } from "../support/wizard";
import { pickPhotos, test } from "./fixtures";
import { createQuadrantImage } from "./test-images";

const UPLOAD_URL = "**/orders/*/media";

test("one gallery pick fills several slots", async ({ page }) => {
  await pickSamplePhotos(page, GUIDED_SLOTS.slice(0, 4));

  await expect(getButton(page, /: uploaded$/)).toHaveCount(4);
  await expect(page.getByText("4 of 6", { exact: true })).toBeVisible();
  await auditScreen(page, "photos-four");
});

test("a refused file leaves its slot empty and the other files in theirs", async ({
  page,
}) => {
  await pickFiles(page, getButton(page, "Choose from gallery"), [
    { name: "left.jpg", buffer: Buffer.alloc(0) },
    { name: "right.jpg", buffer: await renderSamplePhoto("foot_top_r") },
  ]);

  await expect(page.getByRole("alert")).toContainText(
    "“left.jpg” wasn't added",
  );
  await expect(getPhotoTile(page, "foot_top_l", "add photo")).toBeVisible();
  await expect(getPhotoTile(page, "foot_top_r", "uploaded")).toBeVisible();
});

test("a pick of more files than empty slots says that some were left out", async ({
  page,
}) => {
  const buffer = await createQuadrantImage().jpeg().toBuffer();

  await pickPhotos(page, ...Array(PHOTO_SLOTS.length + 1).fill(buffer));

  await expect(page.getByText("There was room for 8 files")).toBeVisible();
});

test("a cancelled pick changes nothing", async ({ page }) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose from gallery").click(),
  ]);

  await fileChooser.element().dispatchEvent("cancel");

  await expect(page.locator("input[type=file]")).toHaveCount(0);
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(getButton(page, /: add photo$/)).toHaveCount(PHOTO_SLOTS.length);
});

test("a tile is not done until the server has answered", async ({ page }) => {
  const heldRoutes = [];
  await page.route(UPLOAD_URL, (route) => heldRoutes.push(route));

  await pickSamplePhotos(page, ["foot_top_l"]);

  await expect.poll(() => heldRoutes.length).toBe(1);
  await expect(getPhotoTile(page, "foot_top_l", "uploading")).toBeVisible();
  await heldRoutes[0].continue();
  await expect(getPhotoTile(page, "foot_top_l", "uploaded")).toBeVisible();
});

test("a failed upload shows the reason, and Retry sends it", async ({
  page,
}) => {
  await page.route(UPLOAD_URL, (route) =>
    route.fulfill({ status: 413, body: "" }),
  );
  await pickSamplePhotos(page, ["foot_top_l"]);
  await expect(getPhotoTile(page, "foot_top_l", "upload failed")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Upload failed.");
  await auditScreen(page, "photos-failed");
  await page.unroute(UPLOAD_URL);

  await getButton(page, "Retry Left, top").click();

  await expect(getPhotoTile(page, "foot_top_l", "uploaded")).toBeVisible();
});
