import {mkdirSync, writeFileSync} from 'node:fs'

import {test as base} from './accounts'
import {startDemo} from './demo'
import {salesOf} from './sales'
import {CLI, expect, shown} from './test'
import {usersOf} from './users'

const STAFF_TOKEN = 's'.repeat(32)

export const test = base.extend({
  /** `{buy, visitBank}` on this worker's server. */
  sales: ({users}, use) => use(salesOf(users.callAs, fetch)),

  /** A server for one test alone, which may change its demo member or move its clock. */
  ownServer: async ({}, use, testInfo) => {
    mkdirSync(testInfo.outputDir, {recursive: true})
    const NEXT_DAY_FILE = testInfo.outputPath('next-day')
    const clock = new URL('nextDay.mjs', import.meta.url).href
    const {url, stop} = await startDemo(['--import', clock, CLI], {
      env: {NEXT_DAY_FILE, STAFF_TOKEN},
    })
    const users = usersOf((path, init) => fetch(url + path, init))
    const skipDay = () => writeFileSync(NEXT_DAY_FILE, '')
    const updateContent = (catalogue, items) =>
      users.callAs({token: STAFF_TOKEN}, 'PATCH', `/staff/${catalogue}`, items)
    await use({url, skipDay, updateContent, ...users, ...salesOf(users.callAs, fetch)})
    await stop()
  },
})

export async function click(page, ...testIds) {
  for (const testId of testIds) await shown(page, testId).click()
}

export const see = (page, testId) => expect(shown(page, testId)).toBeVisible()

/** From the list, as a buyer does, so that Back has somewhere to go. */
export async function reachCardPage(page) {
  await page.goto('/insurance')
  await click(page, 'product-driver-accident', 'product-buy', 'purchase-terms', 'purchase-submit')
  await see(page, 'card-approve')
}
