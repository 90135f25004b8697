import type {Fields} from '@roadside/core/content/changes'
import {isBlank} from '@roadside/core/content/fields/field'
import type {FormField} from '@roadside/core/content/fields/input'
import {searchKey} from '@roadside/core/script'

import {nameOf, type ShownCatalogue} from '../catalogue'

function tidyValue(field: FormField, value: unknown): unknown {
  if (field.kind === 'list')
    return ((value ?? []) as unknown[]).map((entry) => tidyValue(field.entry, entry))
  if (field.kind === 'record') return tidy(field.fields, Object(value))
  if (field.kind !== 'bilingual') return isBlank(value) ? null : value
  const {sr, en} = Object(value)
  // Refused as its Serbian half, so that the message stands beside an input.
  if (isBlank(sr) && isBlank(en)) return field.required ? {sr: ''} : null
  return isBlank(en) ? {sr} : {sr, en}
}

/** A form's values as a file would hold them: inputs that were emptied leave no trace. */
export function tidy(form: Record<string, FormField>, values: Fields): Fields {
  return Object.fromEntries(
    Object.entries(form).map(([name, field]) => [name, tidyValue(field, values[name])])
  )
}

export function blankFields({form}: ShownCatalogue): Fields {
  return Object.fromEntries(
    Object.entries(form).map(([name, field]) => [
      name,
      field.kind === 'list' ? [] : (field.whenBlank ?? null),
    ])
  )
}

/** Readable in a file or a log. The suffix keeps apart two items of one name. */
export function inventId(catalogue: ShownCatalogue, fields: Fields, suffix: string): string {
  const words = searchKey(nameOf(catalogue, {...fields, id: ''})).match(/[a-z\d]+/g) ?? []
  return [...words.slice(0, 4).map((word) => word.slice(0, 12)), suffix].join('-')
}
