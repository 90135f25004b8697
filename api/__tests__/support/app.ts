import {afterAll} from 'vitest'

import type {Deliver, Message} from '../../src/mail/mail'
import type {Settings} from '../../src/settings/settings'
import {createDemoApp} from '../../src/stand-in/demoApp'
import {seedDemo} from '../../src/stand-in/seed'
import {DEMO_SETTINGS} from '../../src/stand-in/settings'
import {apiClient, newUser, signedIn} from './client'
import {freshDatabase} from './database'
import {isConfirmation} from './smtp'

interface Options {
  settings?: Partial<Settings>
  /** Loads the demo's account and sample content. */
  seed?: boolean
  /** The clock stands here until a test moves it. */
  now?: string
  deliverMail?: Deliver
  webRoot?: string
  /** In place of an empty one. The app closes it. */
  database?: Awaited<ReturnType<typeof freshDatabase>>
}

/** The real app and its stand-ins on a fresh database and a free port. Jobs run only on `runJobs`. */
export async function startApp(options: Options = {}) {
  let time = Date.parse(options.now ?? '2027-03-05T10:00:00Z')
  const mails: Message[] = []
  const confirmations: Message[] = []
  const keep: Deliver = async (mail) =>
    void (isConfirmation(mail) ? confirmations : mails).push(mail)
  const database = options.database ?? (await freshDatabase())
  const {server, services} = createDemoApp({
    db: database.db,
    backOffice: database.backOffice,
    settings: {...DEMO_SETTINGS, logLevel: 'error', ...options.settings},
    deliverMail: options.deliverMail ?? keep,
    now: () => new Date(time),
    webRoot: options.webRoot,
  })
  if (options.seed) await seedDemo(services)
  const url = await server.listen({host: '127.0.0.1', port: 0})

  return {
    url,
    server,
    services,
    db: database.db,
    databaseUrl: database.url,
    mails,
    confirmations,
    clock: {
      set: (instant: string) => void (time = Date.parse(instant)),
      advance: (ms: number) => void (time += ms),
    },
    guest: apiClient(() => url),
    withToken: (token: string) => signedIn(() => url, token),
    newUser: (overrides?: object) => newUser(() => url, overrides),
    /** Runs every job that is due by the clock, and those that they add. */
    async runJobs() {
      while (await services.jobs.runNext());
    },
    async close() {
      server.server.closeAllConnections()
      await server.close()
      await database.close()
    },
  }
}
export type TestApp = Awaited<ReturnType<typeof startApp>>

/** One app for a whole test file: `const app = await appForFile()` at its top. */
export async function appForFile(options?: Options) {
  const app = await startApp(options)
  afterAll(app.close)
  return app
}
