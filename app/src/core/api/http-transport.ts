import { hasErrorCode, ServiceError } from "@solewright/domain";
import axios, { type AxiosRequestConfig } from "axios";
import type { FileStore } from "../device";
import { createResponseError, rethrowAsServiceError } from "./http-errors";

const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_TIMEOUT_MS = 8000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface HttpTransport {
  readonly checkHealth: () => Promise<void>;
  readonly sendRequest: <Reply>(config: AxiosRequestConfig) => Promise<Reply>;
  readonly downloadFile: (
    route: string,
    headers: Record<string, string>,
    path: string,
  ) => Promise<void>;
}

interface TransportOptions {
  readonly serverUrl: string;
  readonly files: FileStore;
  readonly onUnreachable: () => void;
}

function parseJsonOrNull(text = ""): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createHttpTransport({
  serverUrl,
  files,
  onUnreachable,
}: TransportOptions): HttpTransport {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must not pass for success.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, rethrowAsServiceError);

  return {
    async checkHealth() {
      await client.get("/health", { timeout: HEALTH_TIMEOUT_MS });
    },

    async sendRequest<Reply>(config: AxiosRequestConfig) {
      try {
        return (await client.request<Reply>(config)).data;
      } catch (error) {
        if (hasErrorCode(error, "unreachable")) onUnreachable();
        throw error;
      }
    },

    async downloadFile(route, headers, path) {
      const { status, errorBody } = await files
        .download({
          url: serverUrl + route,
          headers,
          path,
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
        })
        .catch(() => {
          onUnreachable();
          throw new ServiceError("download_failed");
        });
      if (status !== 200)
        throw createResponseError(status, parseJsonOrNull(errorBody));
    },
  };
}
