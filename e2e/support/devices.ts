import {storeSession, test as base} from './accounts'
import {expect, recordLinks, shown} from './test'

export const test = base.extend({
  /** Opens a page with a storage of its own, as on another phone, signed in if given a session. */
  otherPhone: async ({browser}, use) => {
    const contexts = []
    await use(async (session) => {
      contexts.push(await browser.newContext())
      const page = await contexts.at(-1).newPage()
      await recordLinks(page)
      if (session) await storeSession(page, session)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

/** From the Vehicles screen. */
export async function addVehicle(page, plate) {
  await shown(page, 'vehicle-add').click()
  await shown(page, 'vehicle-plate').fill(plate)
  await shown(page, 'vehicle-save').click()
  await expect(shown(page, 'vehicle-add')).toBeVisible()
}

export const expectPlates = (page, plates) =>
  expect(shown(page, 'vehicle-row')).toHaveText(plates.map((plate) => new RegExp(plate)))

/** From the Account screen. */
export async function signOut(page) {
  await shown(page, 'account-sign-out').click()
  await shown(page, 'confirm-yes').click()
  await expect(shown(page, 'account-sign-in')).toBeVisible()
}
