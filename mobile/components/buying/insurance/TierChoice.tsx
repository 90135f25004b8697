import type {ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

interface Props {
  label?: string
  tiers: {name: string; priceRsd: number}[]
  chosen: number
  onChoose: (index: number) => void
  /** What sets the chosen tier apart. */
  hint?: string
}

const CHIP = {minHeight: 60, paddingHorizontal: SPACE.xs}

export function TierChoice({label, tiers, chosen, onChoose, hint}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  return (
    <Field label={`${label ?? t('insurance.tier')} (RSD)`} hint={hint}>
      <Grid cellWidth={88} role="radiogroup" aria-label={t('insurance.tier')}>
        {tiers.map(({name, priceRsd}, index) => (
          <Chip
            key={name}
            label={name}
            detail={format.amount(priceRsd)}
            detailVariant="figureSmall"
            chosen={index === chosen}
            onPress={() => onChoose(index)}
            style={CHIP}
            testID={`tier-${index}`}
          />
        ))}
      </Grid>
    </Field>
  )
}
