import {DAY_MS} from '@roadside/core/calendar'
import {expect, test} from 'vitest'

import {findCard} from '../../src/members/cards'
import {DEMO_CARD} from '../../src/stand-in/demoCard'
import {shopForFile} from '../sales/shop'
import {tokenIn} from '../support/smtp'
import {membershipOf, registerOf} from './register'

const shop = await shopForFile()
const {newCard, link, put} = registerOf(shop)

async function mailsFor(number) {
  await shop.runJobs()
  return shop.mails.filter(({to}) => to === `c${number}@example.com`)
}

test("the number and date of birth give the card, and the register's address is told once", async () => {
  const [member, number] = [await shop.newUser({language: 'en'}), await newCard()]
  for (const typed of [number.replace('00', '00 '), number]) {
    expect((await link(member, typed)).body.memberNumber).toBe(number)
  }
  expect(await membershipOf(member)).toMatchObject({
    memberNumber: number,
    tier: 'plus',
    validTo: '2027-09-01',
    status: 'active',
  })
  expect(await mailsFor(number)).toMatchObject([{subject: 'Your member card is linked'}])
})

test('the demo has a card to link', async () => {
  const {status} = await (await shop.newUser()).post('/me/membership/link', DEMO_CARD)
  expect(status).toBe(200)
})

test("an unknown number, a wrong date and another's card get the same refusal", async () => {
  const [owner, stranger, number] = [await shop.newUser(), await shop.newUser(), await newCard()]
  const wrongDate = (await link(stranger, number, '1968-05-03')).body
  expect(wrongDate.type).toBe('/problems/card-not-linked')
  await link(owner, number)
  for (const tried of ['0099999', number.slice(2), number]) {
    expect((await link(stranger, tried)).body).toEqual(wrongDate)
  }
  expect((await link(owner, await newCard())).body.type).toBe('/problems/account-has-card')
})

test('of two accounts at once, one gets the card; deleting it frees the card', async () => {
  const [rivals, number] = [[await shop.newUser(), await shop.newUser()], await newCard()]
  const statuses = (await Promise.all(rivals.map((one) => link(one, number)))).map((a) => a.status)
  expect([...statuses].sort()).toEqual([200, 403])
  await rivals[statuses.indexOf(200)].delete('/me')
  expect(await findCard(shop.db, number)).toMatchObject({userId: null})
  expect((await link(rivals[statuses.indexOf(403)], number)).status).toBe(200)
})

test('a day allows five guesses at a number, known or not, and ten by an account', async () => {
  const [guesser, owner, number] = [await shop.newUser(), await shop.newUser(), await newCard()]
  for (const tried of [number, '0088888']) {
    for (let count = 0; count < 5; count++) await link(guesser, tried, '1970-01-01')
    expect(await link(owner, tried)).toMatchObject({
      status: 429,
      body: {detail: expect.stringMatching(/ 24 [hčч]/)},
    })
  }
  expect((await link(guesser, await newCard())).status).toBe(429)
  expect((await owner.post('/me/membership/link/mail', {memberNumber: number})).status).toBe(204)
  shop.clock.advance(DAY_MS)
  expect((await link(owner, number)).status).toBe(200)
})

test('a mailed link names the account, works once, and needs no session', async () => {
  const [member, memberNumber] = [await shop.newUser(), await newCard()]
  for (const asked of ['0077777', memberNumber]) {
    expect((await member.post('/me/membership/link/mail', {memberNumber: asked})).status).toBe(204)
  }
  const body = {token: tokenIn((await mailsFor(memberNumber))[0])}
  const offer = await shop.guest.post('/auth/card/check', body)
  expect(offer.body).toEqual({memberNumber, email: member.user.email})
  expect((await shop.guest.post('/auth/email/confirm', body)).status).toBe(400)
  expect(await membershipOf(member)).toBeNull()

  expect((await shop.guest.post('/auth/card/confirm', body)).status).toBe(204)
  expect(await membershipOf(member)).toMatchObject({memberNumber})
  expect((await shop.guest.post('/auth/card/confirm', body)).status).toBe(400)
})

test('a linked member is reminded to renew', async () => {
  const [member, number] = [await shop.newUser({language: 'en'}), await newCard()]
  await put(number, '2027-04-01')
  await link(member, number)
  await shop.wait(DAY_MS)
  expect(await shop.mailsTo(member)).toMatchObject([
    {subject: expect.stringMatching(/membership/i)},
  ])
})
