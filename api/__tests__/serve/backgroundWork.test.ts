import {once} from 'node:events'
import {connect, createServer} from 'node:net'

import {MINUTE_MS} from '@roadside/core/calendar'
import {describe, expect, test} from 'vitest'

import {openForCommand} from '../../src/db/postgres'
import {SIGNATURE_HEADER, signCallback} from '../../src/sales/gateway/signature'
import {seedContent} from '../../src/stand-in/content/seedContent'
import {startBank} from '../support/bank'
import {onPostgres} from '../support/database'
import {EVENTUALLY, stopwatch} from '../support/stopwatch'
import {startSite} from './site'

const queueMails = (name: string, count: number, due = 'now()') => `
  insert into jobs (id, name, payload, run_at)
  select gen_random_uuid(), '${name}', '{"to": "a@example.com", "subject": "Receipt", "text": "."}', ${due}
  from generate_series(1, ${count})`

/** A gateway whose callbacks are all lost, and the settings that name it. */
async function silentBank({onTestFinished}) {
  const bank = await startBank(Date.now, async () => true)
  onTestFinished(bank.close)
  const {url, key, callbackSecret} = bank.settings
  return {bank, env: {GATEWAY_URL: url, GATEWAY_KEY: key, GATEWAY_CALLBACK_SECRET: callbackSecret}}
}

function clockAhead(minutes: number) {
  const fastClock = `const Real = Date; globalThis.Date = class extends Real {
    constructor(...given) { super(...(given.length ? given : [Date.now()])) }
    static now() { return Real.now() + ${minutes * MINUTE_MS} } }`
  return {NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(fastClock)}`}
}

async function stock(site) {
  const {db, close} = await openForCommand(site.databaseUrl)
  await seedContent({db, now: () => new Date()}).finally(close)
}

async function startJoining(server) {
  const buyer = await server.newUser()
  const [{id: tier, priceRsd}] = (await buyer.get('/membership-tiers')).body
  const {body: checkout} = await buyer.post('/payments', {purpose: 'membership', tier, priceRsd})
  const status = async () => (await buyer.get(`/payments/${checkout.paymentId}`)).body.status
  return {checkout, status}
}

describe.runIf(onPostgres)('work in the background', () => {
  test('a lost callback settles within 10 s behind hanging mail and 1,900 open card pages', async (context) => {
    const site = await startSite(context)
    await stock(site)
    const {bank, env} = await silentBank(context)
    const hanging = createServer((socket) => socket.on('error', () => {}))
    await once(hanging.listen(0, '127.0.0.1'), 'listening')
    context.onTestFinished(() => void hanging.close())
    const server = await site.serve({
      ...env,
      SMTP_URL: `smtp://127.0.0.1:${hanging.address().port}`,
    })
    await site.query(queueMails('send-mail', 1000))

    const {checkout, status} = await startJoining(server)
    const order = bank.ledger.findByReference(checkout.redirectUrl.split('/').at(-1))
    const others = Array.from({length: 1900}, (_, index) => {
      const {orderId, reference} = bank.ledger.open({...order, orderId: `other${index}`})
      return `('${orderId}', '${reference}')`
    })
    await site.query(`
      insert into payments (id, order_id, provider_ref, page_url, purpose, tier, description,
        amount_para, status, card_submitted, created_at, expires_at, check_at)
      select gen_random_uuid(), other.order_id, reference, page_url, purpose, tier, description,
        amount_para, status, false, created_at, expires_at, check_at - interval '1 ms'
      from payments, (values ${others}) as other (order_id, reference)`)

    await bank.press(checkout.redirectUrl, 'approved')
    const elapsedMs = stopwatch(server)
    await expect.poll(status, EVENTUALLY).toBe('captured')
    expect(elapsedMs()).toBeLessThan(10_000)
    expect(await site.query(`select from payments where status = 'created'`)).toHaveLength(1900)
    expect(server.output()).not.toMatch(/payment left unsettled|"job":"sweep-payments"/)
  })

  test('a reset link waits neither for receipts nor for reminders', async (context) => {
    const site = await startSite(context)
    const server = await site.serve()
    const {email} = (await server.newUser()).user
    // With the register locked, every reminder that is begun hangs.
    await site.query(
      `${queueMails('send-mail', 5000)}; ${queueMails('send-renewal-reminder', 250)}`
    )
    await site.query('begin; lock table member_register, membership_years, policies')
    const elapsedMs = stopwatch(server)
    await server.guest.post('/auth/password-reset', {email})
    await expect.poll(() => site.smtp.to(email), EVENTUALLY).toHaveLength(1)
    expect(elapsedMs()).toBeLessThan(10_000)
    await site.query('rollback')
    const waiting = await site.query(`select distinct name from jobs where name like 'send-%'`)
    expect(waiting).toContainEqual({name: 'send-mail'})
  })

  test('a server whose clock is fast takes no job from another, and says so', async (context) => {
    const site = await startSite(context)
    const {bank, env} = await silentBank(context)
    const server = await site.serve({...env, ...clockAhead(6)})
    await server.printed(/"level":50.*"aheadSeconds":36\d.*clock differs/)

    // The first is as another server leaves a job while it runs it.
    await site.query(queueMails('send-mail', 1, `now() + interval '2 minutes'`))
    await site.query(queueMails('send-mail', 1))
    const leftOver = () => site.query(`select attempts from jobs where name = 'send-mail'`)
    await expect.poll(leftOver, EVENTUALLY).toEqual([{attempts: 0}])
    expect(site.smtp.received).toHaveLength(1)

    const signature = signCallback(bank.settings.callbackSecret, '{}', Date.now())
    const answer = await server.guest.post('/gateway/callback', '{}', {
      [SIGNATURE_HEADER]: signature,
    })
    expect(answer.status).toBe(403)
    await server.printed(/"level":50.*"ageSeconds":36\d.*refused as stale/)
  })

  test.for([3, -3])('a clock %i minutes ahead puts off no payment', async (ahead, context) => {
    const site = await startSite(context)
    await stock(site)
    const {bank, env} = await silentBank(context)
    const right = await site.serve(env)
    const wrong = await site.serve({...env, ...clockAhead(ahead)})
    const openings = [await startJoining(right), await startJoining(wrong)]
    const [{first}] = await site.query(`select max(check_at)::text as first from payments`)
    const secondChecks = () =>
      site.query(`select check_at < now() + interval '4 s' as soon from payments
        where check_at > '${first}'`)
    await expect.poll(secondChecks, EVENTUALLY).toHaveLength(2)
    expect(await secondChecks()).toEqual([{soon: true}, {soon: true}])

    for (const {checkout} of openings) await bank.press(checkout.redirectUrl, 'approved')
    const elapsedMs = stopwatch(wrong)
    for (const {status} of openings) await expect.poll(status, EVENTUALLY).toBe('captured')
    expect(elapsedMs()).toBeLessThan(10_000)
  })

  test('connections that ask for nothing do not hold up a shutdown', async (context) => {
    const server = await (await startSite(context)).serve()
    for (const sent of ['', 'GET /api/health HTTP/1.1\r\nHost: lo']) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {})
      await once(socket, 'connect')
      socket.write(sent)
    }
    await server.guest.get('/health')
    expect(await server.stop()).toBe(0)
  })
})
