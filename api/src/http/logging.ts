import {driverError} from '../db/errors'

interface LoggedError {
  [key: string]: unknown
  type: string
  message: string
  stack: string
}

/** Only these members: a database error's others quote the row, with its coordinates or hashes. */
export function loggedError(thrown: unknown): LoggedError {
  const {name = 'Error', message = '', stack = '', code} = Object(driverError(thrown))
  return {type: name, message, stack, code}
}
