import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the build, filled in by scripts/buildServiceWorker.ts. */
declare const APP_FILES: PrecacheEntry[];

// It never skips waiting: a new version takes over once every window of the old one is closed, so no edit is interrupted.
clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
