import {setTimeout as sleep} from 'node:timers/promises'

import {HOUR_MS} from '@roadside/core/calendar'
import pg from 'pg'

import {CALLBACK_PATH, type OrderReport} from '../../src/sales/gateway/protocol'
import {postCallback} from '../../src/stand-in/gateway/postCallback'
import {startBank} from '../support/bank'
import {PRODUCTION_ENV, startProcess} from '../support/process'
import {startSmtp} from '../support/smtp'
import {startCluster} from './cluster'
import {dice} from './dice'
import {buildServer, type Guard} from './guards'

export type Cleanup = (close: () => unknown) => void

/** Two `roadside serve` processes, their database, a mail server and an unreliable gateway. */
export async function setStage(seed: number, without: Guard | undefined, atEnd: Cleanup) {
  const kept = <Part extends {close(): unknown}>(part: Part) => (atEnd(part.close), part)
  const luck = dice(seed, 'network')
  const tally = {kills: 0, restarts: 0, callsCut: 0, callbacksLost: 0, callbacksDelayed: 0}
  const servers: (Awaited<ReturnType<typeof startProcess>> | undefined)[] = [undefined, undefined]
  const lateCallbacks: Promise<unknown>[] = []
  let isStormy = true
  let bankClockAhead = 0

  /** A dead server's port may be someone else's by now, so nothing is sent to it. */
  const anyServer = (): string | undefined => luck.pick(servers.filter(Boolean))?.url

  async function deliver(report: OrderReport) {
    const url = anyServer()
    const {callbackSecret} = bank.settings
    return !!url && postCallback(`${url}/api${CALLBACK_PATH}`, callbackSecret, report, Date.now())
  }

  async function callBack(report: OrderReport) {
    if (!isStormy) return deliver(report)
    while (luck.chance(0.4)) {
      tally.callbacksDelayed++
      lateCallbacks.push(sleep(luck.roll() * 3000).then(() => deliver(report)))
    }
    if (!luck.chance(0.15)) return deliver(report)
    tally.callbacksLost++
    // Lost for good, except news of a refund, which the protocol has the gateway repeat.
    return report.state !== 'refunded'
  }

  const build = kept(await buildServer(without))
  const cluster = kept(await startCluster())
  const smtp = kept(await startSmtp())
  const bank = kept(await startBank(() => Date.now() + bankClockAhead, callBack))
  bank.spoil(async () => {
    if (luck.chance(0.15)) await sleep(luck.roll() * 400)
    const isCut = isStormy && luck.chance(0.06)
    if (isCut) tally.callsCut++
    return isCut
  })

  const env = {
    ...PRODUCTION_ENV,
    DATABASE_URL: cluster.url,
    SMTP_URL: smtp.url,
    GATEWAY_URL: bank.settings.url,
    GATEWAY_KEY: bank.settings.key,
    GATEWAY_CALLBACK_SECRET: bank.settings.callbackSecret,
  }
  async function boot(index: number) {
    servers[index] = await startProcess(['serve'], env, [build.cli])
  }
  async function kill(index: number) {
    const server = servers[index]
    servers[index] = undefined
    await server?.stop('SIGKILL')
  }
  atEnd(() => Promise.all([0, 1].map(kill)))
  for (const index of [0, 1]) await boot(index)

  /** A killed server keeps its jobs for two minutes, which the drill does not sit out. */
  async function endLeases() {
    const client = new pg.Client(cluster.url)
    await client.connect()
    await client.query('update jobs set run_at = now() where attempts > 0')
    await client.end()
  }

  const faults = dice(seed, 'faults')
  return {
    databaseUrl: cluster.url,
    bank,
    smtp,
    tally,
    anyServer,
    /** Every third fault is the database's; the others kill one server or both. */
    async strike(count: number) {
      if (count % 3 === 1) {
        tally.restarts++
        await cluster.restart()
      } else {
        const victims = faults.pick([[0], [1], [0], [1], [0, 1]])
        tally.kills += victims.length
        await Promise.all(victims.map(kill))
        for (const index of victims) await boot(index)
      }
      await endLeases()
    },
    /** Mends the network, and lets the gateway's abandoned pages run out. */
    async calm() {
      isStormy = false
      bankClockAhead = HOUR_MS
      await Promise.all(lateCallbacks)
      await endLeases()
    },
  }
}
export type Stage = Awaited<ReturnType<typeof setStage>>
