import {sql} from 'drizzle-orm'
import {expect, onTestFinished, test, vi} from 'vitest'

import {startApp} from '../support/app'
import {freshDatabase} from '../support/database'

test('a catalogue that never loaded answers 503, and the log names the request', async () => {
  const database = await freshDatabase()
  await database.db.execute(sql`drop table catalogue_revisions`)
  const app = await startApp({database, settings: {logLevel: 'silent'}})
  onTestFinished(app.close)
  const info = vi.fn()
  const child = vi.spyOn(app.server.log, 'child').mockReturnValue({info})

  const {status, headers} = await app.guest.get('/cameras')
  expect(status).toBe(503)
  await expect.poll(() => info).toHaveBeenCalledWith(expect.objectContaining({status}), 'request')
  expect(child).toHaveBeenCalledExactlyOnceWith({reqId: headers.get('x-request-id')})
})
