import {InvalidArgumentError} from 'commander'

import type {App} from '../app'
import type {Database} from '../db/database'
import {idleSocketCloser} from '../http/idleSockets'
import {watchClock} from '../jobs/clockCheck'
import {startWorker} from '../jobs/worker'
import {OperatorError} from '../operatorError'
import * as rules from '../settings/rules'
import type {Address} from '../settings/settings'

const SHUTDOWN_LIMIT_MS = 25_000

export function parsePort(text: string): number {
  const {data, error} = rules.port.safeParse(text)
  if (error) throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`)
  return data
}

/** Listens and runs jobs until SIGINT or SIGTERM, then finishes what is under way. */
export async function run(app: App, database: Database, {host, port}: Address): Promise<void> {
  const closeIdleSockets = idleSocketCloser(app.server.server)
  await app.server.ready()
  try {
    await app.server.listen({host, port})
  } catch (error) {
    await app.server.close()
    await database.close()
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${(error as Error).message}`)
  }
  const stopWorker = startWorker(app.services)
  watchClock(app.services)

  let stopping: Promise<void> | undefined
  async function stop(): Promise<void> {
    app.services.log.info('stopping')
    setInterval(closeIdleSockets, 100)
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS)
    await Promise.all([app.server.close(), stopWorker()])
    await database.close()
    process.exit()
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()))
}
