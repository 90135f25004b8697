import {randomUUID} from 'node:crypto'

import {expect, test} from 'vitest'

import {helpRequests} from '../src/helpRequests/tables'
import {shopForFile} from './sales/shop'

const shop = await shopForFile()
const GZIP = {'accept-encoding': 'gzip'}
const sentBytes = ({headers}) => Number(headers.get('content-length'))

test('a private list is compressed, and answers 304 until it changes', async () => {
  const member = await shop.newUser()
  const call = {type: null, channel: 'call' as const, place: '', note: ''}
  await shop.db.insert(helpRequests).values(
    Array.from({length: 200}, (_, second) => ({
      ...call,
      id: randomUUID(),
      userId: member.user.id,
      sentAt: new Date(second * 1000),
    }))
  )
  const plain = await member.get('/help-requests', {'accept-encoding': 'identity'})
  const packed = await member.get('/help-requests', GZIP)
  expect(packed.body).toEqual(plain.body)
  expect(sentBytes(packed)).toBeLessThan(sentBytes(plain) / 4)

  const held = {'if-none-match': packed.headers.get('etag')}
  const again = await member.get('/help-requests', held)
  expect([again.status, again.bytes.length]).toEqual([304, 0])
  expect(again.headers.get('cache-control')).toBe('no-store')
  expect((await shop.guest.get('/help-requests', held)).status).toBe(401)

  const added = await member.post(
    '/help-requests',
    {...call, sentAt: new Date()},
    {'if-none-match': '*'}
  )
  expect(added.status).toBe(201)
  expect((await member.get('/help-requests', held)).body).toHaveLength(201)
})

test('the list of policies leaves out the terms on request, and says which are the same', async () => {
  const buyer = await shop.newUser()
  const long = Array.from({length: 500}, () => randomUUID()).join(' ')
  await shop.withCasco({terms: {sr: 'Услови', en: long}}, async () => {
    for (let index = 0; index < 25; index++) await shop.draft(buyer, {plate: `BG${100 + index}AB`})
  })
  await shop.draft(buyer)

  const {body: whole} = await buyer.get('/policies')
  const short = await buyer.get('/policies?terms=false', GZIP)
  expect(sentBytes(short)).toBeLessThan(5000)
  expect(short.body.map(({termsDigest: _, ...policy}) => policy)).toEqual(
    whole.map(({terms: _terms, termsVersion: _version, ...policy}) => policy)
  )
  expect(new Set(short.body.map(({termsDigest}) => termsDigest)).size).toBe(2)

  const {id, termsDigest} = short.body.at(-1)
  expect((await buyer.get(`/policies/${id}/terms`)).body).toEqual({terms: long, termsDigest})
  const inSerbian = await buyer.get(`/policies/${id}/terms`, {'accept-language': 'sr-Latn'})
  expect(inSerbian.body).toEqual({terms: 'Uslovi', termsDigest})
})
