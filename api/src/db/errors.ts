import {DrizzleQueryError} from 'drizzle-orm'

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not be logged. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

/** The name of the constraint or unique index that refused a write, if that is what went wrong. */
export function violatedConstraint(error: unknown): string | undefined {
  return (driverError(error) as {constraint?: string} | undefined)?.constraint
}

// Node's socket errors, and PostgreSQL's for a broken connection, too many, or a shutdown.
const OUTAGE_CODE = /^(E(CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|08\w{3}|53300|57P0\d)$/
// `pg` gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/

export function isOutage(error: unknown): boolean {
  const {code = '', message = ''} = Object(driverError(error))
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)
}
