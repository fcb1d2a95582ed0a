import {
  getMediaFileName,
  type Media,
  type OrderDetail,
} from "@solewright/domain";
import { showFailure } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useDevice } from "../../../core/device";

type ExportMedia = (media: Media, method: "saveFile" | "openFile") => void;

/** Hands one of the order's files to the system. A file that is already cached needs no connection. */
export function useMediaExport(order: OrderDetail): ExportMedia {
  const { exporter } = useDevice();
  const { mediaCache } = useSession();

  return function exportMedia(media, method) {
    const fileName = getMediaFileName(order, media);
    mediaCache
      .fetchMedia(media, "full")
      .then((path) => exporter[method]({ path, fileName, mime: media.mime }))
      .catch((error) => showFailure(error, () => exportMedia(media, method)));
  };
}
