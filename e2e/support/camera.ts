import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from "@playwright/test";
import {
  ENUM_LABELS,
  GUIDED_SLOTS,
  PHOTO_SLOTS,
  type PhotoSlot,
} from "@solewright/domain";
import captureStrings from "../../app/src/core/i18n/en/capture.json" with { type: "json" };
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import {
  installFakeMediaDevices,
  type FakeCameraOptions,
} from "./fake-media-devices";

/** For `openApp`'s `prepareContext`. With `errorName`, the camera fails to start with that DOMException. */
export async function installSampleCamera(
  context: BrowserContext,
  { errorName = null, hasTorch = false }: Partial<FakeCameraOptions> = {},
): Promise<void> {
  const initialFrame = (await renderSamplePhoto("foot_top_l")).toString(
    "base64",
  );
  await context.addInitScript(installFakeMediaDevices, {
    initialFrame,
    errorName,
    hasTorch,
  });
}

/** Resolves once the open camera's preview shows `imageBuffer`. */
export async function setCameraFrame(
  page: Page,
  imageBuffer: Buffer,
): Promise<void> {
  await page.evaluate(
    (base64) => window.fakeCamera.loadFrame(base64),
    imageBuffer.toString("base64"),
  );
  await expect
    .poll(() => page.evaluate(() => window.fakeCamera.presentFrame()), {
      intervals: [50],
    })
    .toBe(true);
}

export function getShutter(page: Page): Locator {
  return page.getByRole("button", { name: "Take photo", exact: true });
}

/** Photographs the sample foot for each of the open camera's next `count` guides. */
export async function takePhotos(
  page: Page,
  count: number = GUIDED_SLOTS.length,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    await expect(getShutter(page)).toBeEnabled();
    const title = await page.getByRole("heading", { level: 1 }).textContent();
    const slot = PHOTO_SLOTS.find(
      (candidate) => captureStrings.slotTitle[candidate] === title,
    );
    await setCameraFrame(page, await renderSamplePhoto(slot!));
    await getShutter(page).click();
    await expect(
      page.getByRole("heading", { level: 1, name: title!, exact: true }),
    ).toBeHidden();
  }
}

/** Presses `button` and answers its file dialog with `files`. */
export async function pickFiles(
  page: Page,
  button: Locator,
  files: readonly { name: string; buffer: Buffer }[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button.click(),
  ]);
  await fileChooser.setFiles(
    files.map((file) => ({ mimeType: "application/octet-stream", ...file })),
  );
}

/** The tile of `slot` on Photos or Review. `state` is a pattern for the text after its label. */
export function getPhotoTile(
  page: Page,
  slot: PhotoSlot,
  state = ".+",
): Locator {
  return page.getByRole("button", {
    name: new RegExp(`^${ENUM_LABELS.mediaKind[slot]}: (${state})$`),
  });
}

/** On the Photos step, fills `slots`, which must be the first empty ones, in one gallery pick. */
export async function pickSamplePhotos(
  page: Page,
  slots: readonly PhotoSlot[] = GUIDED_SLOTS,
): Promise<void> {
  const files = await Promise.all(
    slots.map(async (slot) => ({
      name: `${slot}.jpg`,
      buffer: await renderSamplePhoto(slot),
    })),
  );
  await pickFiles(
    page,
    page.getByRole("button", { name: "Choose from gallery" }),
    files,
  );
  await expect(getPhotoTile(page, slots.at(-1)!, ".*upload.*")).toBeVisible();
}
