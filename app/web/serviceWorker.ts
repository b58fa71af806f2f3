// Keeps the app's own files, so that it opens offline. It never stores a reply from the API.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const self: EventTarget & { skipWaiting(): void; clients: { claim(): void } };

self.skipWaiting();
self.addEventListener('activate', () => self.clients.claim());

precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|\.well-known)\//],
  }),
);
