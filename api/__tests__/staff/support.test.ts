import {randomUUID} from 'node:crypto'

import {expect, test} from 'vitest'

import {memberRegister} from '../../src/members/tables'
import {shopForFile} from '../sales/shop'
import {newStaff} from './staff'

const shop = await shopForFile()
const staff = await newStaff(shop)
const search = async (text: string) => (await staff.post('/staff/buyers/search', {text})).body

const buyer = await shop.newUser({displayName: 'Ђорђе Љубичић', email: 'dj_lj@example.org'})
await buyer.post('/vehicles', {id: randomUUID(), plate: 'ŠA456ČĆ'})
const {id: policyId} = await shop.draft(buyer, {insuredName: 'Árpád Džudža', plate: 'NS777XY'})
const checkout = await shop.checkOut(buyer, policyId)
await shop.pay(checkout)
await shop.pay(await shop.join(buyer))
const {policyNumber} = (await buyer.get(`/policies/${policyId}`)).body
const {memberNumber} = (await buyer.get('/me')).body
const {orderId} = shop.orderOf(checkout)

test.each([
  ['name', 'Đorđe Ljubičić'],
  ['name', 'ljubicic djordje'],
  ['name', 'DORDE'],
  ['name', 'љуби'],
  ['insuredName', 'арпад џуџа'],
  ['email', ' DJ_LJ@example.org '],
  ['email', 'dj_lj@'],
  ['plate', 'ша 456-чћ'],
  ['plate', 'sa456cc'],
  ['plate', 'NS 777-XY'],
  ['memberNumber', memberNumber.replace(/^\d{5}/, '$& ')],
  ['policy', policyNumber],
  ['policy', policyNumber.replaceAll('-', ' ').toLowerCase()],
  ['policy', policyNumber.slice(-10)],
  ['order', orderId],
  ['order', orderId.replaceAll('-', '').toLowerCase()],
])('the buyer is found by %s (%#)', async (field, text) => {
  expect((await search(text)).buyers).toMatchObject([{id: buyer.user.id, field}])
})

test.each(['%%%', '___\\', "'&|!:*", 'Petar'])(
  '%s is only text, and finds no one',
  async (text) => {
    expect(await search(text)).toEqual({buyers: [], hasMore: false})
  }
)

test('a buyer’s page has the purchases and nothing of the help history, and the look is recorded', async () => {
  const help = {
    type: 'towing',
    lat: 44.81257,
    lon: 20.46129,
    accuracyM: 9,
    note: 'tajna',
    channel: 'sms',
  }
  const sent = {...help, id: randomUUID(), sentAt: shop.services.now().toISOString()}
  expect((await buyer.post('/help-requests', sent)).status).toBe(201)

  const {body, bytes} = await staff.get(`/staff/buyers/${buyer.user.id}`)
  expect(body).toMatchObject({
    account: {memberNumber},
    membership: {tier: 'plus', isActive: true},
    policies: [{policyNumber, status: 'paid'}],
    payments: [{status: 'captured'}, {orderId, amountRsd: 8900}],
  })
  expect(bytes.toString()).not.toMatch(/tajna|towing|44\.81|20\.46/)
  expect((await staff.get('/staff/activity?perPage=2')).body.data).toMatchObject([
    {by: staff.person.email, action: 'look', buyerId: buyer.user.id},
    {action: 'search', detail: 'Petar'},
  ])
})

test('a purchase is found after its account is deleted', async () => {
  const sale = await shop.atCardPage({plate: 'KG100AA'})
  await shop.pay(sale.checkout)
  await sale.buyer.delete('/me')
  const [{id, account}] = (await search('KG100AA')).buyers
  expect(account).toBeNull()
  expect((await staff.get(`/staff/buyers/${id}`)).body).toMatchObject({
    policies: [{plate: 'KG100AA'}],
    payments: [{id: sale.checkout.paymentId}],
  })
})

test('a payment whose callback was lost is settled, its receipt resent, and refunded once', async () => {
  const {buyer, checkout, policy} = await shop.atCardPage()
  await shop.bank.press(checkout.redirectUrl, 'approved')
  const act = async (action: string, body?: object) =>
    staff.post(`/staff/payments/${checkout.paymentId}/${action}`, body)

  expect((await act('recheck')).body.status).toBe('captured')
  await act('receipt')
  const mails = await shop.mailsTo(buyer)
  expect(mails.filter(({subject}) => subject.startsWith('Payment successful'))).toHaveLength(2)

  expect((await act('refund', {reason: ' '})).status).toBe(400)
  await Promise.all([act('refund', {reason: 'Twice'}), act('refund', {reason: 'Twice'})])
  expect((await policy()).status).toBe('cancelled')
  expect((await staff.get(`/staff/buyers/${buyer.user.id}`)).body.activity).toMatchObject([
    {action: 'refund', detail: `${shop.orderOf(checkout).orderId}: Twice`},
    {action: 'resendReceipt'},
    {action: 'recheck'},
  ])
})

test('a card is shown, linked to one account only, and unlinked', async () => {
  const card = {memberNumber: '0054321'}
  await shop.db
    .insert(memberRegister)
    .values({...card, name: 'Ана Илић', tier: 'plus', validTo: '2027-12-31'})
  const [holder, other] = [await shop.newUser(), await shop.newUser()]
  const page = ({user}) => `/staff/buyers/${user.id}`

  expect((await staff.post(`${page(holder)}/card/search`, card)).body.name).toBe('Ана Илић')
  await staff.put(`${page(holder)}/card`, card)
  expect((await holder.get('/me/membership')).body).toMatchObject(card)
  expect((await staff.put(`${page(other)}/card`, card)).body.type).toBe('/problems/card-taken')
  await staff.delete(`${page(holder)}/card`)
  expect((await staff.get(page(holder))).body).toMatchObject({
    membership: null,
    activity: [{action: 'unlinkCard', detail: '0054321'}, {action: 'linkCard'}],
  })
})

test('a member of the register who has no account is found by number', async () => {
  const card = {memberNumber: '0077/12', name: 'Mira Ilić', tier: 'plus', validTo: '2028-01-31'}
  await shop.db.insert(memberRegister).values({...card, email: 'mira@example.org'})
  expect(await search('0077 / 12')).toEqual({
    buyers: [],
    hasMore: false,
    unlinkedCard: {...card, birthDate: null},
  })
})
