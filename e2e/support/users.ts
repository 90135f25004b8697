import {randomUUID} from 'node:crypto'
import {setTimeout as sleep} from 'node:timers/promises'

export const PASSWORD = 'a long enough password'

export const newEmail = () => `${randomUUID()}@example.com`

/** The API as the browser tests and the phone tests both call it. `send` is a `fetch`. */
export function usersOf(send) {
  /** Answers the JSON. Throws on a refusal, with the status first in the message. */
  async function callAs(session, method, path, body) {
    const response = await send(`/api${path}`, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && {'Content-Type': 'application/json'}),
        ...(session && {Authorization: `Bearer ${session.token}`}),
      },
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${response.status} for ${method} ${path}: ${text}`)
    return text ? JSON.parse(text) : undefined
  }

  /** A new user's session, `{token, user}`. */
  const register = (profile = {}) =>
    callAs(null, 'POST', '/auth/register', {
      email: newEmail(),
      password: PASSWORD,
      displayName: 'Ime Prezime',
      language: 'sr-Latn',
      ...profile,
    })

  /** One more session, as on a second phone. */
  const openSession = (email, password = PASSWORD) =>
    callAs(null, 'POST', '/auth/session', {email, password})

  /** Waits for the newest link to `/account/<page>` that the demo mailed to that address. */
  async function mailedLink(email, page) {
    for (;;) {
      const mails = await callAs(null, 'GET', '/stand-in/mail')
      const mail = mails.find(({to, text}) => to === email && text.includes(`/account/${page}#`))
      if (mail) return /http\S+/.exec(mail.text)[0]
      await sleep(100)
    }
  }

  return {callAs, register, openSession, mailedLink}
}
