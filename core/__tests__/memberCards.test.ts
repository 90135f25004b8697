import {expect, test} from 'vitest'

import {typedCardLinkSchema} from '../src/contract/memberCards'

const read = (birthDate) =>
  typedCardLinkSchema.safeParse({memberNumber: ' 001 2345', birthDate}).data

test.each(['5.3.1968.', '05031968', '5. 3. 1968', '05,03,1968', '5/3/1968', '1968-03-05'])(
  '%s is 5 March 1968',
  (typed) => expect(read(typed)).toEqual({memberNumber: '0012345', birthDate: '1968-03-05'})
)

test.each(['', '5.3.68', '531968', '30.2.1968', '5.3.0968'])('"%s" is refused', (typed) =>
  expect(read(typed)).toBeUndefined()
)
