import {expect, test} from 'vitest'

import {BLANK_DETAILS} from '../src/contract/vehicles'
import {retryDelayMs, withOutbox, withoutStaleRefusals} from '../src/outbox'

const golf = {...BLANK_DETAILS, id: 'golf', userId: 'mira', createdAt: '', plate: 'BG111AA'}
const edit = (id, details, refusal = null) => ({
  id,
  userId: 'mira',
  refusal,
  change: {kind: 'saveVehicle', record: {...golf, ...details}, fields: Object.keys(details)},
})

test('an unsent edit covers only the fields that it changed', () => {
  const records = {vehicles: [{...golf, plate: 'BG112AA'}], history: []}
  expect(withOutbox(records, [edit('1', {nickname: 'Golf'})]).vehicles).toEqual([
    {...golf, plate: 'BG112AA', nickname: 'Golf'},
  ])
})

test('a refused edit keeps the fields that no later edit changed, and goes with the last', () => {
  const refused = edit('1', {plate: 'BG222AA', nickname: 'Fića'}, {status: 409})
  const outbox = [refused, edit('2', {nickname: 'Golf'})]
  expect(withoutStaleRefusals(outbox)[0].change.fields).toEqual(['plate'])
  const corrected = withoutStaleRefusals([...outbox, edit('3', {plate: 'BG333AA'})])
  expect(corrected.map(({id}) => id)).toEqual(['2', '3'])
})

test.each([
  [1, 5, 10],
  [2, 10, 20],
  [5000, 150, 300],
])('after %i failed runs the next comes in %i to %i s', (runs, least, most) => {
  expect([retryDelayMs(runs, 0), retryDelayMs(runs, 1)]).toEqual([least * 1000, most * 1000])
})
