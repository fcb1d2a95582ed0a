import { ServiceError } from "@solewright/domain";
import type { MediaUpload, UploadOptions } from "../api/solewright-api";
import type { SyncDependencies } from "./sync-dependencies";

/** A file that has gone from the device counts as a refusal, because no retry can send it. */
export async function uploadStoredFile(
  { api, files }: SyncDependencies,
  orderId: string,
  upload: MediaUpload,
  options: UploadOptions,
): Promise<void> {
  if (!(await files.exists(upload.path)))
    throw new ServiceError("file_damaged");
  await api.uploadMedia(orderId, upload, options);
}
