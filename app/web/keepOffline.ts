/** A page on plain HTTP, other than localhost, has no service worker. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

export function keepOffline(): void {
  // After an upgrade this page's other screens are gone from the server, so opening one reloads.
  if (workers?.controller) {
    workers.addEventListener('controllerchange', () =>
      addEventListener('vite:preloadError', () => location.reload()),
    );
  }
  // A browser may refuse, as it does with a self-signed certificate. The app then works online only.
  addEventListener('load', () => workers?.register('/serviceWorker.js').catch(() => undefined));
}
