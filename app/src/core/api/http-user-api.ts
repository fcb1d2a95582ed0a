import type { AxiosRequestConfig } from "axios";
import type { FileStore } from "../device";
import type { HttpTransport } from "./http-transport";
import { runLiveSocket } from "./live-socket";
import { createUploadForm, sendUploadForm } from "./multipart-upload";
import { createRestEndpoints } from "./rest-endpoints";
import type { UserApi } from "./solewright-api";

interface UserApiOptions {
  readonly serverUrl: string;
  readonly files: FileStore;
  readonly transport: HttpTransport;
  readonly runAuthorized: <T>(
    call: (accessToken: string) => Promise<T>,
  ) => Promise<T>;
}

function createAuthHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createHttpUserApi({
  serverUrl,
  files,
  transport,
  runAuthorized,
}: UserApiOptions): UserApi {
  function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    return runAuthorized((accessToken) =>
      transport.sendRequest<Reply>({
        ...config,
        headers: { ...config.headers, ...createAuthHeaders(accessToken) },
      }),
    );
  }

  function downloadFile(route: string, path: string): Promise<void> {
    return runAuthorized((accessToken) =>
      transport.downloadFile(route, createAuthHeaders(accessToken), path),
    );
  }

  return {
    ...createRestEndpoints(sendRequest),

    async uploadMedia(orderId, upload, options) {
      const form = await createUploadForm(files, upload);
      return sendUploadForm(
        sendRequest,
        `/orders/${orderId}/media`,
        form,
        options,
      );
    },
    deleteMedia: (mediaId) =>
      sendRequest({ method: "DELETE", url: `/media/${mediaId}` }),
    downloadMedia: (mediaId, size, path) =>
      downloadFile(
        `/media/${mediaId}${size === "thumb" ? "?size=thumb" : ""}`,
        path,
      ),
    downloadOrderArchive: (orderId, path) =>
      downloadFile(`/orders/${orderId}/files.zip`, path),
    downloadWorkTicket: (orderId, path) =>
      downloadFile(`/orders/${orderId}/ticket.html`, path),

    openLiveSocket({ onReady, onEvent, onClose }) {
      const url = `${serverUrl.replace(/^http/, "ws")}/live`;
      const controller = new AbortController();
      const { signal } = controller;

      function reportClose(): void {
        if (!signal.aborted) onClose();
      }

      runAuthorized((accessToken) =>
        runLiveSocket({ url, accessToken, signal, onReady, onEvent }),
      ).then(reportClose, reportClose);
      return { close: () => controller.abort() };
    },
  };
}
