import type {InsuranceProduct, ProductTier, ShownCover} from './contract/insuranceProducts'

/** What the buyer is shown of one tier. */
export function coverOfTier(product: InsuranceProduct, tier: ProductTier): ShownCover {
  const {name: productName, coverage, exclusions, terms, withdrawalDays} = product
  const {name: tierName, description: tierDescription, termsVersion} = tier
  return {
    productName,
    tierName,
    tierDescription,
    coverage,
    exclusions,
    terms,
    withdrawalDays,
    termsVersion,
  }
}

const PARTS = {
  tier: (cover) => [`${cover.productName}, ${cover.tierName}`, cover.tierDescription],
  coverage: (cover) => cover.coverage,
  exclusions: (cover) => cover.exclusions,
  terms: (cover) => cover.terms.split(/\n+/),
  withdrawalDays: (cover) => [String(cover.withdrawalDays)],
} satisfies Record<string, (cover: ShownCover) => string[]>

export interface CoverChange {
  part: keyof typeof PARTS
  removed: string[]
  added: string[]
}

/** The lines and paragraphs that differ. Empty if only another language's wording changed. */
export function coverChanges(seen: ShownCover, offered: ShownCover): CoverChange[] {
  const missingFrom = (others: string[], lines: string[]): string[] =>
    lines.filter((line) => line && !others.includes(line))
  return (Object.keys(PARTS) as CoverChange['part'][])
    .map((part) => {
      const [before, after] = [PARTS[part](seen), PARTS[part](offered)]
      return {part, removed: missingFrom(after, before), added: missingFrom(before, after)}
    })
    .filter(({removed, added}) => removed.length + added.length > 0)
}
