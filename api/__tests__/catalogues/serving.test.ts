import {get} from 'node:http'
import {buffer} from 'node:stream/consumers'
import {brotliDecompressSync, gunzipSync} from 'node:zlib'

import {DAY_MS} from '@roadside/core/calendar'
import {membershipTiers} from '@roadside/core/content/kinds/membershipTiers'
import {CATALOGUES} from '@roadside/core/content/registry'
import {LANGUAGES} from '@roadside/core/language'
import {sql} from 'drizzle-orm'
import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest'
import * as z from 'zod/mini'

import {findMembershipTier, findProduct} from '../../src/catalogues/offers'
import {editCatalogue} from '../../src/catalogues/store'
import {appForFile} from '../support/app'

const NOW = '2027-03-05T10:00:00Z'
const app = await appForFile({seed: true, now: NOW})
afterEach(() => app.clock.set(NOW))

const list = async (name, language = 'en') =>
  (await app.guest.get(`/${name}`, {'accept-language': language})).body
const item = async (name, id, language?) => (await list(name, language)).find((it) => it.id === id)

describe.each(CATALOGUES)('$name', ({name, served}) => {
  test.each(LANGUAGES)('is served to a guest in %s, in its contract’s shape', async (language) => {
    const items = await list(name, language)
    expect(items.length).toBeGreaterThan(0)
    expect(z.parse(z.array(served), items)).toEqual(items)
    const hasWords = name !== 'roads'
    expect(/[Ђ-џ]/.test(JSON.stringify(items))).toBe(language === 'sr-Cyrl' && hasWords)
  })
})

test('an ETag answers 304 in its own language only', async () => {
  const {headers} = await app.guest.get('/cameras')
  expect(headers.get('vary')).toContain('Accept-Language, Accept-Encoding')
  const held = {'if-none-match': `"other", ${headers.get('etag')}`}

  const again = await app.guest.get('/cameras', held)
  expect([again.status, again.body]).toEqual([304, ''])
  expect(again.headers.get('etag')).toBe(headers.get('etag'))
  expect((await app.guest.get('/cameras', {...held, 'accept-language': 'sr'})).status).toBe(200)
})

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, gzip', 'gzip', gunzipSync],
  ['identity', undefined, (bytes) => bytes],
])('Accept-Encoding "%s" gets %s', async (accepted, encoding, decode) => {
  const headers = {'accept-encoding': accepted, 'accept-language': 'en'}
  const response = await new Promise((done) => get(`${app.url}/api/road-events`, {headers}, done))
  expect(response.headers['content-encoding']).toBe(encoding)
  expect(JSON.parse(decode(await buffer(response)))).toEqual(await list('road-events'))
})

test('an event is listed before it starts, and until the moment it ends', async () => {
  const {validFrom, validTo} = await item('road-events', 'works-ljig')
  expect(Date.parse(validFrom)).toBeGreaterThan(Date.parse(NOW))
  app.clock.set(validTo)
  expect(await item('road-events', 'works-ljig')).toBeUndefined()
  app.clock.advance(-1)
  expect(await item('road-events', 'works-ljig')).toBeDefined()
})

test('an ad is listed only while it runs', async () => {
  app.clock.advance(-3 * DAY_MS)
  expect((await list('ads')).map(({id}) => id)).toEqual(['inspection'])
  app.clock.advance(100 * DAY_MS)
  expect(await list('ads')).toEqual([])
})

test('a zone tells an unknown price or maximum from an unlimited stay', async () => {
  expect(await item('parking-zones', 'beograd-9114', 'sr-Cyrl')).toMatchObject({
    city: 'Београд',
    cityKey: 'beograd',
    pricePerSms: 120,
    minutesPerSms: 30,
    pricePerHour: 240,
    maxHours: 0.5,
    activeHours: 'пон–суб 07–22, нед 07–14',
    chargingHours: expect.arrayContaining([{weekday: 6, fromMinute: 420, toMinute: 840}]),
  })
  expect(await item('parking-zones', 'cacak-9321')).toMatchObject({
    pricePerHour: null,
    maxHours: null,
    unlimited: true,
    activeHours: '',
    chargingHours: null,
  })
  expect(await item('parking-zones', 'nis-9184')).toMatchObject({
    ticket: 'day',
    pricePerSms: 700,
    pricePerHour: null,
    unlimited: false,
  })
})

test('a sale reads an offer in both languages, with its price in para', async () => {
  expect((await findProduct(app.db, 'glass'))?.tiers[0]).toEqual({
    name: {sr: 'Основни', en: 'Basic'},
    description: {sr: 'Покриће до 40.000 RSD', en: 'Cover up to 40,000 RSD'},
    priceRsd: {para: 320_000},
  })
  expect(await findProduct(app.db, 'plus')).toBeUndefined()
  expect(await findMembershipTier(app.db, 'plus')).toMatchObject({pricePara: 690_000})
})

test('a write by another process shows by itself, and changes the ETag', async () => {
  const before = await app.guest.get('/membership-tiers')
  await editCatalogue(app.db, membershipTiers, async () => ({save: [], remove: ['premium']}))
  await expect.poll(() => list('membership-tiers'), {timeout: 20_000}).toHaveLength(2)
  const held = {'if-none-match': before.headers.get('etag')}
  expect((await app.guest.get('/membership-tiers', held)).status).toBe(200)
})

test('catalogues are served, and items still end, while the database fails', async () => {
  const warn = vi.spyOn(app.services.log, 'warn')
  await app.db.execute(sql`alter table catalogue_revisions rename to away`)
  onTestFinished(() => app.db.execute(sql`alter table away rename to catalogue_revisions`))
  await expect.poll(() => warn, {timeout: 20_000}).toHaveBeenCalled()

  expect(await list('cameras')).toHaveLength(18)
  app.clock.advance(40 * DAY_MS)
  expect((await list('ads')).map(({id}) => id)).toEqual(['inspection'])
})

test('the demo’s cameras have pictures and live streams, except for one dead stream', async () => {
  const cameras = await list('cameras')
  expect(cameras.filter(({online}) => !online)).toHaveLength(1)
  for (const {streamUrl, snapshotUrl, online} of cameras) {
    const picture = await fetch(app.url + snapshotUrl)
    expect([picture.status, picture.headers.get('content-type')]).toEqual([200, 'image/jpeg'])
    const playlist = await fetch(app.url + streamUrl)
    expect(playlist.status).toBe(online ? 200 : 404)
    if (!online) continue
    const lastSegment = (await playlist.text()).trim().split('\n').at(-1)
    const segment = await fetch(new URL(lastSegment, playlist.url))
    expect(new Uint8Array(await segment.arrayBuffer())[0]).toBe(0x47)
  }
})
