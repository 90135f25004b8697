import {expect, test} from 'vitest'

import {describeRefusal} from '../../src/files/refusals'
import {findCard} from '../../src/members/cards'
import {shopForFile} from '../sales/shop'
import {HEADER, registerOf} from './register'

const shop = await shopForFile()
const {load, link, newCard} = registerOf(shop)
const refusalsOf = (text) =>
  load(text).catch(({refusals}) => refusals.map((refusal) => describeRefusal(refusal, 'en')))

test('a sheet as an office saves it loads, and a second run changes nothing', async () => {
  const file =
    '\ufeffЧланови\r\n\r\nБрој члана,Ime i prezime,Paket,Važi do,E-pošta,Datum rođenja\r\n' +
    "'000123,Ђорђе Пример,Plus,1.9.2027.,Dj@Example.com,29.2.1948.\r\n,,,,,\r\n123,B,basic,2027-01-01,,"
  expect(await load(file, {dryRun: true})).toMatchObject({added: ['000123', '123']})
  expect(await findCard(shop.db, '000123')).toBeUndefined()
  await load(file)
  expect(await findCard(shop.db, '000123')).toEqual({
    memberNumber: '000123',
    name: 'Ђорђе Пример',
    tier: 'plus',
    validTo: '2027-09-01',
    email: 'dj@example.com',
    birthDate: '1948-02-29',
    userId: null,
  })
  expect(await load(file)).toMatchObject({added: [], changed: [], unchanged: 2})
})

test('a column left out keeps its values, and an empty cell clears one', async () => {
  const number = await newCard()
  await load(`memberNumber;name;tier;validTo;email\n${number};A;basic;2028-01-01;`)
  expect(await findCard(shop.db, number)).toMatchObject({email: null, birthDate: '1968-03-05'})
})

test('one bad row refuses the file, and every cause is named', async () => {
  const rows = [
    '501;A;plus;1.1.2028;;',
    '501;A;plus;1.1.2028;;',
    '1,2E+11;A;gold;1/2/2028;x;5.3.68',
  ]
  expect(await refusalsOf([HEADER, ...rows].join('\n'))).toEqual(
    [
      /^Row 3, column memberNumber.*earlier row/,
      /^Row 4, column memberNumber.*make this column text/,
      /column tier/,
      /column validTo.*ambiguous/,
      /column email/,
      /column birthDate/,
    ].map((cause) => expect.stringMatching(cause))
  )
  expect(await findCard(shop.db, '501')).toBeUndefined()
})

test('numbers that a spreadsheet stripped of their zeros are refused', async () => {
  const number = await newCard()
  expect(await refusalsOf(`${HEADER}\n${Number(number)};A;plus;1.1.2028;;`)).toEqual([
    expect.stringMatching(new RegExp(`^Row 2.*lost its leading zeros.*${number}$`)),
  ])
})

test('rows that the file lacks go only when asked, and never while linked', async () => {
  const [left, linked] = [await newCard(), await newCard()]
  await link(await shop.newUser(), linked)
  const file = `${HEADER}\n900;A;plus;1.1.2028;;`
  expect((await load(file)).absent).toContain(left)
  expect(await findCard(shop.db, left)).toBeDefined()
  expect((await load(file, {remove: true})).absentButLinked).toEqual([linked])
  expect(await findCard(shop.db, left)).toBeUndefined()
  expect(await findCard(shop.db, linked)).toBeDefined()
})
