import { expect } from "@playwright/test";

/** Waits until a stored JSON file whose path contains `pathPart` contains `text`. */
export async function waitUntilStored(page, pathPart, text) {
  const readFiles = () =>
    page.evaluate(async (part) => {
      const getResult = (request) =>
        new Promise((resolve) => {
          request.onsuccess = () => resolve(request.result);
        });
      const database = await getResult(indexedDB.open("solewright-files"));
      const files = database.transaction("files").objectStore("files");
      const [paths, blobs] = await Promise.all(
        [files.getAllKeys(), files.getAll()].map(getResult),
      );
      database.close();
      const matches = blobs.filter(
        (_, index) =>
          paths[index].includes(part) && paths[index].endsWith(".json"),
      );
      return new Blob(matches).text();
    }, pathPart);
  await expect.poll(readFiles).toContain(text);
}

/** Overwrites the browser's stored JSON files whose path contains `pathPart`. */
export function damageStoredRecords(page, pathPart) {
  return page.evaluate(
    (part) =>
      new Promise((resolve) => {
        const request = indexedDB.open("solewright-files");
        request.onsuccess = () => {
          const transaction = request.result.transaction("files", "readwrite");
          const files = transaction.objectStore("files");
          files.getAllKeys().onsuccess = ({ target }) => {
            const paths = target.result.filter(
              (path) => path.includes(part) && path.endsWith(".json"),
            );
            for (const path of paths) files.put(new Blob(["{"]), path);
          };
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    pathPart,
  );
}
