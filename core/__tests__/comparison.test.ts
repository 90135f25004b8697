import {expect, test} from 'vitest'

import {closestProducts, compareCoverage, lowestPrice} from '../src/comparison'

const [glass, mini, full, fire, travel] = [
  ['glass'],
  ['fire', 'glass'],
  ['glass', 'fire', 'theft'],
  ['fire'],
  ['luggage'],
].map((coverage) => ({coverage}))

test('each line stands once, among the differences or among what is shared', () => {
  expect(compareCoverage([glass, mini, full])).toEqual({
    different: [
      {text: 'fire', covered: [false, true, true]},
      {text: 'theft', covered: [false, false, true]},
    ],
    shared: [{text: 'glass', covered: [true, true, true]}],
  })
})

test('a product is compared with the two most like it, and never with an unrelated one', () => {
  const all = [travel, glass, fire, mini, full]
  expect(closestProducts(mini, all)).toEqual([mini, full, glass])
  expect(closestProducts(travel, all)).toEqual([travel])
})

test('the lowest price need not be the first tier’s', () => {
  const tiers = [900, 300].map((priceRsd) => ({name: '', description: '', priceRsd}))
  expect(lowestPrice({tiers})).toBe(300)
})
