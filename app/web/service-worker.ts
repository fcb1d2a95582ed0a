/// <reference lib="webworker" />

/**
 * Serves the app's own files from a cache per release. A new release takes over
 * at once, for the next page load. Workbox's precache would then delete the
 * chunks that an open tab has yet to load, so only its manifest is used.
 */
export {};

declare const self: ServiceWorkerGlobalScope & {
  readonly __WB_MANIFEST: readonly { url: string; revision: string | null }[];
};

const PAGE_URL = "/app/index.html";
const ASSET_URL_PREFIX = `${self.registration.scope}assets/`;
const CACHE_PREFIX = "solewright-release-";

const manifest = self.__WB_MANIFEST;
// The page names hashed files, which name all the others, so its hash identifies the release.
const cacheName = `${CACHE_PREFIX}${manifest.find(({ url }) => url === PAGE_URL)?.revision}`;

async function cacheRelease(): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.addAll(manifest.map(({ url }) => url));
  await self.skipWaiting();
}

async function deleteOlderReleases(newClientId: string): Promise<void> {
  const openTabs = await self.clients.matchAll();
  if (openTabs.some(({ id }) => id !== newClientId)) return;
  // In order of creation, so a release that is still installing comes after this one.
  for (const name of await caches.keys()) {
    if (name === cacheName) return;
    if (name.startsWith(CACHE_PREFIX)) await caches.delete(name);
  }
}

async function getPage(request: Request): Promise<Response> {
  return (await caches.match(PAGE_URL, { cacheName })) ?? fetch(request);
}

async function getAsset(event: FetchEvent): Promise<Response> {
  const cachedResponse = await caches.match(event.request.url);
  if (cachedResponse) return cachedResponse;

  const response = await fetch(event.request);
  if (response.status === 200) {
    const copy = response.clone();
    event.waitUntil(
      caches
        .open(cacheName)
        .then((cache) => cache.put(event.request.url, copy)),
    );
  }
  return response;
}

self.addEventListener("install", (event) => event.waitUntil(cacheRelease()));

self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(ASSET_URL_PREFIX)) {
    event.respondWith(getAsset(event));
  } else if (event.request.mode === "navigate") {
    event.respondWith(getPage(event.request));
    event.waitUntil(deleteOlderReleases(event.resultingClientId));
  }
});
