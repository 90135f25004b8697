import {newEmail, PASSWORD, submitSignIn} from './support/accounts'
import {addVehicle, signOut, test} from './support/devices'
import {expect, expectAccessible, shown} from './support/test'

const NEW_PASSWORD = 'another long password'

test('check 12: after a switch to Cyrillic and a restart, the tiles are in Cyrillic', async ({
  page,
}) => {
  await page.goto('/')
  await shown(page, 'header-account').click()
  await shown(page, 'language-sr-Cyrl').click()
  await page.goto('/')
  const tiles = page.getByTestId(/^tile-/)
  await expect(tiles).toHaveText(Array(8).fill(/[А-Ш][а-шђјљњћџ]{3}/))
  await expect(tiles.filter({hasText: /[a-zčćšžđ]{3}/})).toHaveCount(0)
})

test('a new member registers from sign-in, changes their name and signs out', async ({
  page,
  users,
  standIn,
}) => {
  const email = newEmail()
  await page.goto('/account')
  await shown(page, 'account-sign-in').click()
  await expect(shown(page, 'sign-in-provider')).toHaveCount(0)
  await shown(page, 'sign-in-register').click()
  await shown(page, 'register-submit').click()
  await expect(page.getByRole('alert')).toHaveText([/ime i prezime/, /e-pošte/, /najmanje 8/])
  await expectAccessible(page)

  await shown(page, 'account-name').fill('Ime Prezime')
  await shown(page, 'account-email').fill(email)
  await shown(page, 'account-new-password').fill(PASSWORD)
  await standIn({offline: true})
  await page.keyboard.press('Enter')
  await expect(shown(page, 'form-failure')).toContainText('Nema veze sa serverom')
  await standIn({offline: false})
  await shown(page, 'register-submit').click()
  await expect(page).toHaveURL('/account')

  await shown(page, 'account-to-ChangeName').click()
  await shown(page, 'account-name').fill('Demo Član')
  await shown(page, 'name-submit').click()
  await expect(shown(page, 'profile')).toContainText('Demo Član')
  await expectAccessible(page)

  const token = await page.evaluate(() => localStorage['session-token'])
  await signOut(page)
  await expect.poll(() => users.callAs({token}, 'GET', '/me').catch(String)).toMatch(/401/)
})

test('the mailed link sets a password and signs in, once', async ({page, users}) => {
  const {email} = (await users.register()).user
  await page.goto('/account/sign-in')
  await shown(page, 'sign-in-forgot').click()
  await shown(page, 'account-email').fill(email)
  await shown(page, 'forgot-submit').click()
  await expect(page.getByText('Proverite e-poštu')).toBeVisible()

  const link = await users.mailedLink(email, 'reset')
  await page.goto(link)
  await expect(page.getByText(`Nova lozinka za nalog ${email}`)).toBeVisible()
  expect(new URL(page.url()).search).toBe('')
  await shown(page, 'account-new-password').fill(NEW_PASSWORD)
  await shown(page, 'reset-submit').click()
  await shown(page, 'done').click()
  await shown(page, 'header-account').click()
  await expect(shown(page, 'profile')).toContainText(email)
  await users.openSession(email, NEW_PASSWORD)

  await page.goto(link)
  await expect(page.getByText(/već iskorišćen/)).toBeVisible()
  await page.getByRole('button', {name: 'Zatraži novi link'}).click()
  await expect(page).toHaveURL('/account/forgot')
})

test('a new password keeps this phone signed in and signs the other out', async ({
  page,
  session,
  users,
  otherPhone,
}) => {
  const second = await otherPhone(await users.openSession(session.user.email))
  await page.goto('/account/password')
  await shown(page, 'account-password').fill('not the password')
  await shown(page, 'account-new-password').fill(NEW_PASSWORD)
  await shown(page, 'password-submit').click()
  await expect(page.getByRole('alert')).toHaveText('Trenutna lozinka nije tačna.')
  await expect(shown(page, 'account-password')).toHaveAttribute('aria-invalid', 'true')
  await shown(page, 'account-password').fill(PASSWORD)
  await shown(page, 'password-submit').click()
  await expect(page.getByText('Lozinka je promenjena')).toBeVisible()

  await second.goto('/account')
  await expect(shown(second, 'session-expired')).toBeVisible()
  await shown(second, 'account-sign-in').click()
  await submitSignIn(second, session.user.email, NEW_PASSWORD)
  await expect(shown(second, 'profile')).toContainText(session.user.email)

  await page.goto('/vehicles')
  await addVehicle(page, 'BG111AA')
  await expect(async () => {
    await second.goto('/vehicles')
    await expect(shown(second, 'vehicle-row')).toHaveCount(1, {timeout: 2000})
  }).toPass()
})

test('deletion says what goes and what stays, then clears the server and the phone', async ({
  page,
  session,
  users,
}) => {
  await page.goto('/vehicles')
  await addVehicle(page, 'BG111AA')
  await page.goto('/account')
  await shown(page, 'account-to-DeleteAccount').click()
  await expect(page.getByText('Šta osiguravač zadržava')).toBeVisible()
  await expectAccessible(page)
  await shown(page, 'delete-submit').click()
  await expect(page.getByRole('dialog')).toContainText(/vozila i istorija.*polise ostaju/)
  await shown(page, 'confirm-yes').click()
  await shown(page, 'done').click()

  await expect(shown(page, 'profile')).toContainText('Gost')
  await expect(users.openSession(session.user.email)).rejects.toThrow(/^401/)
  const stored = await page.evaluate(() => JSON.stringify(localStorage))
  expect(stored).not.toMatch(new RegExp(`BG111AA|${session.user.id}`))
})
