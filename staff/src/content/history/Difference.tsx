import {Box} from '@mui/material'
import type {Fields, ItemChange} from '@roadside/core/content/changes'
import {WAIT_TIMES} from '@roadside/core/content/roads/waitTimes'
import type {ReactElement} from 'react'

import {showCount} from '../../lib/format'
import {usePalette} from '../../lib/theme'
import {Row} from '../../ui/Page'
import {Tag} from '../../ui/Tag'
import {nameOf, showValue, type ShownCatalogue} from '../catalogue'
import {fieldLabel} from '../labels'

const OUTCOMES = {
  added: {sr: 'Додато', en: 'Added', tone: 'good'},
  changed: {sr: 'Измењено', en: 'Changed', tone: 'brand'},
  removed: {sr: 'Уклоњено', en: 'Removed', tone: 'danger'},
} as const
const CONFIRMED = {sr: 'Потврђено', en: 'Confirmed'}

export function Counts(counts: Record<keyof typeof OUTCOMES, number>): ReactElement[] {
  return (['added', 'changed', 'removed'] as const)
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => {
      const [{sr, en, tone}, count] = [OUTCOMES[outcome], showCount(counts[outcome])]
      return <Tag key={outcome} tone={tone} sr={`${sr}: ${count}`} en={`${en}: ${count}`} />
    })
}

const SHOWN_LENGTH = 300

/** Of two long texts, the stretch in which they start to differ. */
function excerpts(before: string, after: string): string[] {
  let shared = 0
  while (shared < before.length && before[shared] === after[shared]) shared++
  const start = shared > SHOWN_LENGTH / 2 ? shared - 40 : 0
  return [before, after].map((text) => {
    const end = start + SHOWN_LENGTH
    return `${start > 0 ? '…' : ''}${text.slice(start, end)}${text.length > end ? '…' : ''}` || '–'
  })
}

interface FieldsProps {
  catalogue: ShownCatalogue
  names: string[]
  before: Fields
  after: Fields
}

export function FieldDifferences({
  catalogue: {form},
  names,
  before,
  after,
}: FieldsProps): ReactElement[] {
  const {danger, good} = usePalette()
  return names.map((name) => {
    const [was, is] = excerpts(
      showValue(form[name], before[name], true),
      showValue(form[name], after[name], true)
    )
    return (
      <Box key={name} sx={{fontSize: '0.875rem', whiteSpace: 'pre-line', mt: 0.5}}>
        {fieldLabel(name)}: <del style={{color: danger.text}}>{was}</del> →{' '}
        <ins style={{color: good.text, textDecoration: 'none', fontWeight: 600}}>{is}</ins>
      </Box>
    )
  })
}

export function ItemDifference({
  catalogue,
  change,
}: {
  catalogue: ShownCatalogue
  change: ItemChange
}): ReactElement {
  const {before, after} = change
  // A reading's time says what the change's own time says.
  const names = Object.keys(catalogue.form).filter(
    (name) => !WAIT_TIMES[name] && JSON.stringify(before?.[name]) !== JSON.stringify(after?.[name])
  )
  return (
    <>
      <Row>
        <span>{nameOf(catalogue, after ?? before ?? {})}</span>
        {!before && <Tag {...OUTCOMES.added} />}
        {!after && <Tag {...OUTCOMES.removed} />}
        {names.length === 0 && <Tag tone="neutral" {...CONFIRMED} />}
      </Row>
      {before && after && <FieldDifferences {...{catalogue, names, before, after}} />}
    </>
  )
}
