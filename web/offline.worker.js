/* global ASSETS -- the build writes it above this text */

// A phone has its app installed. This gives a browser the same: a whole copy of
// one build, replaced only when all of the next has arrived.
const COPY = `app:${ASSETS.join()}`;
const PAGE = './';
const PAGE_TIMEOUT_MS = 3000;

async function keepCopy() {
  const cache = await caches.open(COPY);
  await cache.addAll(
    [PAGE, ...ASSETS].map(url => new Request(url, { cache: 'no-cache' })),
  );
  await self.skipWaiting();
}

// A page that is open during an update still needs the build before this one.
async function dropOldCopies() {
  const old = (await caches.keys()).filter(name => name !== COPY).slice(0, -1);
  await Promise.all(old.map(name => caches.delete(name)));
  await self.clients.claim();
}

async function answerPage(request) {
  const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
  const fresh = await fetch(request, { signal }).catch(() => Response.error());
  return fresh.ok
    ? fresh
    : ((await caches.match(PAGE, { cacheName: COPY, ignoreVary: true })) ??
        fresh);
}

const answerAsset = async request =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(keepCopy()));
self.addEventListener('activate', event => event.waitUntil(dropOldCopies()));
self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(self.registration.scope)) {
    const answer = event.request.mode === 'navigate' ? answerPage : answerAsset;
    event.respondWith(answer(event.request));
  }
});
