/** Browsers allow a service worker only on HTTPS and localhost. Without one, the page needs signal to load. */
export function keepAppFiles() {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
