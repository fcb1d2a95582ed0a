import { keepLocalCopy, pick, types } from "@react-native-documents/picker";
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from "react-native-image-picker";
import type { Pickers, PickResult } from "../../core/device";
import { ensureCameraPermission } from "./camera-permission";
import { isCancellation } from "./document-cancellation";
import { convertUriToPath } from "./file-paths";
import { openPickedFile } from "./picked-file";

/**
 * No size or quality: with either, the picker re-encodes, which turns a transparent
 * WebP black on Android and makes a truncated JPEG look complete.
 */
const ORIGINAL_PHOTOS = { mediaType: "photo" } as const;

async function parseImagePickerResponse(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): Promise<PickResult> {
  if (didCancel) return { status: "cancelled" };
  if (errorCode === "permission") return { status: "denied" };

  const files = await Promise.all(
    // An asset's `fileName` is often a generated UUID, which means nothing to a user.
    assets.flatMap(({ uri }) =>
      uri ? [openPickedFile(convertUriToPath(uri), "")] : [],
    ),
  );
  // Android's fallback picker, on devices without the photo picker, ignores the limit.
  await Promise.all(files.splice(maxCount).map((file) => file.release()));
  return files.length > 0 ? { status: "picked", files } : { status: "failed" };
}

async function pickFromGallery(maxCount: number): Promise<PickResult> {
  const options = { ...ORIGINAL_PHOTOS, selectionLimit: maxCount };
  return parseImagePickerResponse(await launchImageLibrary(options), maxCount);
}

async function captureWithSystemCamera(): Promise<PickResult> {
  // Android refuses the camera intent while a declared CAMERA permission is not granted.
  if (!(await ensureCameraPermission())) return { status: "denied" };
  return parseImagePickerResponse(await launchCamera(ORIGINAL_PHOTOS), 1);
}

async function pickDocument(): Promise<PickResult> {
  const [{ uri, name }] = await pick({ type: [types.images, types.pdf] });
  const [copy] = await keepLocalCopy({
    // The provider's own name may be missing or contain a slash.
    files: [{ uri, fileName: "document.tmp" }],
    destination: "cachesDirectory",
  });
  if (copy.status === "error") return { status: "failed" };

  const path = convertUriToPath(copy.localUri);
  return { status: "picked", files: [await openPickedFile(path, name ?? "")] };
}

function convertPickError(error: unknown): PickResult {
  return { status: isCancellation(error) ? "cancelled" : "failed" };
}

export const phonePickers: Pickers = {
  pickFromGallery: (maxCount) =>
    pickFromGallery(maxCount).catch(convertPickError),
  pickDocument: () => pickDocument().catch(convertPickError),
  captureWithSystemCamera: () =>
    captureWithSystemCamera().catch(convertPickError),
  DropZone: null,
};
