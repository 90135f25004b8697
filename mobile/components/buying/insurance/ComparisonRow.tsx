import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import {useTextScale} from '@/styles/typography'

/** At large text sizes no word fits a third of a phone, so each product takes a line instead. */
export const useColumnsFit = (): boolean => useTextScale() < 1.25

export interface Cell {
  /** What a screen reader says after the product's name. */
  spoken: string
  shown: ReactNode
  isCovered?: boolean
}

interface Props {
  label: string
  products: InsuranceProduct[]
  cell: (product: InsuranceProduct, index: number) => Cell
}

/** The label stands above its cells, which leaves them the whole width of a narrow phone. */
export function ComparisonRow({label, products, cell}: Props): ReactElement {
  const styles = useStyles()
  const columnsFit = useColumnsFit()
  const Cells = columnsFit ? Inline : Stack
  return (
    <Stack gap="xs" style={{paddingVertical: SPACE.xs}} testID="comparison-row">
      <Text variant={columnsFit ? 'small' : 'smallStrong'}>{label}</Text>
      <Cells align="stretch">
        {products.map((product, index) => {
          const {spoken, shown, isCovered} = cell(product, index)
          return (
            <View
              key={product.id}
              accessible
              role="img"
              aria-label={`${product.name}: ${spoken}`}
              style={[
                styles.cell,
                columnsFit ? styles.column : styles.line,
                isCovered && styles.covered,
              ]}
            >
              {!columnsFit && (
                <Text variant="caption" ink="soft" centered style={styles.name}>
                  {product.name}
                </Text>
              )}
              {shown}
            </View>
          )
        })}
      </Cells>
    </Stack>
  )
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 32,
    padding: SPACE.xs,
    borderRadius: CORNER.tag,
    backgroundColor: palette.well,
  },
  column: {flex: 1},
  line: {flexWrap: 'wrap'},
  covered: {backgroundColor: palette.good.tint},
  name: {width: '100%'},
}))
