import type { DraftMediaKind } from "@solewright/domain";

/** The API, the browser app and the dev routes share this port. */
export const DEV_PORT = 4000;
export const DEV_SERVER_URL = `http://localhost:${DEV_PORT}`;

export const INBOX_ROUTE = "/dev/inbox";
export const SAMPLE_PHOTOS_ROUTE = "/dev/sample-photos";

export interface SamplePhotoOptions {
  /** Any non-negative integer. Selects the skin tone and the floor. */
  readonly variant?: number;
  /** Turns the photo by 180 degrees, as a helper in front sees a top view. */
  readonly isRotated?: boolean;
  /** Makes the photo out of focus, as a reason for a retake. */
  readonly isBlurred?: boolean;
}

export function getSamplePhotoUrl(
  serverUrl: string,
  kind: DraftMediaKind,
  {
    variant = 0,
    isRotated = false,
    isBlurred = false,
  }: SamplePhotoOptions = {},
): string {
  const query = `variant=${variant}&isRotated=${isRotated}&isBlurred=${isBlurred}`;
  return `${serverUrl}${SAMPLE_PHOTOS_ROUTE}/${kind}.jpg?${query}`;
}
