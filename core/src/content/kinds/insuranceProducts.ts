import * as z from 'zod/mini'

import {
  INSURANCE_CATEGORIES,
  insuranceProductSchema,
  type InsuranceProduct,
} from '../../contract/insuranceProducts'
import {refusal} from '../../refusal'
import {LANGUAGES} from '../../language'
import {toDinars} from '../../money'
import type {Catalogue} from '../definition'
import {dayCount} from '../fields/days'
import {listOf, optional, record, required} from '../fields/field'
import {price} from '../fields/numbers'
import {article, fewLines, line, paragraph, say} from '../fields/texts'
import {identifier, oneOf} from '../fields/words'
import {coverOf, termsVersionOf} from '../soldCover'

const tier = record({
  name: required(line),
  description: optional(fewLines),
  priceRsd: required(price),
})

/** A purchase names its tier in the buyer's language, so no name may fit two tiers. */
function haveDistinctNames(tiers: z.output<typeof tier>[]): boolean {
  const names = tiers.flatMap(({name}) => [
    ...new Set(LANGUAGES.map((language) => say(name, language))),
  ])
  return new Set(names).size === names.length
}

const stored = record({
  id: required(identifier),
  name: required(line),
  category: required(oneOf(INSURANCE_CATEGORIES)),
  summary: optional(paragraph),
  coverage: listOf(required(paragraph), 1),
  exclusions: listOf(required(paragraph)),
  terms: required(article),
  withdrawalDays: optional(dayCount),
  tiers: listOf(tier, 1),
}).check(
  z.refine(({tiers}) => haveDistinctNames(tiers), {
    path: ['tiers'],
    error: refusal('insuranceProducts.repeatedTier', {
      sr: 'Два пакета имају исти назив.',
      en: 'Two tiers have the same name.',
    }),
  })
)
export type StoredProduct = z.output<typeof stored>

export const insuranceProducts: Catalogue<StoredProduct, InsuranceProduct> = {
  name: 'insurance-products',
  aliases: ['products'],
  summary: 'Insurance products on sale, with their tiers and terms',
  stored,
  served: insuranceProductSchema,
  serve: (product, language) => ({
    id: product.id,
    name: say(product.name, language),
    category: product.category,
    summary: say(product.summary, language),
    coverage: product.coverage.map((covered) => say(covered, language)),
    exclusions: product.exclusions.map((excluded) => say(excluded, language)),
    terms: say(product.terms, language),
    withdrawalDays: product.withdrawalDays ?? 0,
    tiers: product.tiers.map((offered) => ({
      name: say(offered.name, language),
      description: say(offered.description, language),
      priceRsd: toDinars(offered.priceRsd.para),
      termsVersion: termsVersionOf(coverOf(product, offered)),
    })),
  }),
}
