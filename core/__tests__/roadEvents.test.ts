import {describe, expect, it} from 'vitest'

import {alphabetKey} from '../src/alphabet'
import {orderEvents} from '../src/roadEvents'
import {listingsAt} from '../src/roads/listings'
import {isInForce} from '../src/validity'

const NOON = Date.parse('2027-03-05T12:00:00Z')
const event = (title, fields = {}) => ({
  title,
  lat: 44,
  lon: 20,
  validFrom: null,
  validTo: null,
  ...fields,
})
const titles = (events) => events.map(({title}) => title)
const byName = (names) =>
  titles(
    orderEvents(
      names.map((name) => event(name)),
      null
    )
  )

describe('validity', () => {
  const events = [
    event('open'),
    event('ended', {validTo: '2027-03-05T12:30:00+01:00'}),
    event('ends now', {validTo: '2027-03-05T12:00:00Z'}),
    event('ends later', {validFrom: '2027-03-05T12:00:00Z', validTo: '2027-03-05T12:00:01Z'}),
    event('future', {validFrom: '2027-03-06T00:00:00Z'}),
  ]

  it('hides what has ended and keeps what is to come', () => {
    expect(titles(listingsAt(events, NOON))).toEqual(['open', 'ends later', 'future'])
  })

  it('holds from the start up to the end', () => {
    expect(titles(events.filter((item) => isInForce(item, NOON)))).toEqual(['open', 'ends later'])
  })

  it('gives the same list until an event ends', () => {
    expect(listingsAt(events, NOON + 999)).toBe(listingsAt(events, NOON))
    expect(titles(listingsAt(events, NOON + 1000))).toEqual(['open', 'future'])
  })

  it('brings an event back when a clock that was fast is set right', () => {
    listingsAt(events, NOON + 1000)
    expect(titles(listingsAt(events, NOON + 999))).toEqual(['open', 'ends later', 'future'])
  })
})

describe('order', () => {
  it.each([
    'Cvetke Čačak Ćuprija Dušanovac Džep Đala Ečka Lučani Ljig Nuštar Njegoševo Surčin Šid Zvornik Žabalj',
    'Врање Гроцка Душановац Ђала Ечка Жабаљ Зворник Ириг Јагодина Лучани Љиг Ниш Његошево Тутин Ћуприја Ужице Хоргош Чачак Џеп Шид',
    'A2 a3 A10',
  ])('follows the alphabet of the script: %s', (names) => {
    expect(byName(names.split(' ').reverse())).toEqual(names.split(' '))
  })

  it.each([
    ['sr-Latn', 'a b c č ć d dž đ e f g h i j k l lj m n nj o p r s š t u v z ž'.split(' ')],
    ['sr-Cyrl', [...'абвгдђежзијклљмнњопрстћуфхцчџш']],
  ])('agrees with ICU on every pair of letters in %s', (locale, letters) => {
    const words = letters.flatMap((first) => letters.map((second) => first + second))
    const keys = words.sort(new Intl.Collator(locale).compare).map(alphabetKey)
    expect(keys).toEqual([...keys].sort())
  })

  it('puts the nearest first, and one spot’s events by name', () => {
    const events = [
      event('A', {lat: 46}),
      event('Z, ulaz'),
      event('Z, izlaz'),
      event('M', {lat: 45}),
    ]
    expect(titles(orderEvents(events, {lat: 43, lon: 20}))).toEqual([
      'Z, izlaz',
      'Z, ulaz',
      'M',
      'A',
    ])
  })
})
