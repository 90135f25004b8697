import {INSURANCE_CATEGORIES} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement} from 'react'
import {ScrollView, StyleSheet} from 'react-native'

import {Chip} from '@/components/ui/Chip'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

export type Filter = (typeof INSURANCE_CATEGORIES)[number] | 'all'
const FILTERS: Filter[] = ['all', ...INSURANCE_CATEGORIES]

interface Props {
  chosen: Filter
  onChoose: (filter: Filter) => void
}

export function CategoryFilter({chosen, onChoose}: Props): ReactElement {
  const t = useTranslate()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('insurance.category')}
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`insurance.${filter}`)}
          chosen={filter === chosen}
          onPress={() => onChoose(filter)}
          testID={`category-${filter}`}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -SPACE.lg, flexGrow: 0},
  chips: {paddingHorizontal: SPACE.lg, gap: SPACE.sm},
})
