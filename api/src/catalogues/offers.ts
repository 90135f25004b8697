import {bothLanguages} from '@roadside/core/content/fields/texts'
import {insuranceProducts} from '@roadside/core/content/kinds/insuranceProducts'
import {membershipTiers} from '@roadside/core/content/kinds/membershipTiers'
import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import type {Bilingual} from '@roadside/core/language'

import type {Db} from '../db/database'
import {readRows} from './store'

// A sale reads the database, because a snapshot's price can be a second out of date.

export interface ProductOffer {
  id: string
  name: Bilingual
  category: InsuranceCategory
  coverage: Bilingual[]
  exclusions: Bilingual[]
  terms: Bilingual
  tiers: {name: Bilingual; description: Bilingual; pricePara: number}[]
}

export async function findProduct(db: Db, id: string): Promise<ProductOffer | undefined> {
  const [row] = await readRows(db, insuranceProducts, [id])
  if (!row) return undefined
  const product = row.item
  return {
    id,
    name: bothLanguages(product.name),
    category: product.category,
    coverage: product.coverage.map(bothLanguages),
    exclusions: product.exclusions.map(bothLanguages),
    terms: bothLanguages(product.terms),
    tiers: product.tiers.map(({name, description, priceRsd}) => ({
      name: bothLanguages(name),
      description: bothLanguages(description ?? {sr: ''}),
      pricePara: priceRsd.para,
    })),
  }
}

export interface MembershipOffer {
  id: MembershipTierId
  name: Bilingual
  pricePara: number
}

export async function findMembershipTier(
  db: Db,
  id: MembershipTierId
): Promise<MembershipOffer | undefined> {
  const [row] = await readRows(db, membershipTiers, [id])
  return row && {id, name: bothLanguages(row.item.name), pricePara: row.item.priceRsd.para}
}
