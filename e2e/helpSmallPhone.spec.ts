import {BELGRADE, expect, expectAccessible, LOCATION_ALLOWED, shown, test} from './support/test'

test.use({viewport: {width: 320, height: 568}})

const expectInView = async (page, ...testIds) => {
  for (const id of [...testIds, 'help-send', 'help-call'])
    await expect(shown(page, id)).toBeInViewport({ratio: 1})
}

test('with no fix, "Where are you?" is in view, and its words survive a reload', async ({
  page,
  context,
}) => {
  await context.grantPermissions([])
  await page.goto('/help')
  await expect(shown(page, 'location-blocked').or(shown(page, 'location-denied'))).toBeVisible()
  await expectInView(page, 'help-manual-location', 'help-type-advice')
  await shown(page, 'help-manual-location').fill('Đerdap')
  await page.reload()
  await expect(shown(page, 'help-sms-text')).toHaveText('HELP BREAKDOWN LOC Djerdap')
})

test.describe('with location allowed', () => {
  test.use(LOCATION_ALLOWED)

  test('a weak fix leaves the field and the kinds of help in view', async ({page, context}) => {
    await context.setGeolocation({...BELGRADE, accuracy: 900})
    await page.goto('/help')
    await expectInView(page, 'location-weak', 'help-manual-location', 'help-type-advice')
  })

  test('in Thessaloniki, Accident brings 112 to the top', async ({page, context}) => {
    await context.setGeolocation({latitude: 40.6, longitude: 22.99, accuracy: 8})
    await page.goto('/help')
    await expect(shown(page, 'help-whereabouts')).toHaveText('7 km jugoistočno od mesta Solun')
    await expectInView(page, 'help-whereabouts', 'help-type-advice')
    await shown(page, 'help-accident').click()
    await expectInView(page, 'emergency-112')
    await expect(shown(page, 'emergency-192')).toHaveCount(0)
    await shown(page, 'accident-steps').click()
    await expect(page.getByText('Obezbedite mesto')).toBeInViewport()
    await expectAccessible(page)
  })
})
