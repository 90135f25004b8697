import {compareCoverage, lowestPrice} from '@roadside/core/comparison'
import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement, ReactNode} from 'react'
import {ScrollView} from 'react-native'

import {useScreenfulFirst} from '@/components/ui/Afterwards'
import {Icon, IconSquare} from '@/components/ui/Icon'
import {Section} from '@/components/ui/Section'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import type {TextVariant} from '@/styles/typography'

import {categoryLook, durationKey} from './categories'
import {ComparisonRow, useColumnsFit, type Cell} from './ComparisonRow'

function mark(isCovered: boolean, spoken: string): Cell {
  const ink = isCovered ? 'good' : 'faint'
  const shown = (
    <>
      <Icon name={isCovered ? 'check' : 'minus'} size={18} ink={ink} />
      <Text variant="captionStrong" ink={ink}>
        {spoken}
      </Text>
    </>
  )
  return {spoken, shown, isCovered}
}

interface Props {
  products: InsuranceProduct[]
  /** Stands above the first row. */
  banner: ReactElement
  /** Stands below the last. */
  children: ReactNode
}

/** The products' names stay in place while the rows scroll under them. */
export function Comparison({products, banner, children}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const format = useFormat()
  const rows = compareCoverage(products)
  const drawn = useScreenfulFirst([...rows.different, ...rows.shared], 4)
  const drawnOf = (group: keyof typeof rows): typeof drawn =>
    rows[group].filter((row) => drawn.includes(row))
  const groups = (['different', 'shared'] as const).filter((group) => drawnOf(group).length > 0)
  const [yes, no] = [mark(true, t('insurance.covered')), mark(false, t('insurance.notCovered'))]

  const facts = (
    label: string,
    variant: TextVariant,
    of: (product: InsuranceProduct) => string
  ): ReactElement => (
    <ComparisonRow
      label={label}
      products={products}
      cell={(product) => ({
        spoken: of(product),
        shown: (
          <Text variant={variant} centered fill>
            {of(product)}
          </Text>
        ),
      })}
    />
  )

  return (
    <>
      {useColumnsFit() && (
        <Inline align="flex-start" style={styles.names}>
          {products.map(({id, name, category}) => (
            <Stack key={id} gap="xs" align="center" fill testID="comparison-name">
              <IconSquare {...categoryLook(category)} size={32} />
              <Text variant="label" centered>
                {name}
              </Text>
            </Stack>
          ))}
        </Inline>
      )}
      <ScrollView tabIndex={0} style={styles.sheet} contentContainerStyle={styles.rows}>
        {banner}
        <Stack gap="xs">
          {facts(t('insurance.priceFrom'), 'figure', (each) => format.amount(lowestPrice(each)))}
          {facts(t('insurance.lasts'), 'caption', ({category}) => t(durationKey(category)))}
          {facts(t('insurance.topTier'), 'caption', ({tiers}) => tiers.at(-1)?.description ?? '')}
        </Stack>
        {groups.map((group) => (
          <Section key={group} title={t(`insurance.${group}`)}>
            {drawnOf(group).map(({text, covered}) => (
              <ComparisonRow
                key={text}
                label={text}
                products={products}
                cell={(_, index) => (covered[index] ? yes : no)}
              />
            ))}
          </Section>
        ))}
        {children}
      </ScrollView>
    </>
  )
}

const useStyles = themedStyles((palette) => ({
  names: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  sheet: {backgroundColor: palette.card},
  rows: {padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.lg},
}))
