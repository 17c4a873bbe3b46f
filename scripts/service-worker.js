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

/** On a connection that hangs, the kept page opens after this long. */
const PATIENCE_MS = 1500;

/** The server's page comes first, so that a new build shows at once. */
async function openPage(request) {
  const asked = fetch(request).catch(() => Response.error());
  const reply = await Promise.race([asked, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  const isDown = !reply || reply.type === 'error' || reply.status >= 500;
  return (isDown && (await kept('/index.html'))) || asked;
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
