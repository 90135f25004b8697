import {eq} from 'drizzle-orm'
import {extractText} from 'unpdf'
import {expect, test} from 'vitest'

import {catalogueItems} from '../../src/catalogues/tables'
import {CASCO, problem, shopForFile} from './shop'

const shop = await shopForFile()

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
