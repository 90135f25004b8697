import {expect, test} from 'vitest'

import {BLANK_DETAILS, detailsOf, optionalDetailsOf} from '../src/contract/vehicles'

test('details leave out the record’s own fields, and what is empty is blank', () => {
  const typed = {id: 'a', plate: 'BG123AB', nickname: '', foreign: undefined}
  expect(detailsOf(typed)).toEqual({...BLANK_DETAILS, plate: 'BG123AB'})
})

test('adding a plate again brings only the optional details that are filled in', () => {
  const added = detailsOf({plate: 'BG123AB', foreign: true})
  expect(optionalDetailsOf(added)).toEqual({})
  expect(optionalDetailsOf({...added, nickname: 'Golf'})).toEqual({nickname: 'Golf'})
})
