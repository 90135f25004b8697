import {expect, test} from 'vitest'

import {typedText} from '../src/contract/fields'
import {explainRefusal, refusal} from '../src/refusal'

test('two refusals with one English sentence keep their own Serbian', () => {
  const plate = refusal('test.plate', {sr: 'Унесите ознаку.', en: 'Enter it.'})
  const name = refusal('test.name', {sr: 'Унесите име.', en: 'Enter it.'})
  expect(explainRefusal(plate, 'sr-Cyrl')).toBe('Унесите ознаку.')
  expect(explainRefusal(name, 'sr-Latn')).toBe('Unesite ime.')
  expect(explainRefusal(name, 'en')).toBe('Enter it.')
})

test('one rule keeps a sentence for each of its limits', () => {
  const sentences = [typedText(2), typedText(3)].map((field) =>
    explainRefusal(field.safeParse('long').error.issues[0].message, 'en')
  )
  expect(sentences).toEqual(['At most 2 characters.', 'At most 3 characters.'])
})
