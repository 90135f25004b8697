import {HOUR_MS} from '@roadside/core/calendar'
import {eq} from 'drizzle-orm'
import {extractText} from 'unpdf'
import {expect, test} from 'vitest'

import {catalogueItems} from '../../src/catalogues/tables'
import {policies} from '../../src/sales/tables'
import {CASCO, problem, shopForFile} from './shop'

const STAFF_TOKEN = 's'.repeat(32)
const shop = await shopForFile({staffToken: STAFF_TOKEN})

async function certificateOf(insuredName: string, language: string) {
  const {buyer, id, checkout, policy} = await shop.atCardPage({insuredName, plate: 'ČA123ĐŽ'})
  await shop.pay(checkout)
  const {headers, bytes} = await buyer.get(`/policies/${id}/certificate`, {
    'accept-language': language,
  })
  expect(headers.get('content-type')).toBe('application/pdf')
  const {text} = await extractText(new Uint8Array(bytes), {mergePages: true})
  return {text, bytes, policy: await policy(), order: shop.orderOf(checkout)}
}

test.each([
  ['sr-Cyrl', 'Ђурђа Љубичић', 'Потврда о осигурању', '5. 3. 2027. – 5. 3. 2028.'],
  ['sr-Latn', 'Đurđa Čačić-Žižić', 'Potvrda o osiguranju', '8.900,00 RSD'],
  ['en', 'Όνομα O’Prezime', 'Certificate of insurance', 'gives no cover'],
])('in %s it spells %s right, in a font that it carries', async (language, name, ...words) => {
  const {text, bytes, policy, order} = await certificateOf(name, language)
  for (const fact of [name, 'ČA123ĐŽ', policy.policyNumber, order.orderId, ...words]) {
    expect(text).toContain(fact)
  }
  expect(bytes.includes('/FontFile2')).toBe(true)
  expect(bytes.includes('Helvetica')).toBe(false)
})

test('a name in a script that the font lacks is spelled in Latin', async () => {
  expect((await certificateOf('名字', 'en')).text).toContain('Insured MingZi')
})

test('an unpaid policy has none', async () => {
  const {buyer, id} = await shop.atCardPage()
  expect(await buyer.get(`/policies/${id}/certificate`)).toMatchObject(
    problem(409, 'no-certificate')
  )
})

test('the mail names both companies, and carries the certificate with its terms', async () => {
  const {buyer, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout)
  const [{text, attachments}] = await shop.mailsTo(buyer)
  expect(attachments[0].filename).toBe(`${(await policy()).policyNumber}.pdf`)
  const pdf = new Uint8Array(Buffer.from(attachments[0].content, 'base64'))
  const printed = (await extractText(pdf, {mergePages: true})).text
  expect(printed).toContain('Report damage within three days')
  for (const fact of [
    'Demo Insurance',
    'Demo Drivers’ Association',
    '000000002',
    '+44 7700 900303',
  ]) {
    expect(text).toContain(fact)
    expect(printed).toContain(fact)
  }
})

test('with no insurer named, no policy is sold, and the rest goes on', async () => {
  const {buyer, id, checkout} = await shop.atCardPage()
  await shop.pay(checkout)
  const removed = await shop.db
    .delete(catalogueItems)
    .where(eq(catalogueItems.catalogue, 'companies'))
    .returning()
  expect(await buyer.post('/policies', {...CASCO, startDate: shop.today()})).toMatchObject(
    problem(503, 'purchases-unavailable', {detail: expect.stringContaining('insurer')})
  )
  expect((await buyer.get(`/policies/${id}/certificate`)).status).toBe(200)
  await shop.join(buyer)
  await shop.db.insert(catalogueItems).values(removed)
})

test('a policy follows its own insurer’s details, and never passes to another', async () => {
  const [sold, earlier] = [await shop.atCardPage(), await shop.atCardPage()]
  for (const {checkout} of [sold, earlier]) await shop.pay(checkout)
  await shop.db.update(policies).set({insurer: null}).where(eq(policies.id, earlier.id))
  await shop.wait(HOUR_MS)
  async function printed({buyer, id}) {
    const {bytes} = await buyer.get(`/policies/${id}/certificate`, {'accept-language': 'en'})
    return (await extractText(new Uint8Array(bytes), {mergePages: true})).text
  }
  async function changeInsurer(change) {
    const staff = shop.withToken(STAFF_TOKEN)
    expect((await staff.patch('/staff/companies', [{id: 'insurer', ...change}])).status).toBe(200)
  }

  await changeInsurer({claimsPhone: '+44 7700 900999', taxNumber: '000000009'})
  expect(await printed(sold)).toContain('+44 7700 900999')

  const other = {name: {sr: 'Друго', en: 'Other Mutual'}, registrationNumber: '00000009'}
  await changeInsurer(other)
  await shop.wait(HOUR_MS)
  for (const held of [sold, earlier]) {
    expect(await printed(held)).toMatch(/Demo Insurance.*\+44 7700 900302/s)
    expect(await printed(held)).not.toMatch(/Other Mutual|900999/)
    expect((await held.policy()).insurer.registrationNumber).toBe('00000002')
  }
  await sold.buyer.post(`/policies/${sold.id}/withdraw`)
  expect((await shop.mailsTo(sold.buyer)).at(-1).text).toMatch(/returned.*Demo Insurance/s)

  const later = await shop.atCardPage()
  await shop.pay(later.checkout)
  expect(await printed(later)).toContain('Other Mutual')
})
