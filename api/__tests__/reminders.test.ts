import {addDays, DAY_MS} from '@roadside/core/calendar'
import {eq} from 'drizzle-orm'
import {expect, test} from 'vitest'

import {memberRegister} from '../src/members/tables'
import {addMembershipYear} from '../src/sales/membership/years'
import {membershipYears, policies} from '../src/sales/tables'
import {shopForFile} from './sales/shop'
import {appForFile} from './support/app'
import {PASSWORD} from './support/client'

const shop = await shopForFile()

const remindersTo = ({user}, mails = shop.mails) =>
  mails.filter(({to, text}) => to === user.email && text.includes('/account/reminders'))
const subjects = (member) => remindersTo(member).map(({subject}) => subject)

async function on(day, app = shop) {
  app.clock.set(`${day}T10:00:00Z`)
  await app.runJobs()
}

const addYearTo = ({user}, paidOn, {db} = shop) =>
  addMembershipYear(db, {userId: user.id, tier: 'basic', paymentId: null, paidOn})

async function memberSince(paidOn, app = shop) {
  const member = await app.newUser({language: 'en'})
  await addYearTo(member, paidOn, app)
  return member
}

// The job's clock only moves forward, so each test takes later days than the one before.

test('a member is mailed 30 and 7 days before the end, once each', async () => {
  const member = await memberSince('2026-04-10')
  const counts = []
  for (let day = '2027-03-10'; day <= '2027-04-12'; day = addDays(day, 1)) {
    await on(day)
    counts.push(remindersTo(member).length)
  }
  expect(counts).toEqual([0, ...Array(23).fill(1), ...Array(10).fill(2)])
  expect(subjects(member)[0]).toBe('Your membership ends on 10 Apr 2027')
  expect(remindersTo(member)[0].text).toContain(`${shop.url}/membership\n`)
})

test('a renewal ends the reminders, and whoever missed the first gets only the second', async () => {
  const [renews, late] = [
    await memberSince('2026-05-20'),
    await shop.newUser({language: 'sr-Latn'}),
  ]
  await on('2027-04-20')
  await addYearTo(renews, '2027-04-21')
  await addYearTo(late, '2026-05-20')
  await on('2027-05-15')
  expect([subjects(renews).length, subjects(late)]).toEqual([1, ['Članstvo ističe 20. 5. 2027.']])
})

test('the mail is switched off in the account, or by its link without signing in', async () => {
  const [quiet, annoyed] = [await memberSince('2026-06-20'), await memberSince('2026-06-20')]
  expect((await quiet.get('/me/reminders')).body).toEqual({byMail: true})
  await quiet.put('/me/reminders', {byMail: false})
  await on('2027-05-21')
  const [, token] = remindersTo(annoyed)[0].text.match(/#token=(\S+)/)
  expect((await shop.guest.post('/reminders/stop', {token: 'other'})).status).toBe(400)
  expect((await shop.guest.post('/reminders/stop', {token})).status).toBe(204)
  expect((await annoyed.get('/me/reminders')).body).toEqual({byMail: false})
  expect(subjects(quiet)).toEqual([])

  await quiet.put('/me/reminders', {byMail: true})
  await on('2027-06-13')
  expect([subjects(quiet).length, subjects(annoyed).length]).toEqual([1, 1])
})

test('the mail stays off at a new address', async () => {
  const member = await shop.newUser()
  await member.put('/me/reminders', {byMail: false})
  await member.put('/me/email', {email: 'nova@example.com', currentPassword: PASSWORD})
  await shop.runJobs()
  const {text} = [...shop.confirmations, ...shop.mails].find(({to}) => to === 'nova@example.com')
  await shop.guest.post('/auth/email/confirm', {token: text.match(/#token=(\S+)/)[1]})
  expect((await member.get('/me')).body.email).toBe('nova@example.com')
  expect((await member.get('/me/reminders')).body).toEqual({byMail: false})
})

test('a yearly policy is reminded of unless a later one follows it or it is unpaid', async () => {
  const buyer = await shop.newUser({language: 'en'})
  async function hold(plate, period, isPaid = true) {
    const {id} = await shop.draft(buyer, {plate})
    if (isPaid) await shop.pay(await shop.checkOut(buyer, id))
    await shop.db.update(policies).set(period).where(eq(policies.id, id))
    return id
  }
  const ending = {startDate: '2026-06-13', endDate: '2027-06-13'}
  await hold('NS456CD', ending)
  await hold('NS456CD', {startDate: '2027-06-13', endDate: '2028-06-13'})
  await hold('NI789EF', ending, false)
  const id = await hold('BG123AB', ending)
  shop.clock.advance(DAY_MS / 24)
  await shop.runJobs()
  expect(remindersTo(buyer)).toMatchObject([
    {
      subject: 'Your policy ends on 13 Jun 2027',
      text: expect.stringMatching(new RegExp(`BG123AB.*/insurance/policies/${id}`, 's')),
    },
  ])
})

test('a card in the register is mailed about only once it is linked, at the account’s address', async () => {
  const linked = await memberSince('2026-07-20')
  const card = (memberNumber, email) => ({
    memberNumber,
    email,
    name: 'Ime',
    tier: 'basic' as const,
    validTo: '2027-07-20',
  })
  await shop.db
    .insert(memberRegister)
    .values([card('001', 'karta@example.com'), card('002', 'stara@example.com')])
  await shop.db
    .update(membershipYears)
    .set({cardNumber: '002'})
    .where(eq(membershipYears.userId, linked.user.id))
  shop.mails.length = 0
  await on('2027-06-20')
  await on('2027-06-21')
  expect(shop.mails.map(({to}) => to)).toEqual([linked.user.email])
})

const outage = {isOver: false, mails: []}
const cutOff = await appForFile({
  settings: {logLevel: 'silent'},
  async deliverMail(message) {
    if (!outage.isOver) throw new Error('The mail server is down.')
    outage.mails.push(message)
  },
})

test('a reminder that waited for the mail server is dropped if the member has renewed', async () => {
  const members = [await memberSince('2026-04-01', cutOff), await memberSince('2026-04-01', cutOff)]
  await on('2027-03-06', cutOff)
  await addYearTo(members[0], '2027-03-06', cutOff)
  outage.isOver = true
  await on('2027-03-07', cutOff)
  expect(members.map((member) => remindersTo(member, outage.mails).length)).toEqual([0, 1])
})
