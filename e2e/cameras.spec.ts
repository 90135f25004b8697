import {expect, expectAccessible, shown, test} from './support/test'

const PLAYLIST = '**/live.m3u8'
const SEGMENT = /\/\d+\.ts$/

const status = (page) => page.getByTestId('camera-status')
const snapshot = (page) => page.getByRole('img', {name: /Slika sa kamere/})
const ofVideo = (page, read) => page.locator('video').evaluate(read)

async function expectFallback(page) {
  // Briefly, so that the real clock cannot make up for what the controlled one left.
  await expect(status(page)).toHaveText('Van mreže', {timeout: 3000})
  await expect(snapshot(page)).toHaveJSProperty('naturalWidth', 640)
  await expect(page.locator('video')).toHaveCount(0)
}

test('a camera from the grid really plays, with no ad, and leaving stops it', async ({page}) => {
  await page.goto('/cameras')
  await expect(page.getByTestId('cameras-belgrade').getByRole('button')).toHaveCount(10)
  await expect(page.getByTestId('cameras-border').getByRole('button')).toHaveCount(8)
  await expectAccessible(page)

  await page.getByTestId('camera-gazela').click()
  await expect(status(page)).toHaveText('Uživo')
  await expect
    .poll(() => ofVideo(page, (video) => video.getVideoPlaybackQuality().totalVideoFrames))
    .toBeGreaterThan(10)
  await expect(shown(page, 'ad-banner')).toHaveCount(0)
  await expectAccessible(page)

  const video = await page.locator('video').elementHandle()
  await shown(page, 'tab-help').click()
  await expect
    .poll(() => video.evaluate((left) => left.networkState === left.NETWORK_EMPTY))
    .toBe(true)
})

test('check 8: a refused stream gives way to the snapshot, until Try again', async ({page}) => {
  await page.route(PLAYLIST, (route) => route.abort('connectionrefused'))
  await page.goto('/cameras/gazela')
  await expect(status(page)).toBeVisible()
  await expectFallback(page)
  await expectAccessible(page)

  await page.unroute(PLAYLIST)
  await page.getByTestId('camera-retry').click()
  await expect(status(page)).toHaveText('Uživo')
})

test('check 8: a hanging stream gives way within 10 s', async ({page}) => {
  await page.clock.install()
  await page.route(PLAYLIST, () => {})
  await page.goto('/cameras/gazela')
  await expect(status(page)).toHaveText('Povezivanje…')
  await page.clock.fastForward(9500)
  await expectFallback(page)
})

test('check 8: a stream that freezes gives way within 10 s', async ({page}) => {
  await page.clock.install()
  let sending = true
  await page.route(SEGMENT, (route) => (sending ? route.continue() : undefined))
  await page.goto('/cameras/gazela')
  await expect(status(page)).toHaveText('Uživo')
  sending = false
  // It plays out its buffer, and then waits with no error.
  const isStuck = (video) => video.readyState < video.HAVE_FUTURE_DATA && !video.error
  await expect.poll(() => ofVideo(page, isStuck), {timeout: 30_000}).toBe(true)
  await page.clock.fastForward(9500)
  await expectFallback(page)
})

test('a missing snapshot is named, and asked for again a minute later', async ({page}) => {
  await page.clock.install()
  await page.route('**/snapshot.jpg*', (route) => route.fulfill({status: 404}))
  await page.goto('/cameras/takovska')
  await expect(shown(page, 'snapshot-missing')).toBeVisible()
  await page.unroute('**/snapshot.jpg*')
  await page.clock.fastForward('01:00')
  await expectFallback(page)
})

test('a browser without HLS shows the snapshot and does not blame the camera', async ({page}) => {
  await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ''))
  await page.goto('/cameras/gazela')
  await expect(page.getByText('Ovaj pregledač ne prikazuje prenos uživo')).toBeVisible()
  await expect(snapshot(page)).toBeVisible()
  await expect(status(page)).toHaveCount(0)
})
