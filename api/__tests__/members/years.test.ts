import {parse} from 'csv-parse/sync'
import {beforeEach, expect, test} from 'vitest'

import {unlinkCard} from '../../src/members/cards'
import {membersCsv} from '../../src/members/exportMembers'
import {asBuyer} from '../../src/sales/buyerLock'
import {withdrawMembershipYear} from '../../src/sales/membership/years'
import {shopForFile} from '../sales/shop'
import {membershipOf, registerOf} from './register'

const shop = await shopForFile()
const {newCard, link, put} = registerOf(shop)
beforeEach(() => shop.clock.set('2027-03-05T10:00:00Z'))

const lastDay = async (member) => (await membershipOf(member)).validTo

async function buy(member, tier = 'plus') {
  const checkout = await shop.join(member, tier)
  await shop.pay(checkout)
  return checkout.paymentId
}

async function linked(validTo) {
  const [member, number] = [await shop.newUser(), await newCard(validTo)]
  await link(member, number)
  return {member, number}
}

test('Renew extends the register’s date, which then neither undoes nor doubles the year', async () => {
  const {member, number} = await linked('2027-09-01')
  await buy(member, 'premium')
  for (const [inRegister, inApp] of [
    ['2027-09-01', '2028-09-01'],
    ['2028-09-01', '2028-09-01'],
    ['2029-09-01', '2029-09-01'],
    ['2028-09-01', '2028-09-01'],
    ['2027-01-01', '2028-09-01'],
  ]) {
    await put(number, inRegister)
    expect(await membershipOf(member)).toMatchObject({memberNumber: number, validTo: inApp})
  }
})

test('a Plus card renewed as Basic stays Plus once the register has that year', async () => {
  const [member, number] = [await shop.newUser(), await newCard('2027-09-01')]
  await put(number, '2027-09-01', 'plus')
  await link(member, number)
  await buy(member, 'basic')
  await put(number, '2028-09-01', 'basic')
  expect((await membershipOf(member)).periods).toEqual([
    {tier: 'plus', validFrom: '2027-03-05', validTo: '2027-09-01'},
    {tier: 'basic', validFrom: '2027-09-02', validTo: '2028-09-01'},
  ])
})

test('a refunded year is taken back, although the register had it before the next', async () => {
  const {member, number} = await linked('2027-09-01')
  const first = await buy(member)
  await put(number, '2028-09-01')
  await buy(member)
  await withdrawMembershipYear(shop.db, member.user.id, first)
  expect(await lastDay(member)).toBe('2028-09-01')
})

test('a lapsed card is renewed from today, here or at a counter', async () => {
  const [here, counter] = [await linked('2025-01-01'), await linked('2025-01-01')]
  expect((await membershipOf(here.member)).status).toBe('expired')
  await buy(here.member)
  await put(counter.number, '2028-03-05')
  for (const {member} of [here, counter]) {
    expect(await membershipOf(member)).toMatchObject({
      validFrom: '2027-03-05',
      validTo: '2028-03-05',
    })
  }
})

test('a refund takes back one year and leaves the card', async () => {
  const {member} = await linked('2027-09-01')
  for (const [index, paymentId] of [await buy(member), await buy(member)].entries()) {
    await withdrawMembershipYear(shop.db, member.user.id, paymentId)
    expect(await lastDay(member)).toBe(['2028-09-01', '2027-09-01'][index])
  }
})

test.each([
  ['a running card', '2027-09-01', '2029-09-01'],
  ['a card that ends with a bought year', '2028-03-05', '2030-03-05'],
  ['a lapsed card', '2026-01-01', '2029-03-05'],
  // The first two months were paid only here, so they are not given again.
  ['a card renewed since', '2028-05-05', '2030-03-05'],
])('two years bought before linking %s are all kept, once', async (_name, cardTo, expected) => {
  const [member, number] = [await shop.newUser(), await newCard(cardTo)]
  await buy(member)
  await buy(member)
  shop.clock.set('2027-06-01T10:00:00Z')
  await link(member, number)
  expect(await membershipOf(member)).toMatchObject({memberNumber: number, validTo: expected})

  await put(number, expected)
  await asBuyer(shop.services, member.user.id, unlinkCard)
  expect((await membershipOf(member)).memberNumber).toMatch(/^\d{10}$/)
  await link(member, number)
  expect(await lastDay(member)).toBe(expected)
})

test('one who joined in the app and renews at a counter sees it without linking', async () => {
  const member = await shop.newUser({displayName: 'Đorđe Primer'})
  await buy(member)
  const {memberNumber} = await membershipOf(member)
  await put(memberNumber, '2029-03-05', 'plus', 'Neko Drugi')
  expect(await lastDay(member)).toBe('2028-03-05')
  await put(memberNumber, '2029-03-05', 'plus', 'ЂОРЂЕ ПРИМЕР')
  expect(await lastDay(member)).toBe('2029-03-05')
})

async function exportedOn(day) {
  let text = ''
  for await (const part of membersCsv(shop.db, {from: day, to: day})) text += part
  return parse(text, {bom: true, delimiter: ';', columns: true})
}

test('the export lists who joined or renewed in a range, once each', async () => {
  shop.clock.set('2027-04-10T10:00:00Z')
  const [joiner, renewer] = [await shop.newUser({displayName: '=1+1'}), await linked('2027-09-01')]
  await linked('2027-09-01')
  for (const member of [joiner, renewer.member, renewer.member]) await buy(member)
  const {memberNumber} = await membershipOf(joiner)
  const rows = await exportedOn('2027-04-10')
  expect(Object.keys(rows[0]).slice(0, 7).join()).toBe(
    'memberNumber,name,tier,validTo,email,kind,paidOn'
  )
  expect(rows.map((row) => Object.values(row).slice(0, 7).join())).toEqual([
    `'${renewer.number},Ime Prezime,plus,2029-09-01,c${renewer.number}@example.com,renewed,2027-04-10`,
    `${memberNumber},'=1+1,plus,2028-04-10,${joiner.user.email},joined,2027-04-10`,
  ])
})

test('a later export tells of a refunded year, and of a number that has changed', async () => {
  const [regrets, findsCard] = [await shop.newUser(), await shop.newUser()]
  const checkout = await shop.join(regrets)
  await shop.pay(checkout)
  await buy(findsCard)
  const [first, second] = [await membershipOf(regrets), await membershipOf(findsCard)]

  shop.clock.set('2027-04-20T10:00:00Z')
  await shop.pay(checkout, 'refund')
  const number = await newCard('2027-09-01')
  await link(findsCard, number)
  expect(await exportedOn('2027-04-20')).toMatchObject([
    {
      memberNumber: `'${number}`,
      kind: 'renumbered',
      formerNumber: second.memberNumber,
      validTo: '2028-09-01',
    },
    {
      memberNumber: first.memberNumber,
      kind: 'refunded',
      refundedOrders: shop.orderOf(checkout).orderId,
      validTo: '',
    },
  ])

  shop.clock.set('2027-04-21T10:00:00Z')
  await asBuyer(shop.services, findsCard.user.id, unlinkCard)
  expect(await exportedOn('2027-04-21')).toMatchObject([
    {kind: 'renumbered', formerNumber: `'${number}`},
  ])
})
