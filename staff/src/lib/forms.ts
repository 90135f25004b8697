import {explainRefusal} from '@roadside/core/refusal'
import {get, set, type FieldValues} from 'react-hook-form'
import * as z from 'zod/mini'

import {ApiFailure} from './api'
import {language, say} from './language'

const MISSING = {sr: 'Попуните ово поље.', en: 'Fill in this field.'}

export const explain = (message: string): string =>
  explainRefusal(message, language()) ?? say(MISSING)

/** The schema's refusals, each at its field's path, as react-admin's `validate` answers them. */
export function refusalsOf(schema: z.ZodMiniType, values: unknown): FieldValues {
  const errors: FieldValues = {}
  for (const {path, message} of z.safeParse(schema, values).error?.issues ?? []) {
    if (!get(errors, path.join('.'))) set(errors, path.join('.'), explain(message))
  }
  return errors
}

/** The server's refusals of single fields, as react-admin's `onSubmit` answers them. */
export function fieldRefusalsOf(error: unknown): Record<string, string> | undefined {
  const errors = error instanceof ApiFailure ? error.problem?.errors : undefined
  return errors && Object.fromEntries(errors.map(({field, detail}) => [field, detail]))
}
