import {expect, expectAccessible, shown} from './support/test'
import {newEmail, PASSWORD, test} from './support/accounts'

const NUMBER = '0012345'

// Frees the demo's card for the next test.
test.afterEach(async ({page, users}) => {
  const token = await page.evaluate(() => localStorage['session-token'])
  await users.callAs({token}, 'DELETE', '/me')
})

test('a card’s holder registers, and links it by date of birth after a wrong one', async ({
  page,
}) => {
  await page.goto('/membership')
  await shown(page, 'membership-link-card').click()
  await shown(page, 'first-register').click()
  await shown(page, 'account-name').fill('Ime Prezime')
  await shown(page, 'account-email').fill(newEmail())
  await shown(page, 'account-new-password').fill(PASSWORD)
  await shown(page, 'register-submit').click()
  await shown(page, 'card-number').fill(NUMBER)
  await shown(page, 'card-birth-date').fill('3.5.1968.')
  await shown(page, 'card-submit').click()
  await expect(page.getByRole('alert')).toContainText('Kartica nije povezana')
  await expectAccessible(page)

  await shown(page, 'card-birth-date').fill('05031968')
  await shown(page, 'card-submit').click()
  await shown(page, 'done').click()
  await expect(shown(page, 'member-card')).toContainText(/0012\s?345/)
  await expect(shown(page, 'membership-link-card')).toHaveCount(0)
})

test('or by a link mailed to the register’s address', async ({page, session, users}) => {
  await page.goto('/membership/link')
  await shown(page, 'card-number').fill(NUMBER)
  await shown(page, 'card-mail').click()
  await page.goto(await users.mailedLink('card@example.com', 'card'))
  await expect(page.getByText(`povezana sa nalogom ${session.user.email}`)).toBeVisible()
  await shown(page, 'link-confirm').click()
  await shown(page, 'done').click()
  await shown(page, 'header-account').click()
  await expect(shown(page, 'profile')).toContainText(NUMBER)
})
