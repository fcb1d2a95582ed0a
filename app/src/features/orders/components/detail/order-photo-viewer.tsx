import type { Media } from "@solewright/domain";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatCalendarDate } from "../../../../core/i18n/date-formats";
import { PhotoViewer, type ViewerPhoto } from "../../../capture";
import { formatMediaLabel } from "../../domain/order-formats";
import { listImages } from "../../domain/order-photos";
import { useMediaExport } from "../../hooks/use-media-export";
import { useOrderOverlay, type OrderOverlayProps } from "../order-overlay-host";

function OrderPhotoViewer({
  order,
  initialId,
  onClose,
}: OrderOverlayProps & { readonly initialId: string }): ReactElement {
  const { t } = useTranslation("orders");
  const exportMedia = useMediaExport(order);
  const photos = listImages(order).map(
    (media): ViewerPhoto & { readonly media: Media } => ({
      media,
      id: media.id,
      label: formatMediaLabel(media),
      caption: t("detail.takenOn", { date: formatCalendarDate(media.takenAt) }),
      image: { media, size: "full" },
      placeholder: { media, size: "thumb" },
    }),
  );

  return (
    <PhotoViewer
      photos={photos}
      initialId={initialId}
      onClose={onClose}
      getActions={({ media }) => [
        {
          label: t("detail.download"),
          icon: Download,
          onPress: () => exportMedia(media, "saveFile"),
        },
      ]}
    />
  );
}

export function usePhotoViewer(orderId: string): (mediaId: string) => void {
  const openOverlay = useOrderOverlay(orderId);
  return (mediaId) =>
    openOverlay((props) => <OrderPhotoViewer {...props} initialId={mediaId} />);
}
