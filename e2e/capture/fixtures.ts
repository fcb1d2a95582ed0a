import {
  addPatient,
  createClinician,
  expect,
  test as baseTest,
} from "../support";
import {
  getPhotoTile,
  getShutter,
  installSampleCamera,
  pickFiles,
} from "../support/camera";
import { getButton, getDraftId, startOrder } from "../support/wizard";

export const test = baseTest.extend({
  /** Null leaves the browser's own camera in place. */
  cameraOptions: [{}, { option: true }],

  async clinician({ backend }, provide) {
    const clinician = await createClinician(backend);
    await addPatient(clinician);
    await provide(clinician);
  },

  /** The Photos step of a new order. */
  async page({ clinician, openApp, cameraOptions }, provide) {
    const page = await openApp(clinician, {
      prepareContext: (context) =>
        cameraOptions && installSampleCamera(context, cameraOptions),
    });
    await startOrder(page);
    await provide(page);
  },

  /** Resolves to the bytes of the draft's file of a kind, once the server has one. */
  async downloadFile({ clinician: { api, device }, page }, provide) {
    await provide(async (kind = "foot_top_l") => {
      await expect(async () => {
        const { media } = await api.getOrder(getDraftId(page));
        await api.downloadMedia(
          media.find((file) => file.kind === kind).id,
          "full",
          kind,
        );
      }).toPass({ timeout: 30_000 });
      return Buffer.from(
        await (await device.files.readBlob(kind)).arrayBuffer(),
      );
    });
  },
});

export async function openCamera(page, slot = "foot_top_l") {
  await getPhotoTile(page, slot).click();
  await expect(getShutter(page)).toBeEnabled();
}

/** Every file is named .jpg and typed image/jpg, whatever it holds. */
export function pickPhotos(page, ...buffers) {
  return pickFiles(
    page,
    getButton(page, "Choose from gallery"),
    buffers.map((buffer) => ({
      name: "photo.jpg",
      mimeType: "image/jpg",
      buffer,
    })),
  );
}

export function countLiveTracks(page) {
  return page.evaluate(
    () =>
      window.fakeCamera.tracks.filter(({ readyState }) => readyState === "live")
        .length,
  );
}
