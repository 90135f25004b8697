import {i18n} from '@/lib/i18n'
import {useLanguageStore} from '@/stores/settings/language'
import {AREAS} from '@/translations'

const forms = (text) => (typeof text === 'string' ? [text] : Object.values(text))
const entries = Object.entries(AREAS).flatMap(([area, load]) =>
  Object.entries(load()).map(([key, {sr, en}]) => ({
    key: `${area}.${key}`,
    sr: forms(sr),
    en: forms(en),
  }))
)
const keysWhere = (isFaulty) => entries.filter(isFaulty).map(({key}) => key)

test('both languages fill the same blanks', () => {
  const blanks = (text) => String((text.match(/{{(?!count)\w+}}/g) ?? []).sort())
  expect(keysWhere(({sr, en}) => new Set([...sr, ...en].map(blanks)).size > 1)).toEqual([])
})

test('no Serbian word mixes the scripts, and no English text holds Cyrillic', () => {
  const mixed = /[a-z][Ѐ-ӿ]|[Ѐ-ӿ][a-z]|[čćšžđ]/i
  expect(keysWhere(({sr, en}) => mixed.test(sr.join()) || /[Ѐ-ӿ]/.test(en.join()))).toEqual([])
})

test('Latin is derived, with Serbian plurals, and leaves a driver’s own text alone', async () => {
  await useLanguageStore.save('sr-Latn')
  expect([1, 2, 5, 21].map((count) => i18n.t('home.expiresIn', {count}))).toEqual([
    'Ističe za 1 dan',
    'Ističe za 2 dana',
    'Ističe za 5 dana',
    'Ističe za 21 dan',
  ])
  expect(i18n.t('vehicles.savedAs', {plate: 'Ћ $t(help.send) <b>'})).toBe(
    'Čuva se kao Ћ $t(help.send) <b>'
  )
})
