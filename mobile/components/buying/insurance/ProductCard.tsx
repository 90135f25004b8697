import {useNavigation} from '@react-navigation/native'
import {lowestPrice} from '@roadside/core/comparison'
import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {Card} from '@/components/ui/Card'
import {Checkbox} from '@/components/ui/Checkbox'
import {Icon} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import {useTextScale} from '@/styles/typography'

import {ProductHeading} from './ProductHeading'

interface Props {
  product: InsuranceProduct
  compared: boolean
  onCompare: () => void
}

export function ProductCard({product, compared, onCompare}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const navigation = useNavigation()
  const {id, name, summary} = product
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Product', {id})}
        style={styles.about}
        testID={`product-${id}`}
      >
        <Inline>
          <Stack fill>
            <ProductHeading product={product} />
          </Stack>
          <Icon name="chevron-right" size={20} ink="faint" />
        </Inline>
        <Text variant="small" ink="soft">
          {summary}
        </Text>
      </Touchable>
      <Inline wrap spread gap="none" style={styles.foot}>
        <View style={{flexBasis: 110 * useTextScale(), flexGrow: 1}}>
          <Checkbox
            label={t('insurance.compare')}
            spokenLabel={t('insurance.compareNamed', {name})}
            checked={compared}
            onChange={onCompare}
            testID={`compare-${id}`}
          />
        </View>
        <Text variant="small" ink="soft">
          {t('insurance.from')}{' '}
          <Text variant="figure">{useFormat().amount(lowestPrice(product))} RSD</Text>
        </Text>
      </Inline>
    </Card>
  )
}

const useStyles = themedStyles((palette) => ({
  card: {padding: 0, gap: 0},
  about: {padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.sm},
  foot: {paddingHorizontal: SPACE.lg, borderTopWidth: 1, borderTopColor: palette.line},
}))
