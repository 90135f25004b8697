import {submitSignIn} from './support/accounts'
import {addVehicle, expectPlates, signOut, test} from './support/devices'
import {expect, expectAccessible, shown, tapInHelp} from './support/test'

const expectStored = (users, session, plates) =>
  expect
    .poll(async () => (await users.callAs(session, 'GET', '/vehicles')).map(({plate}) => plate))
    .toEqual(plates)

async function signIn(page, {user}) {
  await page.goto('/account')
  await shown(page, 'account-sign-in').click()
  await submitSignIn(page, user.email)
  await expect(shown(page, 'profile')).toContainText(user.email)
}

async function expectNoVehicles(page) {
  await page.goto('/vehicles')
  await expect(page.getByText('Još nema vozila')).toBeVisible()
}

test('a guest’s records join the account once, and a second phone follows, deletions too', async ({
  page,
  users,
  otherPhone,
}) => {
  const member = await users.register()
  const second = await otherPhone(member)
  await second.goto('/vehicles')
  await addVehicle(second, 'BG111AA')
  await expectStored(users, member, ['BG111AA'])

  await page.goto('/vehicles')
  await addVehicle(page, 'bg 111 aa')
  await addVehicle(page, 'NS222BB')
  await page.goto('/help')
  await tapInHelp(page, 'help-type-towing')
  await shown(page, 'help-call').click()
  await signIn(page, member)
  await expect.poll(() => users.callAs(member, 'GET', '/help-requests')).toHaveLength(1)

  await second.goto('/help/history')
  await expect(second.getByText('Šlepanje').filter({visible: true})).toBeVisible()
  await second.goto('/vehicles')
  await expectPlates(second, ['BG111AA', 'NS222BB'])
  await shown(second, 'vehicle-row').first().click()
  await shown(second, 'vehicle-delete').click()
  await shown(second, 'confirm-yes').click()
  await expectStored(users, member, ['NS222BB'])

  await shown(page, 'account-to-Vehicles').click()
  await expectPlates(page, ['NS222BB'])
})

test('an offline change survives a restart and a 401, and waits for its own account', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await standIn({offline: true})
  await page.goto('/vehicles')
  await addVehicle(page, 'BG111AA')
  await page.goto('/')
  await page.goto('/vehicles')
  await expectPlates(page, ['BG111AA'])
  await expect(shown(page, 'unsent')).toContainText('1 izmena')
  await expectAccessible(page)

  await page.goto('about:blank')
  await standIn({offline: false})
  await users.callAs(session, 'DELETE', '/auth/session')
  await expectNoVehicles(page)
  await expect(shown(page, 'session-expired')).toBeVisible()

  await shown(page, 'session-sign-in').click()
  await expect(shown(page, 'unsent-warning')).toBeVisible()
  await signIn(page, session)
  await expectStored(users, await users.openSession(session.user.email), ['BG111AA'])
})

test('sign-out warns of what is unsent, works offline, and leaves the next person nothing', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await page.goto('/vehicles')
  await addVehicle(page, 'BG111AA')
  await expectStored(users, session, ['BG111AA'])
  await expect.poll(() => page.evaluate(() => localStorage['record/outbox'])).toContain('[]')
  await standIn({offline: true})
  await addVehicle(page, 'NS222BB')

  await page.goto('/account')
  await shown(page, 'account-sign-out').click()
  await expect(page.getByRole('dialog')).toContainText('1 izmena još nije sačuvana')
  await shown(page, 'confirm-yes').click()
  await expect(shown(page, 'account-sign-in')).toBeVisible()
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/BG111|NS222|session-token/)

  await standIn({offline: false})
  const next = await users.register()
  await signIn(page, next)
  await expectNoVehicles(page)
  await expectStored(users, next, [])
})

test('a refused change shows the server’s words, blocks nothing, and can be retried', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await page.goto('/vehicles')
  await standIn({refusal: true})
  await addVehicle(page, 'BG111AA')
  await expect(shown(page, 'refused-change')).toContainText(/BG111AA.*odbija zahteve/)
  await expectAccessible(page)

  await standIn({refusal: false})
  await addVehicle(page, 'NS222BB')
  await expectStored(users, session, ['NS222BB'])
  await shown(page, 'refused-retry').click()
  await expectStored(users, session, ['NS222BB', 'BG111AA'])
  await expect(shown(page, 'refused-change')).toHaveCount(0)
})

test('a slow server delays neither Help nor a save, and the copy gets its banner', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await users.callAs(session, 'POST', '/vehicles', {plate: 'BG111AA'})
  await page.goto('/vehicles')
  await expectPlates(page, ['BG111AA'])
  await standIn({delayMs: 60_000})
  await page.clock.install()
  await page.goto('/help')
  await expect(shown(page, 'help-sms-text')).toContainText('BG111AA')
  await page.goto('/vehicles')
  await addVehicle(page, 'NS222BB')
  await expectPlates(page, ['BG111AA', 'NS222BB'])

  await expect(async () => {
    await page.clock.fastForward(10_000)
    await expect(shown(page, 'stale-banner')).toContainText(/sporo.*ažuriranje/, {timeout: 500})
  }).toPass()
  await standIn({delayMs: 0})
  await page.reload()
  await expectStored(users, session, ['BG111AA', 'NS222BB'])
})

test('two tabs share one outbox and one sign-out', async ({page, session, users, standIn}) => {
  await standIn({offline: true})
  await page.goto('/vehicles')
  const tab = await page.context().newPage()
  await tab.goto('/vehicles')
  await addVehicle(page, 'BG111AA')
  await expectPlates(tab, ['BG111AA'])
  await addVehicle(tab, 'NS222BB')
  await expectPlates(page, ['BG111AA', 'NS222BB'])

  await standIn({offline: false})
  await Promise.all([page.reload(), tab.reload()])
  await expectStored(users, session, ['BG111AA', 'NS222BB'])

  await shown(tab, 'vehicle-row').first().click()
  await expect(shown(tab, 'vehicle-plate')).toHaveValue('BG111AA')
  await page.goto('/account')
  await signOut(page)
  await expect(shown(tab, 'tile-help')).toBeVisible()
  await expect(tab.getByTestId('vehicle-plate')).toHaveCount(0)
})

test('a password left in one tab is gone after a visit in another', async ({page, users}) => {
  const session = await users.register()
  await page.goto('/account/sign-in')
  await shown(page, 'account-password').fill('left behind')
  const tab = await page.context().newPage()
  await signIn(tab, session)
  await signOut(tab)
  await expect(shown(page, 'tile-help')).toBeVisible()
  await expect(page.getByTestId('account-password')).toHaveCount(0)
})
