import {DAY_MS} from '@roadside/core/calendar'
import {expect, test} from 'vitest'

import {appForFile} from '../support/app'

const app = await appForFile()

test('a session ends after 180 idle days, and one in use after 400', async () => {
  const [idle, active] = [await app.newUser(), await app.newUser()]
  const statusAfter = async (days) => {
    app.clock.advance(days * DAY_MS)
    return (await active.get('/me')).status
  }
  expect([await statusAfter(179), await statusAfter(1)]).toEqual([200, 200])
  expect((await idle.get('/me')).status).toBe(401)
  await app.runJobs()
  expect([await statusAfter(179), await statusAfter(41)]).toEqual([200, 401])
})

test('a phone with no session can tell a deleted account from an ended session', async () => {
  const [leaver, deleter] = [await app.newUser(), await app.newUser()]
  await leaver.delete('/auth/session')
  await deleter.delete('/me')
  const status = async ({user}) => (await app.guest.get(`/auth/accounts/${user.id}`)).body
  expect([await status(leaver), await status(deleter)]).toEqual([{deleted: false}, {deleted: true}])
})
