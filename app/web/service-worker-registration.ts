async function installServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register(
    "/app/service-worker.js",
  );
  // Browsers only look for a release on a page load, and a lab's tab stays open for days.
  window.addEventListener("focus", () => {
    registration.update().catch(() => {
      // Offline: the installed release keeps working.
    });
  });
  // Without this, a browser that is short of space may evict unsent drafts.
  await navigator.storage.persist();
}

/** Waits for the page's `load` event, so that caching does not delay the first screen. */
export function registerServiceWorker(): void {
  window.addEventListener("load", () => {
    installServiceWorker().catch((error) =>
      console.warn("Could not install the service worker", error),
    );
  });
}
