import {Command} from 'commander'

import {createApp} from '../app'
import {openPostgres} from '../db/postgres'
import {smtpDelivery} from '../mail/smtp'
import {CONSOLE_ROOT, WEB_ROOT} from '../paths'
import {readProduction} from '../settings/environment'
import type {Address} from '../settings/settings'
import {parsePort, run} from './run'

export const serveCommand = new Command('serve')
  .description('run the production server on PostgreSQL, with settings from the environment')
  .option('--port <number>', 'the port (default: PORT, or 4000)', parsePort)
  .option('--host <address>', 'the address to listen on (default: HOST, or 127.0.0.1)')
  .action(async (options: Partial<Address>) => {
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
  })
