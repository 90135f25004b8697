import {createApp} from '../app'
import {openPostgres} from '../db/postgres'
import {smtpDelivery} from '../mail/smtp'
import {CONSOLE_ROOT, WEB_ROOT} from '../paths'
import {readProduction} from '../settings/environment'
import type {Address} from '../settings/settings'
import {run} from './run'

export async function startServer(options: Partial<Address>): Promise<void> {
  const {address, databaseUrl, smtp, settings} = readProduction(process.env)
  const database = await openPostgres(databaseUrl)
  const deliverMail = smtpDelivery(smtp)
  const app = createApp({
    db: database.db,
    backOffice: database.backOffice,
    settings,
    deliverMail,
    webRoot: WEB_ROOT,
    consoleRoot: CONSOLE_ROOT,
  })
  await run(app, database, {...address, ...options})
}
