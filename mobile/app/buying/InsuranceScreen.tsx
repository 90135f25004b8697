import {useNavigation} from '@react-navigation/native'
import {MAX_COMPARED} from '@roadside/core/comparison'
import {useState, type ReactElement} from 'react'

import {CategoryFilter, type Filter} from '@/components/buying/insurance/CategoryFilter'
import {MyPoliciesRow} from '@/components/buying/insurance/MyPoliciesRow'
import {ProductCard} from '@/components/buying/insurance/ProductCard'
import {OpenPaymentNotice} from '@/components/buying/payment/OpenPaymentNotice'
import {useScreenfulFirst} from '@/components/ui/Afterwards'
import {Button, IconButton} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Notice} from '@/components/ui/Notice'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Inline} from '@/components/ui/Stack'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {PRODUCTS} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'

export function InsuranceScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const products = useResource(PRODUCTS)
  const user = useUser()
  const [filter, setFilter] = useState<Filter>('all')
  const [compared, setCompared] = useState<string[]>([])
  const [overLimit, setOverLimit] = useState(false)
  const shown = useScreenfulFirst(
    products.data?.filter(({category}) => filter === 'all' || category === filter) ?? [],
    3
  )

  function compare(ids: string[]): void {
    setOverLimit(ids.length > MAX_COMPARED)
    setCompared(ids.slice(0, MAX_COMPARED))
  }
  const toggle = (id: string): void =>
    compare(compared.includes(id) ? compared.filter((other) => other !== id) : [...compared, id])

  const footer = compared.length > 0 && (
    <>
      {overLimit && (
        <Notice tone="caution" text={t('insurance.compareLimit', {max: MAX_COMPARED})} />
      )}
      <Inline>
        <IconButton icon="close" label={t('insurance.clear')} onPress={() => compare([])} />
        <Button
          label={
            compared.length > 1
              ? t('insurance.compareChosen', {number: compared.length})
              : t('insurance.chooseAnother')
          }
          disabled={compared.length < 2}
          onPress={() => navigation.navigate('Compare', {ids: compared.join(',')})}
          style={{flex: 1}}
          testID="compare-open"
        />
      </Inline>
    </>
  )

  return (
    <Screen footer={footer} onPull={products.refresh}>
      <OpenPaymentNotice purpose="insurance" />
      {user && <MyPoliciesRow />}
      <CategoryFilter chosen={filter} onChoose={setFilter} />
      <Loaded resource={products}>
        {() =>
          shown.length === 0 ? (
            <Outcome icon="shield-car" tone="neutral" title={t('insurance.noProducts')} />
          ) : (
            <>
              <SampleNotice />
              {shown.map((product) => (
                <ProductCard
                  key={product.id}
                  product={product}
                  compared={compared.includes(product.id)}
                  onCompare={() => toggle(product.id)}
                />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}
