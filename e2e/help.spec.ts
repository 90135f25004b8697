import {DEMO_CENTER} from '../core/src/contract/config'
import {
  BELGRADE,
  doubleTextSize,
  expect,
  expectAccessible,
  helpField,
  lastSms,
  LOCATION_ALLOWED,
  openedLinks,
  shown,
  storeRecord,
  test,
  tapInHelp,
} from './support/test'

const HERE = 'LAT 44.81250 LON 20.46120 ACC 12m'

test.describe('with location allowed', () => {
  test.use(LOCATION_ALLOWED)

  test('check 1: Towing and Send open the composer with the number and position', async ({
    page,
  }) => {
    await page.goto('/')
    await shown(page, 'tile-help').click()
    await tapInHelp(page, 'help-type-towing')
    await expect(shown(page, 'location-good')).toBeVisible()
    await expect(shown(page, 'demo-notice')).toBeVisible()
    await expectAccessible(page)
    await shown(page, 'help-send').click()
    expect(await lastSms(page)).toEqual({
      number: DEMO_CENTER.smsNumber,
      text: `HELP TOWING ${HERE}`,
    })
  })

  test('the question survives a reload, and Yes leads to the history and its detail', async ({
    page,
  }) => {
    await page.goto('/help')
    await shown(page, 'help-note').fill('Čekam kod „Ниш“ & #2')
    const text = `HELP BREAKDOWN ${HERE} Cekam kod "Nis" & #2`
    await expect(shown(page, 'help-sms-text')).toHaveText(text)
    await shown(page, 'help-send').dblclick()
    expect((await lastSms(page)).text).toBe(text)
    expect(await openedLinks(page)).toHaveLength(1)

    await page.reload()
    await shown(page, 'sms-sent').click()
    await expect(page).toHaveURL('/help/history')
    await expect(shown(page, 'waiting-advice')).toBeVisible()
    await expectAccessible(page)
    await shown(page, 'help-entry').click()
    await page.reload()
    await expect(shown(page, 'help-entry-text')).toHaveText(text)
    await expectAccessible(page)
    await shown(page, 'tab-help').click()
    await expect(page).toHaveURL('/help')
  })

  test('No saves nothing, keeps the form and offers the text to copy', async ({page, context}) => {
    await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write'])
    await page.goto('/help')
    await tapInHelp(page, 'help-fault-battery')
    await expect(shown(page, 'location-good')).toBeVisible()
    await shown(page, 'help-send').click()
    await shown(page, 'sms-not-sent').click()
    await page.getByRole('button', {name: 'Kopiraj tekst'}).click()
    await expect(page.getByRole('button', {name: 'Kopirano'})).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `HELP BREAKDOWN ${HERE} Prazan akumulator`
    )
    await expectAccessible(page)
    await shown(page, 'help-history').click()
    await expect(page.getByText('Još nema zahteva')).toBeVisible()
  })

  test('the position follows the browser, and a rough one is flagged', async ({page, context}) => {
    await context.setGeolocation({...BELGRADE, accuracy: 900})
    await page.goto('/help')
    await expect(shown(page, 'location-weak')).toBeVisible()
    await context.setGeolocation({latitude: 43.3209, longitude: 21.8958, accuracy: 8})
    await expect(shown(page, 'help-coordinates')).toHaveText('43.32090, 21.89580')
    await expect(shown(page, 'help-manual-location')).toHaveCount(0)
  })

  test('Call dials the center and is listed in the history', async ({page}) => {
    await page.goto('/help')
    await expect(shown(page, 'location-good')).toBeVisible()
    await shown(page, 'help-call').click()
    await expect(shown(page, 'help-read-aloud')).toBeInViewport({ratio: 1})
    expect(await openedLinks(page)).toEqual([`tel:${DEMO_CENTER.phoneNumber}`])
    await shown(page, 'help-history').click()
    await expect(shown(page, 'help-entry')).toContainText('Poziv')
  })
})

test('check 2: with location denied there is an explanation, Call and a manual field, and Send works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([])
  await page.goto('/help')
  await expect(page.getByText(/da bi vas pomoć našla/i)).toBeVisible()
  await expect(shown(page, 'help-call')).toBeVisible()
  await shown(page, 'help-manual-location').fill('E-75, kod Aleksinca')
  await expectAccessible(page)
  await shown(page, 'help-send').click()
  expect((await lastSms(page)).text).toBe('HELP BREAKDOWN LOC E-75, kod Aleksinca')
})

test('check 11: Help shows no ad, though Home does', async ({page}) => {
  await page.goto('/')
  await expect(page.getByTestId('ad-banner')).toBeVisible()
  await shown(page, 'tile-help').click()
  await expect(shown(page, 'help-send')).toBeVisible()
  await expect(page.getByTestId('ad-banner')).toHaveCount(0)
})

test('Send and Call stay on a small screen that a keyboard has halved', async ({page}) => {
  await page.setViewportSize({width: 320, height: 300})
  await page.goto('/help')
  await shown(page, 'help-note').focus()
  for (const id of ['help-send', 'help-call'])
    await expect(shown(page, id)).toBeInViewport({ratio: 1})
})

test('the keyboard alone chooses the kind of help and ticks a box', async ({page}) => {
  await page.goto('/help')
  const towing = await helpField(page, 'help-type-towing')
  await towing.press('Space')
  await expect(towing).toBeChecked()
  await shown(page, 'plate-add').press('Space')
  await shown(page, 'vehicle-foreign').press('Space')
  await expect(shown(page, 'vehicle-foreign')).toBeChecked()
})

test('on the narrowest phone, the longest kind of help fits on one line', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640})
  await storeRecord(page, 'language', 'en')
  await page.goto('/help')
  const label = shown(page, 'help-type-breakdown').getByText('Breakdown')
  await label.evaluate(() => document.fonts.ready)
  await expect(label).toHaveCSS('height', '22px')
})

test('at 200% text, the history breaks no word in two', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640})
  await storeRecord(page, 'language', 'en')
  await doubleTextSize(page)
  await page.goto('/help')
  await tapInHelp(page, 'help-type-breakdown')
  await shown(page, 'help-call').click()
  await shown(page, 'help-history').click()
  const title = shown(page, 'help-entry').getByText('Breakdown')
  await expect(title).toHaveCSS('height', '44px')
})

test('Help needs no answer from the API', async ({page}) => {
  await page.route('**/api/**', () => {})
  await page.goto('/')
  await shown(page, 'tile-help').click()
  await shown(page, 'help-send').click()
  expect((await lastSms(page)).number).toBe(DEMO_CENTER.smsNumber)
})

test('a screen that crashes still offers Call, and recovers', async ({page}) => {
  await page.goto('/')
  await expect(shown(page, 'home-event').first()).toBeVisible()
  await page.evaluate(() => {
    const {normalize} = String.prototype
    window.mend = () => Object.assign(String.prototype, {normalize})
    // Not before the tap, or Help could crash as it is drawn behind Home, and take the tile along.
    const spoil = () => Object.assign(String.prototype, {normalize: undefined})
    addEventListener('click', spoil, {capture: true, once: true})
  })
  await shown(page, 'tile-help').click()
  await shown(page, 'crash-call').click()
  expect(await openedLinks(page)).toEqual([`tel:${DEMO_CENTER.phoneNumber}`])
  await expectAccessible(page)
  await page.evaluate(() => window.mend())
  await page.getByRole('button', {name: 'Pokušaj ponovo'}).click()
  await expect(shown(page, 'tab-help')).toBeVisible()
})
