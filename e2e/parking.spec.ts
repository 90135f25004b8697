import {
  doubleTextSize,
  expect,
  expectAccessible,
  keepPicture,
  lastSms,
  shown,
  storeRecord,
  test,
} from './support/test'

async function addPlate(page, plate) {
  await shown(page, 'plate-add').click()
  await shown(page, 'vehicle-plate').fill(plate)
  await shown(page, 'vehicle-save').click()
}

async function chooseYellowZone(page) {
  await page.clock.install({time: new Date('2027-03-05T12:00:00+01:00')})
  await page.goto('/parking')
  await page.getByTestId('parking-town-search').fill('беог')
  await page.getByTestId('parking-town-beograd').click()
  await page.getByTestId('parking-zone-+447700900112').click()
  await addPlate(page, 'ša 045-kl')
}

test('check 5: a sent SMS starts a 60-minute countdown, which survives a reload', async ({
  page,
}) => {
  await chooseYellowZone(page)
  await expect(page.getByTestId('parking-offer')).toHaveText(
    /ŠA045KL65,00 RSD.*Zona 2.*do oko 13:00/
  )
  await expect(page.getByTestId('parking-demo-number')).toBeInViewport()
  await expectAccessible(page)
  await page.getByTestId('parking-pay').click()
  expect(await lastSms(page)).toEqual({number: '+447700900112', text: 'ŠA045KL'})
  await shown(page, 'sms-sent').click()
  await expect(shown(page, 'parking-countdown')).toHaveText(/^(60:00|59:\d\d)$/)
  await expectAccessible(page)

  await page.clock.fastForward('20:00')
  await page.reload()
  await expect(shown(page, 'parking-countdown')).toHaveText(/^39:\d\d$/)
  await page.getByTestId('parking-extend').click()
  await shown(page, 'sms-sent').click()
  await expect(shown(page, 'parking-session')).toContainText('do oko 14:00')

  await page.getByTestId('header-back').click()
  await expect(shown(page, 'tile-parking')).toBeVisible()
  await expect(shown(page, 'parking-countdown')).toHaveText(/^1:39:\d\d$/)
})

test('check 6: an SMS that was not sent saves no session', async ({page}) => {
  await chooseYellowZone(page)
  await page.getByTestId('parking-pay').click()
  await shown(page, 'sms-not-sent').click()
  await expect(page.getByTestId('sms-by-hand')).toBeVisible()
  await page.reload()
  await expect(page.getByTestId('parking-zone-+447700900112')).toBeVisible()
  await expect(shown(page, 'parking-session')).toHaveCount(0)
  await expect(shown(page, 'sms-question')).toHaveCount(0)
})

test('"Another town" pays a day ticket when the list never loaded', async ({page, standIn}) => {
  await standIn({offline: true})
  await page.goto('/parking')
  await expect(page.getByTestId('load-failed')).toBeVisible()
  await page.getByTestId('parking-other-town').click()
  await page.getByTestId('parking-sign-number').fill('7001')
  await page.getByTestId('parking-sign-day').click()
  await addPlate(page, 'BG123AB')
  await expect(page.getByTestId('parking-offer')).toHaveText(/Cena nije poznata.*Dnevna karta/)
  await expectAccessible(page)
  await page.getByTestId('parking-pay').click()
  expect(await lastSms(page)).toEqual({number: '+447700900001', text: 'BG123AB'})
  await shown(page, 'sms-sent').click()
  await expect(shown(page, 'parking-session')).toContainText('Dnevna karta')
})

const LOOKS = [
  {language: 'sr-Cyrl', width: 320, colorScheme: 'dark'},
  {language: 'en', width: 390, largeText: true},
]
for (const {language, width, colorScheme, largeText} of LOOKS) {
  test.describe(`${language}, ${width}`, () => {
    test.use({viewport: {width, height: 844}, colorScheme})

    test('an early hour is corrected from the reply, kept, and paid again from Home', async ({
      page,
    }) => {
      await storeRecord(page, 'language', language)
      await storeRecord(page, 'parking-town', 'nis')
      await storeRecord(page, 'pins', [
        {kind: 'crossing', id: 'horgos'},
        {kind: 'camera', id: 'horgos-exit'},
      ])
      if (largeText) await doubleTextSize(page)
      await page.clock.install({time: new Date('2027-03-05T06:40:00+01:00')})
      await page.goto('/parking')
      await page.getByTestId('parking-zone-+447700900181').click()
      await keepPicture(page, 'zones')
      await addPlate(page, 'NI123AB')
      await expect(page.getByTestId('parking-warning')).toContainText('07:00')
      await page.getByTestId('parking-pay').click()
      await shown(page, 'sms-sent').click()
      await keepPicture(page, 'session')

      await shown(page, 'parking-set-end').click()
      await shown(page, 'parking-end-time').fill('0800')
      await keepPicture(page, 'end')
      await shown(page, 'parking-end-save').click()
      await shown(page, 'parking-history').click()
      await expect(shown(page, 'parking-past')).toContainText(/06:40.*08:00/)
      await expectAccessible(page)
      await keepPicture(page, 'history')

      await page.clock.fastForward('01:12:00')
      await page.goto('/')
      await expect(shown(page, 'now-parkAgain')).toContainText('210')
      await expectAccessible(page)
      await keepPicture(page, 'home')
      await shown(page, 'home-crossing').scrollIntoViewIfNeeded()
      await keepPicture(page, 'pins')
      await shown(page, 'now-parkAgain-action').click()
      expect(await lastSms(page)).toEqual({number: '+447700900181', text: 'NI123AB'})
    })
  })
}
