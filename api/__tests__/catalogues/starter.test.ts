import {expect, test} from 'vitest'

import {loadStarterContent} from '../../src/catalogues/starter/starterContent'
import {appWithStaff} from './staff'

const {app, list, replace, update} = await appWithStaff()

const load = () =>
  loadStarterContent(app.db, {author: {kind: 'import', name: null}, now: app.services.now()})
const page = async (query = '', language = 'sr') =>
  (await app.server.inject({url: `/privacy${query}`, headers: {'accept-language': language}})).body

test('a server with no content shows the draft of the notice, in the reader’s language', async () => {
  expect(await page()).toContain('<h2>Ovo je nacrt</h2>')
  expect(await page('', 'de, en-GB;q=0.8')).toContain('<h2>This is a draft</h2>')
  expect(await page('?lang=sr-Cyrl', 'en')).toContain('<h2>Ово је нацрт</h2>')
  expect(await page('?lang=<b>')).toContain('<html lang="sr-Latn">')
})

test('starter content invents no wait, and adds nothing of a sort that staff already keep', async () => {
  await update('road-events', 'id,kind,title,lat,lon\nours,toll,Naša,44,20')
  await load()
  await expect.poll(() => list('privacy-notice'), {timeout: 20_000}).not.toEqual([])

  const [ours, ...crossings] = await list('road-events')
  expect(ours.id).toBe('ours')
  expect(crossings).toContainEqual(expect.objectContaining({id: 'horgos-exit'}))
  for (const crossing of crossings) {
    expect(crossing).toMatchObject({kind: 'border', waitCarMin: null, waitTruckMin: null})
  }
  expect(await list('parking-zones')).toContainEqual(expect.objectContaining({shortNumber: '9111'}))
  expect((await load()).flatMap(({added}) => added)).toEqual([])
})

test('the page shows what staff wrote, as text', async () => {
  await replace('privacy-notice', [
    {id: 'a', title: '<i>Naše', body: 'Uvod\n\n- <script>\n- drugo'},
  ])
  const html = await page()
  expect(html).toContain(
    '<h2>&lt;i&gt;Naše</h2><p>Uvod</p><ul><li>&lt;script&gt;</li><li>drugo</li></ul>'
  )
  expect(html).not.toContain('nacrt')
})
