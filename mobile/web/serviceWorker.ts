/// <reference lib="webworker" />
// Keeps one whole release for use offline: its files, and a page that names those very files.

declare const self: ServiceWorkerGlobalScope
/** Filled in by scripts/writeServiceWorker.mts. */
declare const RELEASE: {name: string; firstScript: string; files: string[]; screens: string}

const PAGE = '/'
/** All that a weak link may cost a launch. A later answer is kept for the next one. */
const PAGE_WAIT_MS = 400
/** The app has caches too, which hold the driver's certificates. The first release used Workbox. */
const RELEASE_CACHE = /^(release|workbox)-/

const isScreen = (url: string): boolean => new RegExp(RELEASE.screens).test(new URL(url).pathname)

/** Fails where the server runs another release, as one of several does during an upgrade. */
async function fetchOwnPage(): Promise<Response> {
  const page = await fetch(PAGE, {cache: 'no-cache'})
  const isOwn = page.ok && (await page.clone().text()).includes(RELEASE.firstScript)
  if (!isOwn) throw new Error('The server sent the page of another release.')
  return page
}

async function install(): Promise<void> {
  const page = await fetchOwnPage()
  const cache = await caches.open(RELEASE.name)
  // Through the browser's cache, which has just fetched these for the page.
  await cache.addAll(RELEASE.files)
  await cache.put(PAGE, page)
  await self.skipWaiting()
}

/** Workbox could store a page whose script is gone. It is blank, and has no code to mend itself. */
async function reopenBlankPages(): Promise<void> {
  const page = await caches.match('/index.html', {ignoreSearch: true, ignoreVary: true})
  const script = page && /<script src="(.+?)"/.exec(await page.text())?.[1]
  if (!script || (await openFile(new Request(script))).ok) return
  for (const tab of await self.clients.matchAll({type: 'window'})) {
    // Not awaited, since the tab's request waits until this worker is active.
    if (isScreen(tab.url)) void tab.navigate(tab.url)
  }
}

/** The release before this one stays, because a page left open may yet need its second script. */
async function takeOver(): Promise<void> {
  const earlier = (await caches.keys()).filter(
    (name) => RELEASE_CACHE.test(name) && name !== RELEASE.name
  )
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)))
  await self.clients.claim()
  await reopenBlankPages()
}

/** The page carries the server's settings and content policy, which change between releases too. */
async function refreshPage(): Promise<void> {
  const page = await fetchOwnPage()
  await (await caches.open(RELEASE.name)).put(PAGE, page)
}

async function openPage(event: FetchEvent): Promise<Response> {
  const refreshed = refreshPage().catch(() => {})
  event.waitUntil(refreshed)
  await Promise.race([refreshed, new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS))])
  return (await caches.match(PAGE, {cacheName: RELEASE.name, ignoreVary: true})) ?? fetch(PAGE)
}

async function openFile(request: Request): Promise<Response> {
  return (await caches.match(request, {ignoreSearch: true, ignoreVary: true})) ?? fetch(request)
}

self.addEventListener('install', (event) => event.waitUntil(install()))
self.addEventListener('activate', (event) => event.waitUntil(takeOver()))
self.addEventListener('fetch', (event) => {
  const {method, mode, url} = event.request
  const {origin, pathname} = new URL(url)
  if (method !== 'GET' || origin !== self.location.origin) return
  if (mode === 'navigate' && isScreen(url)) {
    event.respondWith(openPage(event))
  } else if (/^\/(_expo|assets)\//.test(pathname)) {
    event.respondWith(openFile(event.request))
  }
})

export {}
