import { ServiceError, type Media } from "@solewright/domain";
import type { FileStore } from "../device";
import { createLinkedAbortController } from "../linked-abort-controller";
import type { HttpTransport } from "./http-transport";
import type { MediaUpload, UploadOptions } from "./solewright-api";

/** A slow upload may take any time; one that makes no progress for this long has failed. */
const STALL_TIMEOUT_MS = 60_000;

export async function createUploadForm(
  files: FileStore,
  { path, ...fields }: MediaUpload,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries<string | number | undefined>(
    fields,
  )) {
    if (value !== undefined) form.append(name, String(value));
  }
  // React Native's FormData takes a NativeFilePart where the DOM's takes a Blob.
  form.append("file", (await files.getUploadPart(path, fields.mime)) as Blob);
  return form;
}

export async function sendUploadForm(
  sendRequest: HttpTransport["sendRequest"],
  route: string,
  form: FormData,
  { onProgress, signal }: UploadOptions = {},
): Promise<Media> {
  const controller = createLinkedAbortController(signal);
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  let isSettled = false;

  try {
    return await sendRequest<Media>({
      method: "POST",
      url: route,
      data: form,
      // Without this header, axios on Android sends a URL-encoded content type.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        if (isSettled) return;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? new ServiceError("unreachable") : error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}
