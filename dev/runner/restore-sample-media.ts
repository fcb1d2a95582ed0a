import { existsSync } from "node:fs";
import type { Media } from "@solewright/domain";
import { openMediaStore } from "../../server/src/media/media-store";
import { queryDatabase } from "../database/database-server";
import { SAMPLE_ORDERS } from "../sample-data/add-sample-data";
import type { PhotoLoader } from "../sample-data/seed-context";
import {
  listSamplePhotos,
  type SamplePhoto,
} from "../sample-data/submit-sample-order";

const MEDIA_QUERY = `
  SELECT storage_key AS "storageKey", kind, replaces_slot AS "replacesSlot", number::int AS "orderNumber"
  FROM media JOIN orders ON orders.id = media.order_id
  WHERE number IS NOT NULL`;

interface MediaRow extends Pick<Media, "storageKey" | "kind" | "replacesSlot"> {
  readonly orderNumber: number;
}

/** The sample orders hold the first order numbers. */
function findSamplePhoto({
  orderNumber,
  kind,
  replacesSlot,
}: MediaRow): SamplePhoto | undefined {
  const order = SAMPLE_ORDERS.at(orderNumber - 1);
  if (!order) return undefined;
  if (!replacesSlot)
    return listSamplePhotos(order).find((photo) => photo.kind === kind);

  const isSampleRetake = order.events.some(
    (event) => "replacesSlot" in event && event.replacesSlot === replacesSlot,
  );
  return isSampleRetake
    ? { kind: replacesSlot, variant: order.photoVariant }
    : undefined;
}

/**
 * Every checkout shares the database but has its own media directory. This writes the
 * sample photos that `mediaDirectory` lacks, and returns the count of other missing files.
 */
export async function restoreSampleMedia(
  databaseUrl: string,
  mediaDirectory: string,
  loadPhoto: PhotoLoader,
): Promise<number> {
  const store = await openMediaStore(mediaDirectory);
  const { rows } = await queryDatabase<MediaRow>(databaseUrl, MEDIA_QUERY);
  const missingRows = rows.filter(
    ({ storageKey }) => !existsSync(store.getPath(storageKey)),
  );

  await Promise.all(
    missingRows.map(async (row) => {
      const photo = findSamplePhoto(row);
      if (!photo) return;
      const blob = await loadPhoto(photo.kind, photo);
      await store.writeFile(
        row.storageKey,
        Buffer.from(await blob.arrayBuffer()),
      );
    }),
  );
  return missingRows.filter((row) => !findSamplePhoto(row)).length;
}
