import {addDays, belgradeDay} from '../core/src/calendar'
import {storeSession, test} from './support/accounts'
import {
  doubleTextSize,
  expect,
  expectAccessible,
  keepPicture,
  LOCATION_ALLOWED,
  shown,
  storeRecord,
} from './support/test'

const TILES = ['help', 'map', 'cameras', 'parking', 'insurance', 'membership', 'documents', 'info']
const firstEvent = (page) => shown(page, 'home-event').first()
const tileBoxes = (page) =>
  Promise.all(TILES.map((name) => shown(page, `tile-${name}`).boundingBox()))

async function expectAllTilesInView(page) {
  for (const name of TILES) await expect(shown(page, `tile-${name}`)).toBeInViewport({ratio: 1})
}

/** The demo member, who expires in 20 days, with a refused payment. Returns its undoing. */
async function signInWithRefusedPayment({page, users, standIn, request}) {
  const session = await users.openSession('demo@example.com', 'demo-password')
  const post = (path, body) => users.callAs(session, 'POST', path, body)
  const products = await users.callAs(null, 'GET', '/insurance-products')
  const {id: productId, tiers} = products.find(({category}) => category === 'vehicle')
  const policy = await post('/policies', {
    productId,
    tierName: tiers[0].name,
    priceRsd: tiers[0].priceRsd,
    insuredName: 'Ime Prezime',
    plate: 'BG123AB',
    startDate: addDays(belgradeDay(Date.now()), 1),
    termsAccepted: true,
  })
  await standIn({payment: 'refused'})
  await request.get(
    (await post('/payments', {purpose: 'insurance', policyId: policy.id})).redirectUrl
  )
  await storeSession(page, session)
  return () => post(`/policies/${policy.id}/cancel`)
}

test('a new guest sees every tile, live captions, the road and an ad', async ({page}) => {
  await page.goto('/')
  await expect(shown(page, 'membership-chip')).toHaveText('Gost')
  await expect(shown(page, 'tile-cameras')).toContainText('17 od 18 uživo')
  await expect(shown(page, 'ad-banner')).toContainText('Oglas')
  await expectAllTilesInView(page)
  await expectAccessible(page)
  await keepPicture(page, 'guest')
  await firstEvent(page).click()
  await expect(page).toHaveURL(/\/info\?kind=border&eventId=/)
})

test('on a slow server Help works at once, and no tile moves when the data comes', async ({
  page,
  standIn,
}) => {
  await standIn({delayMs: 2500})
  await page.goto('/')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await keepPicture(page, 'slow')
  const before = await tileBoxes(page)
  await expect(firstEvent(page)).toBeVisible()
  await expect(shown(page, 'ad-banner')).toBeVisible()
  expect(await tileBoxes(page)).toEqual(before)
})

test('offline, Home shows its cache with the time, or plain captions without one', async ({
  page,
  standIn,
}) => {
  await standIn({offline: true})
  await page.goto('/')
  await expect(shown(page, 'stale-banner')).not.toContainText('Poslednje')
  await expect(shown(page, 'tile-cameras')).toContainText('Slika uživo')
  await expectAccessible(page)
  await keepPicture(page, 'offline-empty')

  await standIn({offline: false})
  await page.reload()
  await expect(shown(page, 'tile-cameras')).toContainText('17 od 18')
  await expect(firstEvent(page)).toBeVisible()
  await standIn({offline: true})
  await page.reload()
  await expect(shown(page, 'stale-banner')).toContainText(/Poslednje ažuriranje: \d\d:\d\d/)
  await expect(shown(page, 'tile-cameras')).toContainText('17 od 18')
  await expect(shown(page, 'home-event')).toHaveCount(5)
  await keepPicture(page, 'offline-cached')
})

test('a payment that ends at the bank changes an untouched Home', async ({
  page,
  users,
  request,
}) => {
  const session = await users.register()
  const fee = {purpose: 'membership', tier: 'basic', priceRsd: 3600}
  const {redirectUrl} = await users.callAs(session, 'POST', '/payments', fee)
  await storeSession(page, session)
  await page.clock.install()
  await page.goto('/')
  await expect(shown(page, 'now-payment')).toBeVisible()
  await request.post(`${redirectUrl}/approved`, {maxRedirects: 0})
  await page.clock.fastForward('00:30')
  await expect(shown(page, 'membership-chip')).toHaveText('Aktivno')
  await expect(shown(page, 'now-payment')).toHaveCount(0)
})

const LOOKS = [
  {language: 'sr-Latn', chip: 'Ističe za 20 dana', width: 390},
  {language: 'sr-Cyrl', chip: 'Истиче за 20 дана', width: 375, colorScheme: 'dark'},
  {language: 'sr-Cyrl', chip: 'Истиче за 20 дана', width: 320},
  {language: 'en', chip: 'Expiring in 20 days', width: 390, largeText: true},
]
for (const {language, chip, width, colorScheme, largeText} of LOOKS) {
  const look = [language, width, colorScheme, largeText && '200% text'].filter(Boolean).join(', ')
  test.describe(look, () => {
    test.use({...LOCATION_ALLOWED, viewport: {width, height: 844}, colorScheme})

    test('an expiring member with a refused payment is offered Retry, then Renew', async ({
      page,
      users,
      standIn,
      request,
    }) => {
      const undo = await signInWithRefusedPayment({page, users, standIn, request})
      await storeRecord(page, 'language', language)
      if (largeText) await doubleTextSize(page)
      await page.goto('/')
      await expect(shown(page, 'membership-chip')).toHaveText(chip)
      await expect(shown(page, 'now-payment')).toBeVisible()
      await expect(firstEvent(page)).toBeVisible()
      await keepPicture(page, 'member')
      if (width >= 375 && !largeText) await expectAllTilesInView(page)
      for (const {x, width: tileWidth} of await tileBoxes(page))
        expect(x + tileWidth).toBeLessThan(width)

      await shown(page, 'now-more').click()
      await expect(shown(page, 'now-membership')).toBeVisible()
      await expectAccessible(page)
      await shown(page, 'now-payment-action').click()
      await expect(page).toHaveURL(/\/payment\//)
      await undo()
    })
  })
}
