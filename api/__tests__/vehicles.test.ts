import {randomUUID} from 'node:crypto'

import {MAX_VEHICLES} from '@roadside/core/contract/vehicles'
import {expect, test} from 'vitest'

import {appForFile} from './support/app'

const app = await appForFile()
const plates = async (member) => (await member.get('/vehicles')).body.map(({plate}) => plate)

test('a vehicle is added, edited and deleted', async () => {
  const member = await app.newUser()
  const {status, body} = await member.post('/vehicles', {plate: 'ша 045-кл', nickname: ' Kombi '})
  expect(status).toBe(201)
  expect(body).toMatchObject({
    plate: 'ŠA045KL',
    nickname: 'Kombi',
    foreign: false,
    userId: member.user.id,
  })

  const edited = await member.put(`/vehicles/${body.id}`, {plate: 'm-ab 1', foreign: true})
  expect(edited.body).toEqual({...body, plate: 'MAB1', nickname: null, foreign: true})
  expect((await member.get('/vehicles')).body).toEqual([edited.body])

  expect((await member.delete(`/vehicles/${body.id}`)).status).toBe(204)
  expect(await plates(member)).toEqual([])
})

test('a PUT keeps a description that it does not mention', async () => {
  const member = await app.newUser()
  const {body} = await member.post('/vehicles', {plate: 'BG123AB', description: 'sivi Golf'})
  const put = async (more) =>
    (await member.put(`/vehicles/${body.id}`, {plate: 'BG124AB', ...more})).body.description
  expect([await put({}), await put({description: null})]).toEqual(['sivi Golf', null])
})

test('an invalid plate is refused with its cause', async () => {
  const member = await app.newUser()
  const {body} = await member.post('/vehicles', {plate: 'bg 12 a'}, {'accept-language': 'sr-Latn'})
  expect(body.errors).toEqual([
    {field: 'plate', detail: 'Srpska oznaka ima od 3 do 5 cifara, na primer BG123AB.'},
  ])
})

test('a repeated POST answers the stored vehicle and undoes no edit', async () => {
  const member = await app.newUser()
  const vehicle = {id: randomUUID(), plate: 'BG123AB'}
  const answers = await Promise.all([1, 2, 3].map(() => member.post('/vehicles', vehicle)))
  expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 201])
  await member.put(`/vehicles/${vehicle.id}`, {plate: 'BG999AB'})
  expect((await member.post('/vehicles', vehicle)).body.plate).toBe('BG999AB')
  expect(await plates(member)).toEqual(['BG999AB'])
})

test('a deleted vehicle stays deleted, and its plate is free again', async () => {
  const member = await app.newUser()
  const vehicle = {id: randomUUID(), plate: 'BG123AB'}
  await member.post('/vehicles', vehicle)
  await member.delete(`/vehicles/${vehicle.id}`)
  expect((await member.post('/vehicles', vehicle)).status).toBe(404)
  expect((await member.put(`/vehicles/${vehicle.id}`, vehicle)).status).toBe(404)
  expect((await member.delete(`/vehicles/${vehicle.id}`)).status).toBe(204)
  expect(await plates(member)).toEqual([])
  expect((await member.post('/vehicles', {plate: 'BG123AB'})).status).toBe(201)
})

test('a plate is saved once for an account', async () => {
  const [member, other] = [await app.newUser(), await app.newUser()]
  const first = (await member.post('/vehicles', {plate: 'BG123AB'})).body
  const second = (await member.post('/vehicles', {plate: 'NS123AB'})).body
  const duplicate = {status: 409, type: '/problems/duplicate-plate', vehicleId: first.id}
  expect((await member.post('/vehicles', {plate: 'bg 123 ab'})).body).toMatchObject(duplicate)
  expect((await member.put(`/vehicles/${second.id}`, {plate: 'BG123AB'})).body).toMatchObject(
    duplicate
  )
  expect(
    (await member.put(`/vehicles/${first.id}`, {plate: 'BG123AB', nickname: 'A'})).status
  ).toBe(200)
  expect((await other.post('/vehicles', {plate: 'BG123AB'})).status).toBe(201)
})

test('the limit holds under parallel requests', async () => {
  const member = await app.newUser()
  const answers = await Promise.all(
    Array.from({length: MAX_VEHICLES + 2}, (_, index) =>
      member.post('/vehicles', {plate: `BG${100 + index}AB`})
    )
  )
  expect(answers.filter(({body}) => body.type === '/problems/too-many-vehicles')).toHaveLength(2)
  expect(await plates(member)).toHaveLength(MAX_VEHICLES)
})

test('a PATCH changes only what it names, and checks a plate as a POST does', async () => {
  const member = await app.newUser()
  const {body} = await member.post('/vehicles', {plate: 'BG123AB', nickname: 'Golf'})
  const patch = (edit) => member.patch(`/vehicles/${body.id}`, edit)
  expect((await patch({plate: 'ns 456-cd'})).body).toEqual({...body, plate: 'NS456CD'})
  expect((await patch({nickname: null})).body).toEqual({...body, plate: 'NS456CD', nickname: null})
  expect((await patch({plate: 'MAB1'})).body.errors).toMatchObject([{field: 'plate'}])
  await member.delete(`/vehicles/${body.id}`)
  expect((await patch({nickname: 'Golf'})).status).toBe(404)
})
