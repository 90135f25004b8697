import {DrizzleQueryError} from 'drizzle-orm'

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not be logged. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

/** The name of the constraint or unique index that refused a write, if that is what went wrong. */
export function violatedConstraint(error: unknown): string | undefined {
  return (driverError(error) as {constraint?: string} | undefined)?.constraint
}
