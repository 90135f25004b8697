import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {SPACE} from '@/styles/metrics'
import {useTextScale} from '@/styles/typography'

/** At large text sizes no word fits a third of a phone, so each product takes a line instead. */
export const useColumnsFit = (): boolean => useTextScale() < 1.25

interface Props {
  label: string
  products: InsuranceProduct[]
  /** `spoken` is what a screen reader says after the product's name. */
  cell: (product: InsuranceProduct, index: number) => {spoken: string; shown: ReactNode}
}

/** The label stands above its cells, which leaves them the whole width of a narrow phone. */
export function ComparisonRow({label, products, cell}: Props): ReactElement {
  const columnsFit = useColumnsFit()
  const Cells = columnsFit ? Inline : Stack
  return (
    <Stack gap="xs" style={{paddingVertical: SPACE.xs}} testID="comparison-row">
      <Text variant={columnsFit ? 'small' : 'smallStrong'}>{label}</Text>
      <Cells align="stretch">
        {products.map((product, index) => {
          const {spoken, shown} = cell(product, index)
          return (
            <View
              key={product.id}
              accessible
              role="img"
              aria-label={`${product.name}: ${spoken}`}
              style={columnsFit && {flex: 1}}
            >
              {!columnsFit && (
                <Text variant="caption" ink="soft">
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
