// Lets the web app open with no connection. build.ts puts BUILD, its version and files, in front of this.
/* global BUILD */

async function keepFiles() {
  const cache = await caches.open(BUILD.version);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

async function dropOldBuilds() {
  const old = (await caches.keys()).filter((version) => version !== BUILD.version);
  await Promise.all(old.map((version) => caches.delete(version)));
  await self.clients.claim();
}

const kept = (path) => caches.match(path, { ignoreVary: true });

/** The server's page comes first, so that a new build shows at once. */
async function openPage(request) {
  const reply = await fetch(request).catch(() => Response.error());
  const isDown = reply.type === 'error' || reply.status >= 500;
  return (isDown && (await kept('/index.html'))) || reply;
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (BUILD.files.includes(pathname))
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});
