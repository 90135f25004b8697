import {bothLanguages} from '@roadside/core/content/fields/texts'
import {companies, serveCompany, type StoredCompany} from '@roadside/core/content/kinds/companies'
import {insuranceProducts, type StoredProduct} from '@roadside/core/content/kinds/insuranceProducts'
import {membershipTiers} from '@roadside/core/content/kinds/membershipTiers'
import type {Company} from '@roadside/core/contract/companies'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import type {Bilingual, Language} from '@roadside/core/language'

import type {Db} from '../db/database'
import {readRows} from './store'

// A sale reads the database, because a snapshot's price can be a second out of date.

export async function findProduct(db: Db, id: string): Promise<StoredProduct | undefined> {
  const [row] = await readRows(db, insuranceProducts, [id])
  return row?.item
}

export async function readCompanies(db: Db, language: Language): Promise<Company[]> {
  return (await readRows(db, companies)).map(({item}) => serveCompany(item, language))
}

export async function findInsurer(db: Db): Promise<StoredCompany | undefined> {
  const [row] = await readRows(db, companies, ['insurer'])
  return row?.item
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
