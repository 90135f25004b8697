import type {StoredCompany} from '@roadside/core/content/kinds/companies'
import type {SoldCover} from '@roadside/core/content/soldCover'
import {MEMBERSHIP_TIERS} from '@roadside/core/contract/membershipTiers'
import {
  PAYMENT_FAILURES,
  PAYMENT_PURPOSES,
  PAYMENT_STATUSES,
} from '@roadside/core/contract/payments'
import {POLICY_STATUSES} from '@roadside/core/contract/policies'
import type {Bilingual} from '@roadside/core/language'
import {sql} from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core'

import {users} from '../accounts/tables'
import {instant} from '../db/columns'
import {memberRegister} from '../members/tables'

/** The order of creation, which `createdAt` cannot give for rows of the same millisecond. */
const serial = () => bigint({mode: 'number'}).generatedAlwaysAsIdentity()

export const policies = pgTable(
  'policies',
  {
    id: uuid().primaryKey(),
    serial: serial(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    productId: text().notNull(),
    cover: jsonb().$type<SoldCover>().notNull(),
    /** As listed when its latest payment began, or first listed after an earlier sale. */
    insurer: jsonb().$type<StoredCompany>(),
    insuredName: text().notNull(),
    plate: text(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    pricePara: integer().notNull(),
    status: text({enum: POLICY_STATUSES}).notNull(),
    policyNumber: text().unique('policies_number_unique'),
    paymentId: uuid().references((): AnyPgColumn => payments.id),
    termsAcceptedAt: instant().notNull(),
    /** The Belgrade day of its payment. Null until then, and on policies of the first format. */
    issuedOn: date(),
    createdAt: instant().notNull(),
  },
  ({userId, serial, status, policyNumber, paymentId}) => [
    index('policies_user').on(userId, serial),
    check(
      'policies_number_once_paid',
      sql`${status} = 'cancelled' or (${status} = 'paid') = (${policyNumber} is not null)`
    ),
    check('policies_number_has_payment', sql`${policyNumber} is null or ${paymentId} is not null`),
  ]
)
export type PolicyRow = typeof policies.$inferSelect

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: serial(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    orderId: text().notNull().unique('payments_order_unique'),
    purpose: text({enum: PAYMENT_PURPOSES}).notNull(),
    policyId: uuid().references(() => policies.id, {onDelete: 'set null'}),
    tier: text({enum: MEMBERSHIP_TIERS}),
    description: jsonb().$type<Bilingual>().notNull(),
    amountPara: integer().notNull(),
    /**
     * `captured` means that what it bought was issued. A charge that bought nothing is never
     * `captured`.
     */
    status: text({enum: PAYMENT_STATUSES}).notNull(),
    failure: text({enum: PAYMENT_FAILURES}),
    cardSubmitted: boolean().notNull().default(false),
    providerRef: text(),
    pageUrl: text(),
    authorisationCode: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    capturedAt: instant(),
    failedAt: instant(),
    /** When the buyer gave up the purchase, or a later one took its place. */
    givenUpAt: instant(),
    /** When we decided to return the money. Null for a refund that the gateway made by itself. */
    refundAskedAt: instant(),
    refundReason: text(),
    refundedAt: instant(),
    /** When to ask the gateway next. Null once both sides agree on the ending. */
    checkAt: instant(),
  },
  ({userId, serial, policyId, purpose, status, amountPara, checkAt}) => [
    index('payments_user').on(userId, serial),
    index('payments_policy').on(policyId),
    index('payments_to_check')
      .on(checkAt)
      .where(sql`${checkAt} is not null`),
    uniqueIndex('payments_one_per_policy')
      .on(policyId)
      .where(sql`${status} in ('created', 'approved', 'captured')`),
    uniqueIndex('payments_one_open_per_member')
      .on(userId)
      .where(sql`${purpose} = 'membership' and ${status} in ('created', 'approved')`),
    check('payments_amount_positive', sql`${amountPara} > 0`),
  ]
)
export type PaymentRow = typeof payments.$inferSelect

/**
 * One row for each paid year, whose dates are the whole membership's after that payment. One more
 * row links a card from the register, and mirrors its tier and last day.
 */
export const membershipYears = pgTable(
  'membership_years',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** Null for a year that was not bought here. */
    paymentId: uuid()
      .references(() => payments.id)
      .unique('membership_years_one_per_payment'),
    tier: text({enum: MEMBERSHIP_TIERS}).notNull(),
    paidOn: date().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    cardNumber: text()
      .references(() => memberRegister.memberNumber)
      .unique('membership_years_one_per_card'),
    /**
     * The card's last day as it stood when this year was put on top of it. The year never follows
     * the register's later date, which may already include it.
     */
    startsAfter: date(),
  },
  ({userId, validTo, cardNumber}) => [
    index('membership_years_user').on(userId, validTo),
    uniqueIndex('membership_years_one_per_end')
      .on(userId, validTo)
      .where(sql`${cardNumber} is null`),
  ]
)
export type MembershipYear = typeof membershipYears.$inferSelect
