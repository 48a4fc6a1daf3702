// Keeps the web app, so that it opens at once and with the server down. The build fills in BUILD.
/* global self, caches, BUILD */
const { id, files } = BUILD;
const RELOAD_WAIT_MS = 3000;

self.addEventListener('install', (event) => {
  const store = async () => {
    await (await caches.open(id)).addAll(files);
    await self.skipWaiting();
  };
  event.waitUntil(store());
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

/** A tab loads some of its scripts late, so older builds stay until a page opens with no other tab beside it. */
async function dropOlderBuilds(openingTabId) {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.some((tab) => tab.id !== openingTabId)) return;
  // Oldest first. What comes after this build is a newer one on its way in.
  const builds = await caches.keys();
  for (const older of builds.slice(0, Math.max(builds.indexOf(id), 0))) await caches.delete(older);
}

/** A reload asks the server first, which is how a browser moves to a new build. */
async function openPage(request) {
  if (request.cache === 'no-cache') {
    const newest = await fetch('/', { signal: AbortSignal.timeout(RELOAD_WAIT_MS) }).catch(() => null);
    if (newest?.ok && !newest.redirected) return newest;
  }
  return (await caches.match('/', { cacheName: id, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin) return;
  if (/^\/(_expo|assets|icons)\//.test(pathname)) {
    event.respondWith(caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  } else if (request.mode === 'navigate' && pathname !== '/health') {
    event.respondWith(openPage(request));
    event.waitUntil(dropOlderBuilds(event.resultingClientId));
  }
});

/** Brings the tab that was last in front back, and tells it which reminder was tapped. */
async function openReminder(reminder) {
  const [tab] = await self.clients.matchAll({ includeUncontrolled: true });
  if (!tab) return self.clients.openWindow('/');
  tab.postMessage(reminder);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openReminder(event.notification.data));
});
