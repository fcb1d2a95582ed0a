import { SAMPLE_ORDERS } from "../sample-data/add-sample-data";
import { listSamplePhotos } from "../sample-data/submit-sample-order";
import { renderSamplePhoto } from "../sample-feet/render-sample-photo";

/** Renders the photos of the sample orders in parallel, so that later requests hit the cache. */
export async function fillSamplePhotoCache(): Promise<void> {
  await Promise.all(
    SAMPLE_ORDERS.flatMap(listSamplePhotos).map(({ kind, ...options }) =>
      renderSamplePhoto(kind, options),
    ),
  );
}
