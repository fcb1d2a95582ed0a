import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { MediaSize } from "../api/solewright-api";
import { useSession } from "../auth/use-session";
import { useDevice } from "../device";
import type { MediaReference } from "./media-cache";

/** A file on this device, or one of a placed order's files. */
export type ImageReference =
  | { readonly path: string }
  | { readonly media: MediaReference; readonly size: MediaSize };

/** Server images load through the API client, because `Image` cannot refresh an expired token. */
export function useImageUri(image: ImageReference): UseQueryResult<string> {
  const { files } = useDevice();
  const { mediaCache } = useSession();

  return useQuery({
    queryKey:
      "path" in image
        ? ["image-uri", image.path]
        : ["image-uri", image.media.orderId, image.media.id, image.size],
    async queryFn() {
      const path =
        "path" in image
          ? image.path
          : await mediaCache.fetchMedia(image.media, image.size);
      return files.getDisplayUri(path);
    },
    networkMode: "offlineFirst",
    staleTime: "static",
    gcTime: 60_000,
    meta: { isTransient: true },
  });
}
