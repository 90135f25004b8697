import {describe, expect, test} from 'vitest'

import {MAX_ITEMS} from '../../src/catalogues/store'
import {appWithStaff} from './staff'

const {list, replace} = await appWithStaff()

const HEADER = 'id,kind,titleSr,titleEn,lat,lon,validTo,waitCarMin'
const ROW = 'a,border,"Čačak, most",Bridge,43.891,20.35,2027-03-05T13:00:00Z,30'
const refusalsOf = async (name, file) =>
  (await replace(name, file)).body.errors.map(({detail}) => detail)

describe('a file as an office saves it means the same as a clean one', () => {
  const OFFICE_ROW = 'a;Border;Čačak, most;Bridge;43,891;20,35;5.3.2027. 14:00;30,0'
  test.each(
    Object.entries({
      'semicolons, decimal commas and Belgrade time': `${HEADER.replaceAll(',', ';')}\n${OFFICE_ROW}`,
      tabs: `${HEADER.replaceAll(',', '\t')}\n${OFFICE_ROW.replaceAll(';', '\t')}`,
      'a BOM and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
      'header case and spaces': `ID, Kind ,TITLE,title_en,Lat,Lon,Valid to,wait car min\n${ROW}`,
      'a title and empty rows': `Stanje na "putevima", mart,,\n\n${HEADER}\n,,,,,,,\n\n${ROW}\n \n`,
      'empty columns at the edges': `,${HEADER},,\n,${ROW},,`,
      'decomposed accents': `${HEADER}\n${ROW.normalize('NFD')}`,
    })
  )('%s', async (_, file) => {
    await replace('road-events', `${HEADER}\n${ROW}`)
    expect((await replace('road-events', file)).body).toMatchObject({changed: [], unchanged: 1})
  })
})

test('a column of staff notes is ignored, and the answer says so', async () => {
  const {body} = await replace('road-events', `${HEADER},Напомена\n${ROW},proveriti`)
  expect(body.ignoredColumns).toEqual(['Напомена'])
})

const withEnd = (date) => [{id: 'a', kind: 'toll', title: 'A', lat: 44, lon: 20, validTo: date}]

test.each([
  ['5. 7. 2027. 14.00', '2027-07-05T12:00:00.000Z'],
  ['05.12.2027 9:05:30', '2027-12-05T08:05:30.000Z'],
  ['5. мај 2027. 14:00', '2027-05-05T12:00:00.000Z'],
  ['5.4.2027.', '2027-04-05T21:59:59.000Z'],
  ['5.4.2027. 24:00', '2027-04-05T22:00:00.000Z'],
  ['25/12/2027 00:30', '2027-12-24T23:30:00.000Z'],
  ['12/25/2027 2:00 PM', '2027-12-25T13:00:00.000Z'],
  ['2027-10-31 02:30+01:00', '2027-10-31T01:30:00.000Z'],
])('the end "%s" is %s', async (written, instant) => {
  await replace('road-events', withEnd(written))
  expect(await list('road-events')).toMatchObject([{validTo: instant}])
})

test.each([
  ['3/5/2027', 'day or the month'],
  ['31.10.2027. 02:30', 'comes twice'],
  ['28.3.2027. 02:30', 'does not exist'],
  ['29.2.2027.', 'not a valid date'],
  ['5.3.27.', 'not a valid date'],
  ['5.3.2027. 14:60', 'not a valid date'],
  [46451, 'not a valid date'],
])('the end "%s" is refused: %s', async (written, cause) => {
  expect(await refusalsOf('road-events', withEnd(written))).toEqual([
    expect.stringContaining(cause),
  ])
})

const zone = (fields) => [{id: 'a', city: 'Niš', zoneName: 'I', shortNumber: 9181, ...fields}]

test.each([
  [{pricePerSms: '1.200,50 RSD'}, {pricePerSms: 1200.5}],
  [{pricePerSms: '1,200.50'}, {pricePerSms: 1200.5}],
  [{pricePerSms: '1 200'}, {pricePerSms: 1200}],
  [{pricePerSms: 0, minutesPerSms: 60}, {pricePerHour: 0}],
  [{maxMinutes: 'Неограничено'}, {unlimited: true, maxHours: null}],
  [{activeHours: 'Pon - Pet 7:30-21; subota 00-24h'}, {activeHours: 'Mon–Fri 07:30–21, Sat 00–24'}],
])('a zone with %j is served with %j', async (written, served) => {
  await replace('parking-zones', zone(written))
  expect(await list('parking-zones')).toMatchObject([served])
})

test.each([
  [{pricePerSms: '1.200'}, 'thousands or decimals'],
  [{pricePerSms: 10.005}, 'at most two decimals'],
  [{maxMinutes: 2, minutesPerSms: 60}, 'given in minutes'],
  [{activeHours: 'Mon-Fri 21-07'}, 'charging hours'],
  [{shortNumber: '9181?body=x'}, 'only digits'],
  [{city: '??? ???'}, 'question marks'],
  [{city: 'Ni\0š'}, 'cannot be stored'],
  [{city: {en: 'Nish'}}, 'no Serbian text'],
  [{price: 60}, 'column price: There is no such field'],
])('a zone with %j is refused: %s', async (written, cause) => {
  expect(await refusalsOf('parking-zones', zone(written))).toEqual([expect.stringContaining(cause)])
})

test('every refusal is named with its spreadsheet row, column and cause', async () => {
  const file = [
    'Izveštaj',
    'ID;Kind;Title;Lat;Lon;Valid from;Valid to',
    'a;toll;"Two lines\n";44;20;;',
    '',
    'b;bridge;B;20,4;44,8;;',
    'a;toll;Again;44;20;;',
    'c;toll;C;44;20;2.1.2028.;1.1.2028.',
    'd;toll;D;44;20',
    'e;toll;E; and more;44;20;;1.1.2028.',
  ].join('\n')
  const starts = [
    'Row 5, column Kind, "bridge": The allowed values are',
    'Row 5, column Lat, "20,4": Latitude and longitude are swapped',
    'Row 5, column Lon, "44,8": Latitude and longitude are swapped',
    'Row 6, column ID, "a": An earlier row has the same id',
    'Row 7, column Valid to: The end must come after the start',
    'Row 8: The row has fewer cells',
    'Row 9, column 8, "1.1.2028.": This cell has no column name',
  ]
  expect(await refusalsOf('road-events', file)).toEqual(
    starts.map((start) => expect.stringContaining(start))
  )

  const {body} = await replace('road-events', file, {'accept-language': 'sr-Latn'})
  expect(body).toMatchObject({type: '/problems/file-refused', faultCount: 7})
  expect(body.errors[1].detail).toContain('Red 5, kolona Lat, "20,4": Geografska širina i dužina')
})

test.each([
  ['nothing', '', 'never wipes'],
  ['only a header', `${HEADER}\n,,,,\n`, 'never wipes'],
  ['an empty list', '[]', 'never wipes'],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'not UTF-8'],
  ['no header', ROW, 'No row names the columns'],
  ['a header sorted under its data', `${ROW}\n${HEADER}\n${ROW}`, 'Row 1: This row of data'],
  ['a misspelt column', `${HEADER}s\n${ROW}`, 'column waitCarMins: There is no such column'],
  ['a column twice', `${HEADER},title\n${ROW},B`, 'column title: This column appears twice'],
  [
    'a missing column',
    'id,kind,title,lat\na,toll,A,44\nb,toll,B,44',
    'column lon: This column is missing',
  ],
  [
    'an unclosed quote',
    `${HEADER}\n${ROW}\nb,toll,"B,,44,20,,\n${ROW}`,
    'Row 3, column titleSr: A quotation',
  ],
  ['broken JSON', '[\n{"id": "a",}\n]', 'line 2'],
  ['a JSON object', '{"id": "a"}', 'A JSON list is expected'],
  ['too many rows', `${HEADER}\n${'a,,,,,,,\n'.repeat(MAX_ITEMS + 1)}`, 'at most 100,000 rows'],
])('a file with %s is refused', async (_, file, cause) => {
  expect(await refusalsOf('road-events', file)).toEqual([expect.stringContaining(cause)])
})

test('an ad’s link must be https, and a camera’s address https or local', async () => {
  for (const linkUrl of ['http://example.com', 'javascript:void(0)', '/offer']) {
    expect(await refusalsOf('ads', [{id: 'a', title: 'A', linkUrl}])).toEqual([
      expect.stringContaining('https://'),
    ])
  }
  const camera = {id: 'a', name: 'A', group: 'border', lat: 44, lon: 20}
  const addresses = {streamUrl: '//example.com/a.m3u8', snapshotUrl: '/\\example.com/a.jpg'}
  expect(await refusalsOf('cameras', [{...camera, ...addresses}])).toHaveLength(2)
})

test('a refusal inside a product is named by its path', async () => {
  const product = (...tiers) => [
    {id: 'p', name: 'P', category: 'travel', coverage: ['C'], terms: 'T', tiers},
  ]
  expect(
    await refusalsOf(
      'insurance-products',
      product({name: 'A', priceRsd: 1}, {name: 'B', priceRsd: 0})
    )
  ).toEqual([expect.stringContaining('Row 1, column tiers.2.priceRsd, "0"')])
  expect(
    await refusalsOf(
      'insurance-products',
      product({name: 'Плус', priceRsd: 1}, {name: 'Plus', priceRsd: 2})
    )
  ).toEqual([expect.stringContaining('same name')])
  expect(await refusalsOf('insurance-products', product())).toEqual([
    expect.stringContaining('A list of 1 to'),
  ])
  expect(await refusalsOf('insurance-products', 'id,name\np,P')).toEqual([
    expect.stringContaining('only as JSON'),
  ])
})
