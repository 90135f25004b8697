import {useNavigation} from '@react-navigation/native'
import {closestProducts} from '@roadside/core/comparison'
import {useState, type ReactElement} from 'react'

import {Companies} from '@/components/buying/Companies'
import {Cover} from '@/components/buying/insurance/Cover'
import {Terms} from '@/components/buying/insurance/Terms'
import {Missing} from '@/components/buying/insurance/Missing'
import {ProductHeading} from '@/components/buying/insurance/ProductHeading'
import {TierChoice} from '@/components/buying/insurance/TierChoice'
import {IfPoliciesOnSale} from '@/components/buying/payment/IfOnSale'
import {Afterwards} from '@/components/ui/Afterwards'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {PRODUCTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'

export function ProductScreen(): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const navigation = useNavigation()
  const {id} = useParams<'Product'>()
  const products = useResource(PRODUCTS)
  const [chosen, setChosen] = useState(0)
  const product = products.data?.find((offered) => offered.id === id)
  const tier = product?.tiers[chosen] ?? product?.tiers[0]
  if (!product || !tier) return <Missing from={products} />

  const alike = closestProducts(product, products.data ?? []).map((each) => each.id)
  return (
    <Screen
      footer={
        <IfPoliciesOnSale>
          <Button
            label={t('insurance.buyFor', {price: format.money(tier.priceRsd)})}
            onPress={() =>
              navigation.navigate('Purchase', {productId: product.id, tierName: tier.name})
            }
            testID="product-buy"
          />
        </IfPoliciesOnSale>
      }
    >
      <StaleBanner resource={products} />
      <Card>
        <ProductHeading product={product} />
        <Text ink="soft">{product.summary}</Text>
      </Card>
      <TierChoice
        tiers={product.tiers}
        chosen={product.tiers.indexOf(tier)}
        onChoose={setChosen}
        hint={tier.description}
      />
      <Cover of={product} />
      <Afterwards>
        <Terms terms={product.terms} withdrawalDays={product.withdrawalDays} />
        {alike.length > 1 && (
          <Button
            label={t('insurance.compareSimilar')}
            icon="compare-horizontal"
            look="outlined"
            onPress={() => navigation.navigate('Compare', {ids: alike.join(',')})}
            testID="product-compare"
          />
        )}
        <Companies purpose="insurance" />
        <SampleNotice />
      </Afterwards>
    </Screen>
  )
}
