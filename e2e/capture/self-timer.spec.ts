import { auditScreen, expect } from "../support";
import { setCameraFrame } from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { openCamera, test } from "./fixtures";
import {
  createQuadrantImage,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

/** Starts the timer with the page's clock paused. */
async function startTimer(page) {
  await page.clock.pauseAt(Date.now() + 10_000);
  await getButton(page, "Start the timer").click();
}

async function takeTimedPhoto(page) {
  await startTimer(page);
  for (let secondsLeft = 10; secondsLeft > 0; secondsLeft--) {
    await expect(page.getByRole("timer")).toHaveText(String(secondsLeft));
    await page.clock.runFor(1000);
  }
  await page.clock.resume();
  await expect(page.getByText("How does it look?")).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openCamera(page, "foot_posterior_l");
  await page.getByRole("radio", { name: "My own feet" }).click();
  await expect(getButton(page, "Start the timer")).toBeEnabled();
});

test("a person alone gets ten seconds, then a look at the shot before the next guide", async ({
  page,
}) => {
  await auditScreen(page, "camera-self");
  await takeTimedPhoto(page);
  await expectStep(page, "Left foot, heel");
  await expect(page.getByText("it shows the left heel")).toBeVisible();
  await auditScreen(page, "camera-review");

  await getButton(page, "Use photo").click();

  await expectStep(page, "Right foot, heel");
});

test("the front camera's preview is mirrored and its photo is not", async ({
  page,
  downloadFile,
}) => {
  await setCameraFrame(page, await createQuadrantImage().png().toBuffer());
  await expect(page.locator("video")).toHaveCSS(
    "transform",
    "matrix(-1, 0, 0, 1, 0, 0)",
  );

  await takeTimedPhoto(page);
  await getButton(page, "Use photo").click();

  expect(
    await readCornerColors(await downloadFile("foot_posterior_l")),
  ).toEqual(UPRIGHT_CORNERS);
});

test("each second ticks, and the shot has a sound of its own", async ({
  page,
}) => {
  const frequencies = await page.evaluateHandle(() => {
    const playedFrequencies = [];
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      playedFrequencies.push(this.frequency.value);
      start.call(this);
    };
    return playedFrequencies;
  });

  await takeTimedPhoto(page);

  expect(await frequencies.jsonValue()).toEqual([...Array(10).fill(880), 1320]);
});
