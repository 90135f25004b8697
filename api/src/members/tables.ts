import {MEMBERSHIP_TIERS} from '@roadside/core/contract/membershipTiers'
import {date, pgTable, text} from 'drizzle-orm/pg-core'

/** The association's own list of members. Only an import writes it. */
export const memberRegister = pgTable('member_register', {
  memberNumber: text().primaryKey(),
  name: text().notNull(),
  tier: text({enum: MEMBERSHIP_TIERS}).notNull(),
  validTo: date().notNull(),
  email: text(),
  birthDate: date(),
})
export type RegisterRow = typeof memberRegister.$inferSelect
