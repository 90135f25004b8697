import {mkdtemp, rm, writeFile} from 'node:fs/promises'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {describe, test} from 'vitest'

import {DRIVERS} from '../../src/db/limits'
import {onPostgres} from '../support/database'
import {roadside} from '../support/process'
import {EVENTUALLY, stopwatch} from '../support/stopwatch'
import {startSite} from './site'

const WAITING = `select from pg_locks where relation = 'vehicles'::regclass and not granted
  and database = (select oid from pg_database where datname = current_database())`

const events = (count: number, title = 'Toll') =>
  [
    'id;title_sr;title_en;kind;lat;lon',
    ...Array.from({length: count}, (_, index) => `toll-${index};Наплата;${title};toll;44,7;20,6`),
  ].join('\n')

// These wait out the real limits, so they run side by side.
describe.runIf(onPostgres).concurrent('a sick database', () => {
  test('a suspended import holds up no driver, and soon no feed', async (context) => {
    const {expect, onTestFinished} = context
    const site = await startSite(context)
    const {staff, newUser} = await site.serve()
    const member = await newUser()
    await staff.put('/staff/road-events', events(1))
    const folder = await mkdtemp(join(tmpdir(), 'import-'))
    onTestFinished(() => rm(folder, {recursive: true}))
    await writeFile(join(folder, 'events.csv'), events(20_000))

    const importing = roadside(['import', 'road-events', join(folder, 'events.csv')], site.env)
    onTestFinished(async () => void (await importing.stop('SIGKILL')))
    const backends = async (condition) =>
      (
        await site.query(
          `select from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and ${condition}`
        )
      ).length
    await expect
      .poll(
        () => backends(`query like '%insert into catalogue_items%' and xact_start is not null`),
        {timeout: 40_000, interval: 5}
      )
      .toBe(1)
    process.kill(importing.pid, 'SIGSTOP')

    const updates = Array.from({length: 12}, () =>
      staff.patch('/staff/road-events', events(1, 'Fed'))
    )
    await expect.poll(() => backends(`wait_event = 'advisory'`), EVENTUALLY).toBe(4)
    expect((await member.post('/vehicles', {plate: 'BG123AB'})).status).toBe(201)
    expect(await backends(`wait_event = 'advisory'`)).toBe(4)
    expect((await Promise.all(updates)).map(({status}) => status)).toEqual(Array(12).fill(200))

    process.kill(importing.pid, 'SIGCONT')
    expect(await importing.exitCode).toBe(1)
    expect(importing.output()).toMatch(/^The database was lost/)
    expect((await member.get('/road-events')).body).toMatchObject([{title: 'Fed'}])
  })

  test('after connections go silent, service and content are back within 15 s', async (context) => {
    const {expect} = context
    const site = await startSite(context)
    const server = await site.serve()
    const {staff} = server
    const member = await server.newUser()
    await staff.put('/staff/road-events', events(1))
    const burst = (path) =>
      Promise.all(Array.from({length: 20}, async () => (await member.get(path)).status))
    // A moment's lock makes the server open every connection that it may, so none is made anew.
    await site.query('begin; lock table vehicles')
    const filling = burst('/vehicles')
    await expect
      .poll(async () => (await site.query(WAITING)).length, EVENTUALLY)
      .toBe(DRIVERS.connections)
    await site.query('rollback')
    await filling

    site.relay.silence()
    const elapsedMs = stopwatch(server)
    await site.query(`update catalogue_items set item = jsonb_set(item, '{title,en}', '"New"')`)
    expect(await burst('/ready')).toContain(503)
    expect(await burst('/vehicles')).toEqual(Array(20).fill(200))
    await expect
      .poll(async () => (await member.get('/road-events')).body, EVENTUALLY)
      .toMatchObject([{title: 'New'}])
    expect((await staff.patch('/staff/road-events', events(1))).status).toBe(200)
    expect(elapsedMs()).toBeLessThan(15_000)
  })

  test('a lock, unreadable content and a read-only database each give 503', async (context) => {
    const {expect} = context
    const site = await startSite(context)
    const server = await site.serve()
    const member = await server.newUser()
    const ready = async () => (await member.get('/ready')).status
    const addVehicle = async () => (await member.post('/vehicles', {plate: 'BG123AB'})).status

    await site.query('begin; lock table vehicles')
    expect(await addVehicle()).toBe(503)
    await site.query('rollback')

    await site.query('alter table catalogue_revisions rename to hidden')
    await expect.poll(ready, EVENTUALLY).toBe(503)
    await site.query('alter table hidden rename to catalogue_revisions')
    expect(await ready()).toBe(200)

    const name = new URL(site.databaseUrl).pathname.slice(1)
    await site.query(`alter database ${name} set default_transaction_read_only = on`)
    site.relay.down()
    await site.relay.up()
    await expect.poll(async () => (await member.get('/me')).status, EVENTUALLY).toBe(200)
    expect([await ready(), await addVehicle()]).toEqual([503, 503])
    await site.query(`alter database ${name} reset default_transaction_read_only`)
    const elapsedMs = stopwatch(server)
    await expect.poll(ready, EVENTUALLY).toBe(200)
    await expect.poll(addVehicle, EVENTUALLY).toBe(201)
    expect(elapsedMs()).toBeLessThan(15_000)
  })
})
