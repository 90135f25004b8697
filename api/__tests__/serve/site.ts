import pg from 'pg'
import type {TestContext} from 'vitest'

import {newUser, signedIn} from '../support/client'
import {createPostgresDatabase} from '../support/database'
import {PRODUCTION_ENV, startProcess} from '../support/process'
import {startSmtp} from '../support/smtp'
import {startRelay} from './relay'

const STAFF_TOKEN = 's'.repeat(32)

/** A database behind a relay and a mail server, for one test's production servers. */
export async function startSite({onTestFinished}: TestContext) {
  const database = await createPostgresDatabase()
  const [relay, smtp] = [await startRelay(database.url), await startSmtp()]
  const admin = new pg.Client(database.url)
  await admin.connect()
  const servers = []
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')))
    relay.down()
    await Promise.all([admin.end(), smtp.close()])
    await database.drop()
  })
  const env = {...PRODUCTION_ENV, DATABASE_URL: relay.url, SMTP_URL: smtp.url, STAFF_TOKEN}

  return {
    relay,
    smtp,
    env,
    databaseUrl: database.url,
    query: async (text: string) => (await admin.query(text)).rows,
    async serve(settings: Record<string, string> = {}) {
      const server = await startProcess(['serve'], {...env, ...settings})
      servers.push(server)
      const origin = () => server.url
      return {...server, staff: signedIn(origin, STAFF_TOKEN), newUser: () => newUser(origin)}
    },
  }
}
