import {expect, expectAccessible, LOCATION_ALLOWED, shown, storeRecord, test} from './support/test'

const FACE_RADIUS = 16

const markers = (page) => shown(page, 'map-marker')
const town = (page, name) => shown(page, 'outline-map').getByText(name, {exact: true})
const button = (page, name) => page.getByRole('button', {name, exact: true})

async function middleOf(locator) {
  const {x, y, width, height} = await locator.boundingBox()
  return {x: x + width / 2, y: y + height / 2}
}

async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.mouse.move(from.x + by.x, from.y + by.y, {steps: 10})
  await page.mouse.up()
}

/** Two lone markers, whose distance on screen tells the zoom. */
async function openTwoMarkers(page) {
  const [sample] = await (await page.request.get('/api/road-events')).json()
  const json = [44.3, 43.8].map((lat, id) => ({
    ...sample,
    id: `${id}`,
    title: `M${id}`,
    lat,
    lon: 20.9,
  }))
  await page.route('**/api/road-events', (route) => route.fulfill({json}))
  await page.goto('/map')
  const gap = async () =>
    (await middleOf(button(page, 'M1'))).y - (await middleOf(button(page, 'M0'))).y
  await expect(markers(page)).toHaveCount(2)
  const first = await gap()
  return async () => (await gap()) / first
}

test('check 7: offline, the cached markers show with the last-updated banner', async ({
  page,
  context,
}) => {
  await page.goto('/info')
  await expect(shown(page, 'event-card').first()).toBeVisible()
  await context.setOffline(true)
  await shown(page, 'tab-map').click()
  await expect(shown(page, 'stale-banner')).toContainText(/Poslednje ažuriranje: .*\d\d:\d\d/)
  await expect.poll(() => markers(page).count()).toBeGreaterThan(5)
  await expectAccessible(page)
  await context.setOffline(false)
  await expect(shown(page, 'stale-banner')).toHaveCount(0)
})

test('the cached markers survive a restart while the server is down', async ({page, standIn}) => {
  await page.goto('/map')
  await expect(markers(page).first()).toBeVisible()
  await standIn({offline: true})
  await page.reload()
  await expect(shown(page, 'stale-banner')).toContainText('Poslednje ažuriranje')
  await expect(markers(page).first()).toBeVisible()
})

test('the outline calls no one, and names towns in the reader’s script', async ({
  page,
  baseURL,
}) => {
  const origins = new Set()
  page.on('request', (request) => origins.add(new URL(request.url()).origin))
  await storeRecord(page, 'language', 'sr-Cyrl')
  await page.goto('/map')
  await expect(markers(page).first()).toBeVisible()
  await expect(town(page, 'Ниш')).toBeVisible()
  await button(page, 'Увећај').click()
  await expect(town(page, 'Краљево')).toBeVisible()
  await expect(page.getByText(/Natural Earth.*OpenStreetMap/)).toBeVisible()
  expect([...origins]).toEqual([new URL(baseURL).origin])
})

test.describe('on a small phone in Sofia', () => {
  test.use({viewport: {width: 320, height: 568}, timezoneId: 'Europe/Sofia'})

  for (const height of [568, 640]) {
    test(`all five kinds, Belgrade and the roads are in view at ${height} high`, async ({page}) => {
      await page.setViewportSize({width: 320, height})
      await storeRecord(page, 'language', 'sr-Cyrl')
      await page.goto('/map')
      await expect(markers(page).first()).toBeVisible()
      for (const kind of await page.getByRole('checkbox').all()) {
        await expect(kind).toBeInViewport({ratio: 1})
      }
      await expect(shown(page, 'roads-motorway')).toBeInViewport()
      await expect(town(page, 'Београд')).toBeInViewport({ratio: 1})
      const name = await town(page, 'Београд').boundingBox()
      for (const marker of await markers(page).all()) {
        const {x, y} = await middleOf(marker)
        const gaps = [name.x - x, x - name.x - name.width, name.y - y, y - name.y - name.height]
        expect(Math.max(...gaps), 'no marker covers the name').toBeGreaterThanOrEqual(FACE_RADIUS)
      }
    })
  }

  test('times are on the phone’s clock', async ({page}) => {
    const [sample] = await (await page.request.get('/api/road-events')).json()
    const json = [{...sample, updatedAt: '2020-01-05T22:30:00Z'}]
    await page.route('**/api/road-events', (route) => route.fulfill({json}))
    await page.goto(`/info?eventId=${sample.id}`)
    await expect(shown(page, 'event-sheet')).toContainText('6. 1. 2020. 00:30')
  })
})

test('a drag pans the outline, also from a marker, which it does not open', async ({page}) => {
  await openTwoMarkers(page)
  const from = await middleOf(button(page, 'M0'))
  await drag(page, from, {x: 100, y: 0})
  await expect.poll(async () => (await middleOf(button(page, 'M0'))).x - from.x).toBeGreaterThan(80)
  await expect(shown(page, 'event-sheet')).toHaveCount(0)
  await button(page, 'M0').click()
  await expect(shown(page, 'event-sheet')).toBeVisible()
})

test('the buttons and the wheel zoom, the wheel around the pointer', async ({page}) => {
  const scale = await openTwoMarkers(page)
  await button(page, 'Uvećaj').click()
  await expect.poll(scale).toBeCloseTo(2, 1)
  await button(page, 'Umanji').click()
  await expect.poll(scale).toBeCloseTo(1, 1)
  const pointer = await middleOf(button(page, 'M0'))
  await page.mouse.move(pointer.x, pointer.y)
  await page.mouse.wheel(0, -240)
  await expect.poll(scale).toBeCloseTo(2, 1)
  expect(Math.abs((await middleOf(button(page, 'M0'))).y - pointer.y)).toBeLessThan(2)
  await button(page, 'Prikaži celu Srbiju').click()
  await expect.poll(scale).toBeCloseTo(1, 1)
})

test.describe('by touch', () => {
  test.use({hasTouch: true})

  test('a pinch zooms around the fingers, and a tap opens a marker', async ({page, context}) => {
    const scale = await openTwoMarkers(page)
    const {x, y} = await middleOf(button(page, 'M0'))
    const devtools = await context.newCDPSession(page)
    const touch = (type, ...offsets) =>
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({id, x: x + offset, y})),
      })
    await touch('touchStart', -40, 40)
    for (let spread = 45; spread <= 120; spread += 5) await touch('touchMove', -spread, spread)
    await touch('touchEnd')
    await expect.poll(scale).toBeGreaterThan(1.8)
    const after = await middleOf(button(page, 'M0'))
    expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(20)
    await button(page, 'M0').tap()
    await expect(shown(page, 'event-sheet')).toBeVisible()
    await page.touchscreen.tap(20, 200)
    await expect(shown(page, 'event-sheet')).toHaveCount(0)
  })
})

test('the sheet closes by drag, scrim, Escape and its cross', async ({page}) => {
  await page.goto('/info')
  const sheet = shown(page, 'event-sheet')
  const dragDown = async (part) => {
    await part.hover()
    await drag(page, await middleOf(part), {x: 0, y: 140})
  }
  for (const close of [
    () => dragDown(shown(page, 'sheet-handle')),
    () => dragDown(sheet.getByText('Izlaz iz Srbije')),
    () => page.mouse.click(200, 30),
    () => page.keyboard.press('Escape'),
    () => shown(page, 'sheet-close').click(),
  ]) {
    await shown(page, 'event-card').first().click()
    await expect(sheet).toBeVisible()
    await close()
    await expect(sheet).toHaveCount(0)
  }
  await expect(page).toHaveURL(/\/info$/)
})

test.describe('with location', () => {
  test.use(LOCATION_ALLOWED)

  test('Info starts with the nearest event, which opens on the map', async ({page}) => {
    await page.goto('/info')
    await page.getByRole('tab', {name: 'Radovi'}).click()
    const nearest = shown(page, 'event-card').filter({hasText: 'most Gazela'})
    await expect(nearest).toContainText('1,9 km')
    await expect(shown(page, 'event-title').first()).toHaveText('Beograd, most Gazela')
    await nearest.click()
    await shown(page, 'show-on-map').click()
    await expect(page).toHaveURL(/\/map\?eventId=works-gazela$/)
    await expect(shown(page, 'event-sheet')).toContainText('Noćni radovi')
    await shown(page, 'sheet-close').click()
    await expect(page).toHaveURL(/\/map$/)
    await expect(town(page, 'Pančevo')).toBeVisible()
  })
})

test('an office opens on the map each time, and Back returns to its guide', async ({page}) => {
  await page.goto('/documents')
  await shown(page, 'guide-row').first().click()
  for (const name of ['Niš', 'Niš', 'Novi Sad']) {
    await shown(page, 'guide-office').filter({hasText: name}).click()
    await expect(shown(page, 'office-sheet')).toContainText(`Poslovnica ${name}`)
    await shown(page, 'sheet-close').click()
    await expect(button(page, `Poslovnica ${name} (primer)`)).toBeInViewport()
    await page.goBack()
  }
  await expect(shown(page, 'guide-fee')).toHaveText('2.000,00 RSD')
})

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing in ${colorScheme} mode`, async ({page}) => {
    await page.emulateMedia({colorScheme})
    for (const [path, testId] of [
      ['/map', 'map-marker'],
      ['/map?eventId=works-gazela', 'event-sheet'],
      ['/map?guideId=international-driving-permit&office=0', 'office-sheet'],
      ['/info', 'event-card'],
      ['/info?kind=trafficStop', 'event-card'],
      ['/documents', 'guide-row'],
      ['/documents/international-driving-permit', 'guide-office'],
    ]) {
      await page.goto(path)
      await expect(shown(page, testId).first()).toBeVisible()
      await expectAccessible(page)
    }
  })
}
