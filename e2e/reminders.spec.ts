import {submitSignIn, test as base} from './support/accounts'
import {startDemo} from './support/demo'
import {CLI, expect, expectAccessible, keepPicture, shown} from './support/test'

// A server of its own: the demo member's reminder is its first mail, and later ones push it out.
const test = base.extend({
  baseURL: async ({}, use) => {
    const server = await startDemo([CLI])
    await use(server.url)
    await server.stop()
  },
})

test('the link in a reminder stops the mail, and Account switches it on again', async ({
  page,
  request,
}) => {
  const link = async () =>
    (await (await request.get('/api/stand-in/mail')).text()).match(
      /\/account\/reminders#token=[\w-]+/
    )?.[0]
  await expect.poll(link).toBeDefined()
  await page.goto(await link())
  await expectAccessible(page)
  await shown(page, 'reminders-stop').click()
  await expect(shown(page, 'reminders-stopped')).toBeVisible()

  await page.goto('/account')
  await shown(page, 'account-sign-in').click()
  await submitSignIn(page, 'demo@example.com', 'demo-password')
  await expect(shown(page, 'account-sign-out')).toBeVisible()
  await shown(page, 'account-to-Reminders').click()
  await expect(shown(page, 'reminders-mail')).not.toBeChecked()
  await shown(page, 'reminders-mail').click()
  await expect(shown(page, 'reminders-mail')).toBeChecked()
  await keepPicture(page, 'reminders')
})
