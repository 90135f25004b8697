import {extractText} from 'unpdf'
import {expect, test} from 'vitest'

import {problem, shopForFile} from './shop'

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
