import { GUIDED_SLOTS } from "@solewright/domain";
import { auditScreen, expect } from "../support";
import { getPhotoTile, pickSamplePhotos } from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { test } from "./fixtures";

test.use({ hasTouch: true });

function pollZoom(page) {
  return expect.poll(() =>
    page.getByTestId("zoomed-photo").evaluate((element) => {
      const matrix = new DOMMatrix(getComputedStyle(element).transform);
      return { scale: matrix.a, x: Math.round(matrix.e) };
    }),
  );
}

/** Moves one finger for each `[startX, endX]` pair along the middle of the screen. */
async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const getPoints = (index) =>
    paths.map((path, id) => ({ id, x: path[index], y: 400 }));
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getPoints(0),
  });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchMove",
    touchPoints: getPoints(1),
  });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test.beforeEach(async ({ page }) => {
  await pickSamplePhotos(page, GUIDED_SLOTS.slice(0, 3));
  await getPhotoTile(page, "foot_top_r", "uploaded").click();
  await expect(page.getByRole("dialog").locator("img")).toBeAttached();
});

test("Next shows the next photo whole", async ({ page }) => {
  await auditScreen(page, "viewer");
  await getButton(page, "Zoom in").click();
  await pollZoom(page).toMatchObject({ scale: 2 });

  await getButton(page, "Next photo").click();

  await expectStep(page, "Left, inner side");
  await pollZoom(page).toMatchObject({ scale: 1 });
});

test("an arrow key changes the photo", async ({ page }) => {
  await page.keyboard.press("ArrowLeft");

  await expectStep(page, "Left, top");
});

test("an arrow key pans a zoomed photo", async ({ page }) => {
  await page.keyboard.press("+");
  await page.keyboard.press("ArrowLeft");

  await pollZoom(page).toEqual({ scale: 2, x: 80 });
});

test("a pinch zooms", async ({ page }) => {
  await dragFingers(page, [155, 75], [235, 315]);

  await pollZoom(page).toMatchObject({ scale: 3 });
});

test("the wheel zooms", async ({ page }) => {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -300);

  await pollZoom(page).toMatchObject({ scale: 2 });
});

test("Escape closes the viewer and returns the focus to its tile", async ({
  page,
}) => {
  await page.keyboard.press("Escape");

  await expect(getPhotoTile(page, "foot_top_r")).toBeFocused();
});
