import {useNavigation} from '@react-navigation/native'
import {MAX_COMPARED} from '@roadside/core/comparison'
import type {ReactElement} from 'react'

import {Comparison} from '@/components/buying/insurance/Comparison'
import {useColumnsFit} from '@/components/buying/insurance/ComparisonRow'
import {IfPoliciesOnSale} from '@/components/buying/payment/IfOnSale'
import {Button} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Inline} from '@/components/ui/Stack'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {PRODUCTS} from '@/lib/api/resources'
import {openTab, useParams} from '@/lib/navigation/navigate'

export function CompareScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const columnsFit = useColumnsFit()
  const {ids = ''} = useParams<'Compare'>()
  const products = useResource(PRODUCTS)
  const compared = [...new Set(String(ids).split(','))]
    .flatMap((id) => products.data?.find((product) => product.id === id) ?? [])
    .slice(0, MAX_COMPARED)

  if (compared.length < 2) {
    return (
      <Screen>
        <Loaded resource={products}>
          {() => (
            <Outcome icon="compare-horizontal" title={t('insurance.nothingToCompare')}>
              <Button label={t('policies.browse')} onPress={() => openTab('Insurance')} />
            </Outcome>
          )}
        </Loaded>
      </Screen>
    )
  }

  const buyButtons = compared.map(({id, name}) => (
    <Button
      key={id}
      label={columnsFit ? t('insurance.buy') : t('insurance.buyNamed', {name})}
      spokenLabel={t('insurance.buyNamed', {name})}
      onPress={() => navigation.navigate('Purchase', {productId: id})}
      style={columnsFit && {flex: 1}}
      testID={`buy-${id}`}
    />
  ))
  return (
    <Screen
      scrolls={false}
      footer={
        columnsFit && (
          <IfPoliciesOnSale>
            <Inline>{buyButtons}</Inline>
          </IfPoliciesOnSale>
        )
      }
    >
      <Comparison products={compared} banner={<StaleBanner resource={products} />}>
        {!columnsFit && <IfPoliciesOnSale>{buyButtons}</IfPoliciesOnSale>}
        <SampleNotice />
      </Comparison>
    </Screen>
  )
}
