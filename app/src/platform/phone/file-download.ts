import {
  downloadFile,
  moveFile,
  type DownloadResultT,
} from "@dr.pogodin/react-native-fs";
import { Mutex } from "async-mutex";
import { v4 as createUuid } from "uuid";
import type { DownloadRequest, DownloadResponse } from "../../core/device";
import { prepareStorePath, unlinkIfPresent } from "./file-paths";

const replacementMutex = new Mutex();

export async function downloadToStore(
  request: DownloadRequest,
): Promise<DownloadResponse> {
  const destinationPath = await prepareStorePath(request.path);
  // Beside the destination, so that a sign-out also deletes a part that a kill left behind.
  const temporaryPath = `${destinationPath}.${createUuid()}.part`;
  try {
    const { statusCode, body } = await streamResponse(request, temporaryPath);
    if (statusCode !== 200) return { status: statusCode, errorBody: body };
    await replaceFile(destinationPath, temporaryPath);
    return { status: statusCode };
  } finally {
    await unlinkIfPresent(temporaryPath);
  }
}

function streamResponse(
  { url, headers, timeoutMs }: DownloadRequest,
  temporaryPath: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // When iOS could resume a failed transfer, it calls this and never settles the promise.
      resumable: () => reject(new Error("The download was interrupted")),
    }).promise.then(resolve, reject);
  });
}

/** iOS refuses to move onto an existing file, so the unlink and move must not interleave. */
function replaceFile(
  destinationPath: string,
  sourcePath: string,
): Promise<void> {
  return replacementMutex.runExclusive(async () => {
    await unlinkIfPresent(destinationPath);
    await moveFile(sourcePath, destinationPath);
  });
}
