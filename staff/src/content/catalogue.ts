import type {Fields} from '@roadside/core/content/changes'
import type {Catalogue} from '@roadside/core/content/definition'
import {isBlank} from '@roadside/core/content/fields/field'
import {formFieldsOf, type FormField} from '@roadside/core/content/fields/input'
import {say as sayText, type Text} from '@roadside/core/content/fields/texts'
import {CATALOGUES} from '@roadside/core/content/registry'
import {useResourceContext} from 'react-admin'

import {showDay} from '../lib/format'
import {language} from '../lib/language'
import {choiceLabel} from './labels'
import {lookOf, type Look} from './looks'

export interface ShownCatalogue extends Look, Pick<Catalogue, 'name' | 'stored'> {
  form: Record<string, FormField>
}

export const SHOWN_CATALOGUES = CATALOGUES.map(({name, stored}): ShownCatalogue => ({
  name,
  stored,
  form: formFieldsOf(stored),
  ...lookOf(name),
}))

export const catalogueNamed = (name?: string): ShownCatalogue =>
  SHOWN_CATALOGUES.find((each) => each.name === name) as ShownCatalogue

export const useCatalogue = (): ShownCatalogue => catalogueNamed(useResourceContext())

/** A field's value in words. `bothLanguages` is for a comparison, where either may have changed. */
export function showValue(
  field: FormField | undefined,
  value: unknown,
  bothLanguages = false
): string {
  if (isBlank(value)) return ''
  switch (field?.kind) {
    case 'bilingual': {
      const text = value as Text
      return bothLanguages
        ? [text.sr, text.en].filter(Boolean).join(' / ')
        : sayText(text, language())
    }
    case 'choice':
    case 'yesOrNo':
      return choiceLabel(String(value))
    case 'day':
    case 'instant':
      return String(value).replace(/^\d{4}-\d\d-\d\d/, showDay)
    case 'list':
      return (value as unknown[])
        .map((entry) => showValue(field.entry, entry, bothLanguages))
        .join('\n')
    case 'record':
      return Object.entries(field.fields)
        .map(([name, inner]) => showValue(inner, (value as Fields)[name], bothLanguages))
        .filter(Boolean)
        .join(', ')
    default:
      return String(value)
  }
}

export function nameOf({form, naming}: ShownCatalogue, fields: Fields): string {
  const names =
    naming ??
    Object.keys(form)
      .filter((name) => form[name]?.kind === 'bilingual')
      .slice(0, 1)
  const parts = names.map((name) => showValue(form[name], fields[name])).filter(Boolean)
  return parts.join(', ').slice(0, 200).split('\n')[0] || String(fields.id)
}

export const itemPath = (catalogue: string, id: string): string =>
  `/${catalogue}/${encodeURIComponent(id)}/edit`
