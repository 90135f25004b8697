import {expect, test} from 'vitest'

import {searchKey, toLatin, toPlainLatin} from '../src/script'

test.each([
  ['Љубовија', 'Ljubovija'],
  ['ЉУБОВИЈА', 'LJUBOVIJA'],
  ['КОЊ', 'KONJ'],
  ['Џеп и Њива', 'Džep i Njiva'],
  ['Ђорђе Ћирић, SMS 12', 'Đorđe Ćirić, SMS 12'],
  ['абвгдђежзијклљмнњопрстћуфхцчџш', 'abvgdđežzijklljmnnjoprstćufhcčdžš'],
])('%s in Latin is %s', (cyrillic, latin) => {
  expect(toLatin(cyrillic)).toBe(latin)
})

test('accents fold as Serbs type without them', () => {
  expect(toPlainLatin('Đorđe ĐURIĆ, Шабац, džip')).toBe('Djordje DJURIC, Sabac, dzip')
})

test('a town is found in either script, with or without accents', () => {
  const spellings = ['Чачак', 'Čačak', ' cacak ', 'C\u030cac\u030cak']
  expect(new Set(spellings.map(searchKey))).toEqual(new Set(['cacak']))
})
