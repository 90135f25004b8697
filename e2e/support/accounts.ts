import {test as base, shown} from './test'
import {PASSWORD, usersOf} from './users'

export {newEmail, PASSWORD} from './users'

export const test = base.extend({
  /** `{register, openSession, callAs}` on this worker's server. */
  users: ({server}, use) => use(usersOf((path, init) => fetch(server.url + path, init))),

  /** A new user's session, with which `page` starts signed in. */
  session: async ({page, users}, use) => {
    const session = await users.register()
    await storeSession(page, session)
    await use(session)
  },
})

/** Call it before the first `goto`. It stores the session once, so a sign-out survives a reload. */
export async function storeSession(page, {token, user}) {
  await page.addInitScript(
    ([token, user]) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem('test-session')) return
      localStorage.setItem('test-session', 'stored')
      localStorage.setItem('session-token', token)
      localStorage.setItem('record/user', JSON.stringify({version: 1, value: user}))
    },
    [token, user]
  )
}

/** Fills and sends the sign-in form, which must be open. */
export async function submitSignIn(page, email, password = PASSWORD) {
  await shown(page, 'account-email').fill(email)
  await shown(page, 'account-password').fill(password)
  await shown(page, 'sign-in-submit').click()
}
