import type {InsuranceProduct} from './contract/insuranceProducts'

export const MAX_COMPARED = 3

export interface CoverageRow {
  text: string
  /** One answer a product, in their order. */
  covered: boolean[]
}

/** Every line that any of the products covers, once: where they differ, and where they agree. */
export function compareCoverage(
  products: readonly Pick<InsuranceProduct, 'coverage'>[]
): Record<'different' | 'shared', CoverageRow[]> {
  const rows = [...new Set(products.flatMap(({coverage}) => coverage))].map((text) => ({
    text,
    covered: products.map(({coverage}) => coverage.includes(text)),
  }))
  return {
    different: rows.filter(({covered}) => covered.includes(false)),
    shared: rows.filter(({covered}) => !covered.includes(false)),
  }
}

export function lowestPrice({tiers}: Pick<InsuranceProduct, 'tiers'>): number {
  return Math.min(...tiers.map(({priceRsd}) => priceRsd))
}

/** The product, then those that share the most coverage with it. */
export function closestProducts<P extends Pick<InsuranceProduct, 'coverage'>>(
  product: P,
  products: readonly P[]
): P[] {
  const likeness = (other: P): number => compareCoverage([product, other]).shared.length
  const alike = products
    .filter((other) => other !== product && likeness(other) > 0)
    .sort((one, other) => likeness(other) - likeness(one))
  return [product, ...alike].slice(0, MAX_COMPARED)
}
