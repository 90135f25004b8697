import type * as z from 'zod/mini'

import {OperatorError} from '../operatorError'

/** Each schema's messages complete the sentence "NAME …". */
type Rule<Value> = z.ZodMiniType<Value, string>

export interface Reader {
  required<Value>(name: string, rule: Rule<Value>): Value
  optional<Value>(name: string, rule: Rule<Value>): Value | undefined
  /** Whether any of these is set. If one of a group is, read the others as required. */
  hasAny(...names: string[]): boolean
}

/** Reads to the end and then throws one message with every fault. It never quotes a value. */
export function readEnvironment<Result>(
  env: NodeJS.ProcessEnv,
  read: (reader: Reader) => Result
): Result {
  const faults: string[] = []
  const isSet = (name: string): boolean => Boolean(env[name]?.trim())

  function optional<Value>(name: string, rule: Rule<Value>): Value | undefined {
    if (!isSet(name)) return undefined
    const {data, error} = rule.safeParse(env[name]?.trim())
    if (error) faults.push(`${name} ${error.issues[0]?.message}`)
    return data
  }

  const result = read({
    optional,
    required<Value>(name: string, rule: Rule<Value>) {
      if (!isSet(name)) faults.push(`${name} is missing`)
      // A result with a hole in it never leaves this function.
      return optional(name, rule) as Value
    },
    hasAny: (...names) => names.some(isSet),
  })
  if (faults.length === 0) return result
  throw new OperatorError(['Mend these settings:', ...faults].join('\n  - '))
}
