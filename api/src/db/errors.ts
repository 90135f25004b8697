import {DrizzleQueryError} from 'drizzle-orm'

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not be logged. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

/** The name of the constraint or unique index that refused a write, if that is what went wrong. */
export function violatedConstraint(error: unknown): string | undefined {
  return (driverError(error) as {constraint?: string} | undefined)?.constraint
}

// Node's socket errors, and PostgreSQL's for: a broken connection (08), a read-only database (25006),
// no room (53), a shutdown (57P0), and a wait that reached its limit (25P03, 55P03, 57014).
const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|(08|53)\w{3}|57P0\d|25006|25P03|55P03|57014)$/
// `pg` gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/

export function isOutage(error: unknown): boolean {
  const {code = '', message = ''} = Object(driverError(error))
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)
}
