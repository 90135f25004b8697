import {readFile} from 'node:fs/promises'

import {authenticatorOf} from '../api/src/staff/people/secondFactor'
import {storeSession} from './support/accounts'
import {salesOf} from './support/sales'
import {button, DEMO_STAFF, field, link, openDesk, test} from './support/staff'
import {expect, expectAccessible} from './support/test'
import {newEmail, PASSWORD, usersOf} from './support/users'

// In one worker, since each worker starts a server.
test.describe.configure({mode: 'default'})

test('a buyer is found by name in the other script, gets a card and a refund, and the accounts show it', async ({
  desk,
  page,
  baseURL,
}) => {
  const send = (path, init) => fetch(new URL(path, baseURL), init)
  const users = usersOf(send)
  const session = await users.register({displayName: 'Ђурђа Шарић'})
  await salesOf(users.callAs, send).buy(session, 'approved')

  await desk.goto('/staff/#/buyers')
  await desk.getByRole('searchbox').fill('saric djurdja')
  await desk.keyboard.press('Enter')
  await expect(desk.getByRole('heading', {name: 'Ђурђа Шарић'})).toBeVisible()
  await button(desk, 'Recheck with the bank').click()
  await expect(desk.getByText('Issued')).toBeVisible()
  await button(desk, 'Resend receipt').click()
  await expect(desk.getByText('Resent a receipt')).toBeVisible()

  await button(desk, 'Link a card').click()
  await field(desk, 'Member number').fill('001 2345')
  await desk.keyboard.press('Enter')
  await button(desk.getByRole('dialog', {name: '0012345'}), 'Link a card').click()
  await expect(desk.getByText('Card from the register')).toBeVisible()
  await storeSession(page, session)
  await page.goto('/membership')
  await expect(page.getByText(/0012\s?345|001\s?2345/).first()).toBeVisible()

  await button(desk, 'Refund').click()
  await field(desk, 'Reason').fill('Bought twice')
  // The desk asks for reduced motion.
  await expect(desk.getByRole('dialog').locator('..')).toHaveCSS('transition-duration', '0s')
  await expectAccessible(desk)
  await button(desk, 'Refund: 1,900.00 RSD').click()
  await expect(desk.getByText(/Refunded .*: Bought twice/)).toBeVisible()
  await expectAccessible(desk)
  await page.goto('/insurance/policies')
  await expect(page.getByText(/vraćen|otkazan|stornir/i).first()).toBeVisible()

  await link(desk, 'Accounts').click()
  // From long ago, so that a run across midnight still has the sale in its range.
  await desk.getByLabel('From').fill('2020-01-01')
  await expect(desk.getByTestId('total-refunded')).toContainText('1,900.00 RSD')
  await expectAccessible(desk)
  const downloading = desk.waitForEvent('download')
  await button(desk, 'Export policies').click()
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(
    `${session.user.email};'0012345`
  )

  await link(desk, 'Access record').click()
  await expect(desk.getByText('Searched buyers saric djurdja')).toBeVisible()
  await expectAccessible(desk)
})

test('an invited person sets up a second factor, sees only their role, and is removed', async ({
  desk,
  browser,
  baseURL,
}) => {
  const email = newEmail()
  await desk.goto('/staff/#/people')
  await button(desk, 'Invite a person').click()
  await field(desk, 'E-mail').fill(email)
  await desk.getByRole('checkbox', {name: 'Support'}).check()
  await button(desk, 'Make the link').click()

  const colleague = await (await openDesk(browser, baseURL)).newPage()
  await colleague.goto(await desk.getByTestId('invitation-link').innerText())
  await field(colleague, 'Your name').fill('Ime Prezime')
  await field(colleague, 'New password').fill(PASSWORD)
  const secret = (await colleague.getByTestId('totp-secret').innerText()).replaceAll(' ', '')
  await expectAccessible(colleague)
  await field(colleague, 'Authenticator code').fill(authenticatorOf(email, secret).generate())
  await colleague.keyboard.press('Enter')
  await expect(colleague.getByRole('navigation').getByRole('link')).toHaveText(['Buyers'])

  await expectAccessible(desk)
  await button(desk, `Remove: ${email}`).click()
  await button(desk.getByRole('dialog'), 'Remove').click()
  await expect(button(desk, `Remove: ${email}`)).toHaveCount(0)
  await colleague.getByRole('searchbox').fill('demo')
  await colleague.keyboard.press('Enter')
  await expect(colleague.getByRole('heading', {name: 'Your session has ended'})).toBeVisible()
  await colleague.context().close()
})

test('a form outlasts the end of its session, and signing out ends everything', async ({desk}) => {
  await desk.goto('/staff/#/cameras')
  await desk.getByRole('main').getByRole('link').nth(1).click()
  await field(desk, 'Name, English').fill('Typed before lunch')
  await desk.context().clearCookies()
  await button(desk, 'Publish').click()
  await field(desk, 'Password').fill(DEMO_STAFF.password)
  await expectAccessible(desk)
  await desk.keyboard.press('Enter')
  await button(desk, 'Publish').click()
  await expect(link(desk, 'Typed before lunch')).toBeVisible()

  await button(desk, 'Sign out').click()
  await expect(desk.getByRole('heading', {name: 'Sign in'})).toBeVisible()
  await expectAccessible(desk)
  expect((await desk.request.get('/api/staff/session')).status()).toBe(401)
  await field(desk, 'E-mail').fill(DEMO_STAFF.email)
  await field(desk, 'Password').fill(DEMO_STAFF.password)
  await desk.keyboard.press('Enter')
  await expect(desk.getByRole('heading', {name: 'Overview'})).toBeVisible()
})

test.describe(() => {
  test.use({serviceWorkers: 'allow'})

  test('the drivers’ service worker neither answers for the console nor stores it', async ({
    page,
  }) => {
    await page.goto('/')
    await page.waitForFunction(() => navigator.serviceWorker.controller)
    expect((await page.goto('/staff/')).fromServiceWorker()).toBe(false)
    await expect(page.getByRole('heading', {name: 'Prijava'})).toBeVisible()
    expect(await page.evaluate(async () => !!(await caches.match('/staff/')))).toBe(false)
  })
})
