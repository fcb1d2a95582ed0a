import type { MediaReservation } from "../../../core/drafts";
import type { PhotoReservation } from "./photo-preparation";

export function toPhotoReservation({
  getPath,
  attach,
  release,
}: MediaReservation): PhotoReservation {
  const mime = "image/jpeg";
  return {
    path: getPath(mime),
    attach: (photo) => attach({ ...photo, mime }),
    release,
  };
}
