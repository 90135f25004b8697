import * as z from 'zod/mini'

import {isFictionalNumber, phoneNumberField, type Center} from './contract/config'
import {inInternationalForm} from './help/center'

/** Each schema's messages complete the sentence "NAME …". */
type Rule<Value> = z.ZodMiniType<Value, string>

export type Environment = Record<string, string | undefined>

export interface Reader {
  required<Value>(name: string, rule: Rule<Value>): Value
  optional<Value>(name: string, rule: Rule<Value>): Value | undefined
  /** Whether any of these is set. If one of a group is, read the others as required. */
  hasAny(...names: string[]): boolean
}

export class SettingsError extends Error {}

/** Reads to the end and then throws one message with every mistake. It never quotes a value. */
export function readEnvironment<Result>(
  env: Environment,
  read: (reader: Reader) => Result
): Result {
  const mistakes: string[] = []
  const isSet = (name: string): boolean => Boolean(env[name]?.trim())

  function optional<Value>(name: string, rule: Rule<Value>): Value | undefined {
    if (!isSet(name)) return undefined
    const {data, error} = rule.safeParse(env[name]?.trim())
    if (error) mistakes.push(`${name} ${error.issues[0]?.message}`)
    return data
  }

  const result = read({
    optional,
    required<Value>(name: string, rule: Rule<Value>) {
      if (!isSet(name)) mistakes.push(`${name} is missing`)
      // If the value is missing, `readEnvironment` throws and the result is never used.
      return optional(name, rule) as Value
    },
    hasAny: (...names) => names.some(isSet),
  })
  if (mistakes.length === 0) return result
  throw new SettingsError(['Mend these settings:', ...mistakes].join('\n  - '))
}

export const rule = (holds: (text: string) => boolean, error: string): z.core.$ZodCheck<string> =>
  z.refine(holds, {error, abort: true})

const centerNumber = z.string().check(
  z.overwrite((number) => number.replace(/[\s/-]/g, '')),
  rule((number) => phoneNumberField.safeParse(number).success, 'must be digits with an optional +'),
  rule((number) => !isFictionalNumber(number), "is a demo's number, which reaches no one")
)

const internationalNumber = centerNumber.check(
  rule((number) => inInternationalForm(number) === number, 'must be a full number starting with +')
)

/** The server and a phone build take the center's numbers from the same settings. */
export function readCenter(read: Reader): Center {
  const smsNumber = read.required('CENTER_SMS_NUMBER', centerNumber)
  const phoneNumber = read.required('CENTER_PHONE_NUMBER', centerNumber)
  const isShort = phoneNumber && !inInternationalForm(phoneNumber)
  const need = isShort ? 'required' : 'optional'
  const internationalPhoneNumber = read[need]('CENTER_INTERNATIONAL_NUMBER', internationalNumber)
  return {smsNumber, phoneNumber, ...(internationalPhoneNumber && {internationalPhoneNumber})}
}
