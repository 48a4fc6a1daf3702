// Keeps one build of the web app, so that it opens at once and with the server down. The build fills in BUILD.
/* global self, caches, BUILD */
const { id, files } = BUILD;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(id).then((cache) => cache.addAll(files)));
});

// A new build takes over only when the last tab has closed, so no open page loses the files that it loads later.
self.addEventListener('activate', (event) => {
  const dropOlderBuilds = async () => {
    for (const name of await caches.keys()) if (name !== id) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(dropOlderBuilds());
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const isPage = event.request.mode === 'navigate' && pathname !== '/health';
  const file = isPage ? '/' : pathname;
  if (origin !== self.location.origin || !files.includes(file)) return;
  event.respondWith(caches.match(file, { cacheName: id, ignoreVary: true }).then((hit) => hit ?? fetch(event.request)));
});
