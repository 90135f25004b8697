import type {InsuranceCategory, ShownCover} from '../contract/insuranceProducts'
import {inLanguage, type Bilingual, type Language} from '../language'
import {bothLanguages} from './fields/texts'
import type {StoredProduct} from './kinds/insuranceProducts'

/** A copy of what the buyer accepted, which no later change of the catalogue touches. */
export interface SoldCover {
  productName: Bilingual
  category: InsuranceCategory
  tierName: Bilingual
  tierDescription: Bilingual
  coverage: Bilingual[]
  exclusions: Bilingual[]
  terms: Bilingual
  /** Absent means none. */
  withdrawalDays?: number
}

export function coverOf(product: StoredProduct, tier: StoredProduct['tiers'][number]): SoldCover {
  return {
    productName: bothLanguages(product.name),
    category: product.category,
    tierName: bothLanguages(tier.name),
    tierDescription: bothLanguages(tier.description ?? {sr: ''}),
    coverage: product.coverage.map(bothLanguages),
    exclusions: product.exclusions.map(bothLanguages),
    terms: bothLanguages(product.terms),
    withdrawalDays: product.withdrawalDays ?? 0,
  }
}

/** Changes with any word of the cover in either language, and with nothing else. */
export function termsVersionOf(cover: SoldCover): string {
  const texts = [
    [cover.productName, cover.tierName, cover.tierDescription, cover.terms],
    cover.coverage,
    cover.exclusions,
  ].map((list) => list.map(({sr, en}) => [sr, en]))
  return fingerprint(JSON.stringify([cover.category, cover.withdrawalDays ?? 0, texts]))
}

/** 64-bit FNV-1a. It only has to notice an edit, and core has no platform's crypto. */
function fingerprint(text: string): string {
  let hash = 0xcbf29ce484222325n
  for (let index = 0; index < text.length; index++) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n)
  }
  return hash.toString(36)
}

export function showCover(cover: SoldCover, language: Language): ShownCover {
  const say = (text: Bilingual): string => inLanguage(text, language)
  return {
    productName: say(cover.productName),
    tierName: say(cover.tierName),
    tierDescription: say(cover.tierDescription),
    coverage: cover.coverage.map(say),
    exclusions: cover.exclusions.map(say),
    terms: say(cover.terms),
    withdrawalDays: cover.withdrawalDays ?? 0,
    termsVersion: termsVersionOf(cover),
  }
}
