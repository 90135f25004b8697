import {markRelease, SILENCE, startBalancer, startRelease} from './support/release'
import {
  test as base,
  expect,
  expectAccessible,
  keepPicture,
  lastSms,
  LOCATION_ALLOWED,
  shown,
} from './support/test'

const test = base.extend({
  next: [
    async ({}, use) => {
      const next = await startRelease({version: 'next'})
      await use(next)
      await next.stop()
    },
    {scope: 'worker'},
  ],
  link: async ({server}, use) => {
    const balancer = await startBalancer(() => server)
    await use(balancer)
    balancer.stop()
  },
  baseURL: ({link}, use) => use(link.url),
})

test.use({...LOCATION_ALLOWED, serviceWorkers: 'allow'})

const isFirstScript = (path) => path.includes('/index-')
const isSecondScript = (path) => path.includes('/later')

const hasIcons = (page) =>
  page.evaluate(() =>
    [...document.fonts].some(({family, status}) => family === 'Icons' && status === 'loaded')
  )

async function visitOnce(page) {
  await page.goto('/')
  await page.waitForFunction(() => navigator.serviceWorker.controller)
}

/** Has the browser look for a new worker, and gives the state that the one it found ends in. */
const updateWorker = (page) =>
  page.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update()
    const worker = registration.installing ?? registration.waiting ?? registration.active
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => worker.addEventListener('statechange', resolve, {once: true}))
    }
    return worker.state
  })

async function expectWholeApp(page, version) {
  await page.goto('/vehicles')
  await expect(shown(page, 'vehicle-add')).toBeVisible()
  expect(await page.locator('body').getAttribute('data-version')).toBe(version)
}

test.describe('with no script', () => {
  test.use({javaScriptEnabled: false})

  test('the page itself offers Call and the emergency numbers', async ({page, link, server}) => {
    link.route = (path) => (path === '/help' ? server : null)
    await page.goto('/help')
    await expect(page.getByRole('link', {name: 'Pozovi'})).toBeVisible()
    const links = await page.getByRole('link').all()
    expect(await Promise.all(links.map((each) => each.getAttribute('href')))).toEqual(
      ['+447700900456', '192', '193', '194', '112'].map((number) => `tel:${number}`)
    )
  })
})

test('dropped scripts and fonts are fetched again, and the numbers stand in meanwhile', async ({
  page,
  link,
  server,
}) => {
  link.route = (path) => (path === '/vehicles' ? server : null)
  await page.goto('/vehicles')
  await expect(page.getByRole('link', {name: 'Pozovi'})).toBeVisible()
  await expectAccessible(page)
  await keepPicture(page, 'before-the-app')

  link.route = (path) => (isSecondScript(path) ? null : server)
  await expect(shown(page, 'load-failed')).toBeVisible({timeout: 15_000})
  await expect(page.locator('#numbers')).toHaveCount(0)
  link.route = () => server
  await expect(shown(page, 'vehicle-add')).toBeVisible({timeout: 15_000})
  await expect.poll(() => hasIcons(page), {timeout: 15_000}).toBe(true)
})

test('a download that goes silent is given up, and fetched again', async ({page, link, server}) => {
  const silenced = []
  link.route = (path) =>
    /\.(js|ttf)$/.test(path) && !silenced.includes(path) ? (silenced.push(path), SILENCE) : server
  await page.addInitScript('stops = 0; stop = ((real) => () => (stops++, real()))(stop)')
  await page.clock.install()
  await page.goto('/vehicles', {waitUntil: 'commit'})
  await page.waitForFunction(() => document.readyState !== 'loading')
  for (const isScript of [isFirstScript, isSecondScript]) {
    await expect.poll(() => silenced.some(isScript), {timeout: 15_000}).toBe(true)
    await page.clock.fastForward('01:00')
    await page.clock.fastForward('01:00')
  }
  await expect(shown(page, 'vehicle-add')).toBeVisible({timeout: 15_000})
  await expect.poll(() => hasIcons(page), {timeout: 15_000}).toBe(true)
  // Giving up cancels every request, so it must not befall a page whose scripts are here.
  await page.clock.fastForward('10:00')
  await page.clock.fastForward('10:00')
  expect(await page.evaluate('stops')).toBe(2)
})

test('one visit fetches each file once, and then Help opens with the server gone', async ({
  page,
  link,
}) => {
  await visitOnce(page)
  const files = link.answered
    .filter(({path, status}) => status === 200 && !path.startsWith('/api/'))
    .map(({path}) => path)
  expect(files).toEqual([...new Set(files)])

  link.route = () => null
  await page.goto('/help')
  await expect(shown(page, 'location-good')).toBeVisible()
  await shown(page, 'help-send').click()
  expect((await lastSms(page)).text).toContain('LAT 44.81250')
  await expectWholeApp(page, null)
})

test('a new release is taken whole or not at all, whichever server answers what', async ({
  page,
  link,
  server,
  next,
}) => {
  await visitOnce(page)
  for (const goesToOlder of [(path) => path === '/', isFirstScript, isSecondScript]) {
    link.route = (path) => (goesToOlder(path) ? server : next)
    const devtools = await page.context().newCDPSession(page)
    await devtools.send('Network.clearBrowserCache')
    expect(await updateWorker(page)).toBe('redundant')
  }
  link.route = (path) => (path === '/sw.js' ? server : next)
  await expectWholeApp(page, null)

  link.route = () => next
  expect(await updateWorker(page)).toBe('activated')
  expect(await (await page.goto('/api/openapi.json')).json()).toHaveProperty('paths')
  link.route = () => null
  await expectWholeApp(page, 'next')
})

test('between the install and the restart, the running release stays whole', async ({
  page,
  link,
}) => {
  const running = await startRelease()
  try {
    await markRelease(running.web, 'installed')
    link.route = () => running
    await visitOnce(page)
    await expectWholeApp(page, null)
  } finally {
    await running.stop()
  }
})

test('a page that the first release’s worker left blank opens by itself', async ({
  page,
  link,
  server,
}) => {
  const blank = '<script src="/_expo/static/js/web/index-gone.js" defer></script>'
  const script = `
    const blank = () => new Response('${blank}', {headers: {'content-type': 'text/html'}})
    oninstall = (event) => event.waitUntil(caches.open('workbox-precache-v2')
      .then((cache) => cache.put('/index.html?__WB_REVISION__=1', blank())))
    onfetch = (event) => event.request.mode === 'navigate' && event.respondWith(blank())`
  link.route = (path) => (path === '/sw.js' ? {script} : server)
  await page.goto('/')
  await page.evaluate(() => navigator.serviceWorker.ready)
  await page.goto('/help')
  await expect(page.locator('#root')).toHaveCount(0)

  link.route = () => server
  await page.evaluate(() => void navigator.serviceWorker.ready.then((found) => found.update()))
  await expect(shown(page, 'help-send')).toBeVisible({timeout: 15_000})
})

test('upgrades leave the driver’s certificates alone, and keep one earlier release', async ({
  page,
  link,
  next,
}) => {
  await page.goto('/api/openapi.json')
  await page.evaluate(() => caches.open('certificates').then(() => caches.open('release-oldest')))
  await visitOnce(page)
  link.route = () => next
  expect(await updateWorker(page)).toBe('activated')
  const [certificates, ...releases] = await page.evaluate(() => caches.keys())
  expect([certificates, releases]).toEqual(['certificates', [releases[0], `${releases[0]}next`]])
})

test('two servers that take turns still give a whole app', async ({page, link, server, next}) => {
  let turn = 0
  link.route = (path) => ((path === '/' || isFirstScript(path)) && turn++ % 2 === 1 ? next : server)
  await page.goto('/')
  await expect(shown(page, 'tile-help')).toBeVisible({timeout: 15_000})
})

test('a page whose first script went with the old release loads the new one', async ({
  page,
  link,
  server,
  next,
}) => {
  link.route = () => ((link.route = () => next), server)
  await page.goto('/')
  await expect(shown(page, 'tile-help')).toBeVisible({timeout: 15_000})
  await expect(page.locator('body')).toHaveAttribute('data-version', 'next')
})

test('a page left open without its second script moves on, and keeps what was typed', async ({
  page,
  link,
  server,
  next,
}) => {
  link.route = (path) => (isSecondScript(path) ? null : server)
  await page.goto('/help')
  await shown(page, 'help-note').fill('Pukla guma')
  link.route = () => next
  await expect.poll(() => link.answered.some(({status}) => status === 404)).toBe(true)
  await expect(page.locator('body')).not.toHaveAttribute('data-version')

  await shown(page, 'help-history').click()
  await expect(page.locator('body')).toHaveAttribute('data-version', 'next', {timeout: 15_000})
  await expect(page).toHaveURL('/help/history')
  await shown(page, 'tab-help').click()
  await expect(shown(page, 'help-note')).toHaveValue('Pukla guma')
})

test('a new provider is offered only by a page whose content policy allows it', async ({
  page,
  link,
  server,
}) => {
  await visitOnce(page)
  const env = {OIDC_ISSUER: 'http://127.0.0.1:9', OIDC_CLIENT_ID: 'app', OIDC_NAME: 'Moj ID'}
  const withProvider = await startRelease({env})
  const policy = async () =>
    (await page.goto('/account/sign-in')).headers()['content-security-policy']
  try {
    link.route = (path) => (path === '/api/config' ? withProvider : server)
    const told = page.waitForResponse('**/api/config')
    expect(await policy()).not.toContain(env.OIDC_ISSUER)
    expect(await (await told).text()).toContain(env.OIDC_NAME)
    await shown(page, 'account-email').fill('ime@example.com')
    await expect(shown(page, 'sign-in-provider')).toHaveCount(0)

    link.route = () => withProvider
    await expect.poll(policy).toContain(env.OIDC_ISSUER)
    link.route = () => null
    expect(await policy()).toContain(env.OIDC_ISSUER)
    await expect(shown(page, 'sign-in-provider')).toBeVisible()
  } finally {
    await withProvider.stop()
  }
})
