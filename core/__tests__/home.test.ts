import {describe, expect, test} from 'vitest'

import {nowCards, unfoldedCards} from '../src/home/nowCards'
import {roadDigest} from '../src/home/roadDigest'
import {listingsAt} from '../src/roads/listings'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const inHours = (hours) => new Date(NOW + hours * 3_600_000).toISOString()

describe('the "now" cards', () => {
  const NOTHING = {helpHistory: [], parking: [], plates: [], dismissed: []}
  const kinds = (situation, now = NOW) =>
    nowCards({...NOTHING, ...situation}, now).map(({kind, need}) => need ?? kind)
  const payment = (fields) => ({
    policyId: 'a',
    status: 'failed',
    failure: 'refused',
    createdAt: inHours(-1),
    ...fields,
  })
  const policy = (fields) => ({
    id: 'a',
    productId: 'casco',
    category: 'vehicle',
    insuredName: 'Ime',
    plate: null,
    status: 'failed',
    startDate: '2026-02-01',
    endDate: '2027-02-01',
    ...fields,
  })
  const expiring = {status: 'active', validTo: '2027-01-26'}

  test('come most urgent first', () => {
    const everything = {
      policies: [policy({id: 'b', status: 'paid'}), policy()],
      membership: expiring,
      payments: [payment()],
      parking: [{status: 'active', endsAt: inHours(1)}],
      helpHistory: [{sentAt: inHours(-1)}, {sentAt: inHours(-2)}],
      offersReminders: true,
    }
    expect(kinds(everything)).toEqual([
      'help',
      'parking',
      'refused',
      'membership',
      'policy',
      'reminders',
    ])
    const unfolded = unfoldedCards(nowCards({...NOTHING, ...everything}, NOW))
    expect(unfolded.map(({kind}) => kind)).toEqual(['help', 'parking', 'payment'])
  })

  test('stay dismissed until there is news: a week before the end, and after it', () => {
    const dismissed = []
    const daysShown = []
    for (let day = 0; day < 30; day++) {
      const cards = nowCards({...NOTHING, membership: expiring, dismissed}, NOW + day * 86_400_000)
      if (cards.length > 0) daysShown.push(day)
      dismissed.push(...cards.map(({key}) => key))
    }
    expect(daysShown).toEqual([0, 13, 21])
  })

  test('offer the last zone again as its time runs out, while the car is still the driver’s', () => {
    const lastParking = {plate: 'BG123AB', startedAt: inHours(0), endsAt: inHours(1)}
    const after = (minutes, plates = ['BG123AB']) =>
      kinds(
        {parking: minutes < 60 ? [lastParking] : [], lastParking, plates},
        NOW + minutes * 60_000
      )
    expect([after(49), after(50), after(60), after(60, [])]).toEqual([
      ['parking'],
      ['parking', 'parkAgain'],
      ['parkAgain'],
      [],
    ])
  })

  test('are absent when nothing is known, or nothing is pressing', () => {
    expect(kinds({})).toEqual([])
    const calm = {
      helpHistory: [{sentAt: inHours(-5)}],
      membership: {status: 'active', validTo: '2027-02-06'},
      policies: [policy({status: 'paid', endDate: '2027-02-06'})],
    }
    expect(kinds(calm)).toEqual([])
    expect(kinds(calm, Date.parse('2027-01-06T23:00:00Z'))).toEqual(['membership', 'policy'])
  })

  test.each([
    [{status: 'created', failure: null, cardSubmitted: false}, ['unfinished']],
    [{status: 'created', failure: null, cardSubmitted: true}, ['checking']],
    [{failure: 'expired'}, ['unfinished']],
    [{failure: 'cancelled'}, []],
    [{givenUp: true}, []],
    [{status: 'refunded'}, []],
    [{createdAt: inHours(-73)}, []],
  ])('for a payment that is %j are %j', (fields, expected) => {
    expect(kinds({payments: [payment(fields)]})).toEqual(expected)
  })

  test('drop a refusal once it is paid on retry, or its policy is given up', () => {
    expect(kinds({payments: [payment({status: 'captured'}), payment()]})).toEqual([])
    expect(kinds({payments: [payment()], policies: []})).toEqual([])
  })

  test('say one thing about a membership whose renewal was refused', () => {
    expect(kinds({membership: expiring, payments: [payment({policyId: null})]})).toEqual([
      'refused',
    ])
  })
})

describe('the road digest', () => {
  const event = (id, kind, fields) => ({
    id,
    kind,
    title: id,
    lat: 44,
    lon: 20,
    validFrom: null,
    validTo: null,
    waitCarMin: null,
    updatedAt: inHours(0),
    ...fields,
  })
  const events = [
    event('short', 'border', {waitCarMin: 10}),
    event('unknown', 'border'),
    event('long', 'border', {waitCarMin: 240}),
    event('middling', 'border', {waitCarMin: 45}),
    event('old', 'border', {waitCarMin: 300, waitCarAt: inHours(-72)}),
    event('fog', 'condition', {lat: 48, updatedAt: inHours(-9)}),
    event('far', 'condition', {closed: true, lat: 46, updatedAt: inHours(-1)}),
    event('near', 'roadwork', {updatedAt: inHours(-3)}),
    event('between', 'trafficStop', {lat: 45, updatedAt: inHours(-2)}),
    event('over', 'condition', {validTo: inHours(-1)}),
    event('planned', 'condition', {validFrom: inHours(1)}),
    event('toll', 'toll'),
  ]
  const ids = (list) => list.map(({id}) => id)
  const digestOf = (all, from, now) => roadDigest(listingsAt(all, now), from, now)

  test('has the longest waits, the nearest incidents and the closures in force', () => {
    const {waits, incidents, closures} = digestOf(events, {lat: 44, lon: 20}, NOW)
    expect([ids(waits), ids(incidents), closures]).toEqual([
      ['long', 'middling'],
      ['near', 'between', 'far'],
      2,
    ])
  })

  test('counts a closed crossing once, and headlines no wait at it', () => {
    const {waits, closures} = digestOf(
      [
        event('Horgoš', 'border', {closed: true}),
        event('Horgoš, izlaz', 'border', {waitCarMin: 90}),
        event('Vatin, izlaz', 'border', {closed: true}),
        event('Vatin, ulaz', 'border', {closed: true}),
        event('Šid, izlaz', 'border', {closed: true}),
        event('Šid, ulaz', 'border', {waitCarMin: 20}),
      ],
      null,
      NOW
    )
    expect([ids(waits), closures]).toEqual([['Šid, ulaz'], 3])
  })

  test('has the newest incidents without a position', () => {
    expect(ids(digestOf(events, null, NOW).incidents)).toEqual(['far', 'between', 'near'])
  })
})
