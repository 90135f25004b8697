import type * as z from 'zod/mini'

/** How a form asks for a value. The form holds it as a file would: see `Field`. */
export type Input =
  | {kind: 'plain' | 'link' | 'yesOrNo' | 'day' | 'instant'}
  | {kind: 'minutes' | 'dinars' | 'latitude' | 'longitude'}
  | {kind: 'choice'; choices: readonly string[]}
  /** `{sr, en}`, of which English is optional. */
  | {kind: 'bilingual'; maxLength: number; multiline: boolean}
  | {kind: 'list'; entry: FormField}
  | {kind: 'record'; fields: Record<string, FormField>}

export type FormField = Input & {
  required: boolean
  /** What a blank stands for, where that is a value. */
  whenBlank?: unknown
}

const formFields = new WeakMap<z.core.$ZodType, FormField>()

export function askedAs<Schema extends z.core.$ZodType>(field: FormField, schema: Schema): Schema {
  formFields.set(schema, field)
  return schema
}

/** Describes a field, a list or a record, so that a form can be built from it. */
export function formFieldOf(schema: z.core.$ZodType): FormField {
  return (
    formFields.get(schema) ?? {
      kind: 'record',
      required: true,
      fields: formFieldsOf(schema as z.ZodMiniObject),
    }
  )
}

/** A record's fields by name, in their order: `formFieldsOf(catalogue.stored)`. */
export function formFieldsOf({shape}: {shape: z.core.$ZodShape}): Record<string, FormField> {
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, formFieldOf(field)])
  )
}
