import {randomUUID} from 'node:crypto'

import {CASCO, type Shop} from '../sales/shop'
import {PASSWORD} from '../support/client'

/** A body that each signed-in write accepts. `id` goes wherever it names a record. */
export function validBodies(shop: Shop, id: string = randomUUID()): Record<string, object> {
  return {
    'PATCH /me': {displayName: 'Ime Prezime', language: 'en'},
    'PUT /me/password': {currentPassword: PASSWORD, newPassword: PASSWORD},
    'PUT /me/reminders': {byMail: true},
    'POST /vehicles': {id, plate: 'NS456CD', nickname: 'Kombi'},
    'PUT /vehicles/{id}': {plate: 'NI789EF'},
    'PATCH /vehicles/{id}': {nickname: 'Golf'},
    'POST /help-requests': {
      id,
      type: 'towing',
      channel: 'sms',
      lat: 44.8125,
      lon: 20.4612,
      accuracyM: 12,
      place: '',
      note: 'guma',
      plate: 'NS456CD',
      text: 'HELP TOWING LAT 44.81250 LON 20.46120 ACC 12m NS456CD guma',
      sentAt: '2027-03-05T09:00:00Z',
    },
    'POST /policies': {id, ...CASCO, startDate: shop.today()},
    'PATCH /policies/{id}': {startDate: shop.today()},
    'POST /payments': {purpose: 'insurance', policyId: id},
  }
}

/** A member with a record of every kind, in its finished and its open state, and their ids. */
export async function memberWithRecords(shop: Shop) {
  const member = await shop.newUser()
  const add = async (path, change = {}) =>
    (await member.post(path, {...validBodies(shop)[`POST ${path}`], ...change})).body.id
  const policies = [await add('/policies'), await add('/policies', {plate: 'NS456CD'})]
  const [paid, open] = [
    await shop.checkOut(member, policies[0]),
    await shop.checkOut(member, policies[1]),
  ]
  const membership = await shop.join(member)
  for (const checkout of [paid, membership]) await shop.pay(checkout)

  const ids: Record<string, string[]> = {
    vehicles: [await add('/vehicles')],
    'help-requests': [await add('/help-requests')],
    policies,
    payments: [paid, open, membership].map(({paymentId}) => paymentId),
  }
  return {...member, ids}
}
