import {useNavigation} from '@react-navigation/native'
import {INSURED_NAME_MAX_LENGTH} from '@roadside/core/insuredName'
import {needsVehicle} from '@roadside/core/policy'
import {policyPeriod} from '@roadside/core/policyPeriod'
import {useRef, useState, type ReactElement} from 'react'
import {Controller, useWatch} from 'react-hook-form'
import {useTranslation} from 'react-i18next'
import {Keyboard, type ScrollView} from 'react-native'

import {ProductHeading} from '@/components/buying/insurance/ProductHeading'
import {TierChoice} from '@/components/buying/insurance/TierChoice'
import {CheckoutObstacle} from '@/components/buying/payment/CheckoutObstacle'
import {IfOnSale} from '@/components/buying/payment/IfOnSale'
import {Total} from '@/components/buying/payment/Total'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {DiscardGuard} from '@/forms/DiscardGuard'
import {FormTextField} from '@/forms/FormTextField'
import {PlatePicker} from '@/forms/vehicles/PlatePicker'
import {useCheckout} from '@/hooks/buying/useCheckout'
import {useFormat} from '@/hooks/useFormat'
import {useToday} from '@/hooks/useToday'
import {newId} from '@/lib/device/id'
import {useUser} from '@/stores/account/session'
import {newPolicyOrder} from '@/stores/buying/orders'

import {PeriodFields} from './PeriodFields'
import {isDay, type PurchaseValues} from './schema'
import {TermsField} from './TermsField'
import {usePurchaseForm, type Prefill} from './usePurchaseForm'

export function PurchaseForm(prefill: Prefill): ReactElement {
  const {product} = prefill
  const {category, tiers} = product
  const {t} = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const user = useUser()
  const today = useToday()
  const checkout = useCheckout()
  const scroll = useRef<ScrollView>(null)
  // One id for the form's whole life, so that sending it twice makes one policy.
  const [id] = useState(newId)
  const {control, handleSubmit, setValue, formState} = usePurchaseForm(prefill, today)
  const [chosen, startDate, endDate] = useWatch({control, name: ['tier', 'startDate', 'endDate']})
  const tier = tiers[chosen]
  const hasPeriod =
    isDay(startDate) && (endDate === null || (isDay(endDate) && endDate >= startDate))

  function buy({insuredName, plate}: PurchaseValues): void {
    if (!tier) return
    Keyboard.dismiss()
    const offer = {productId: product.id, tierName: tier.name, priceRsd: tier.priceRsd}
    checkout.start(
      newPolicyOrder(
        {id, ...offer, insuredName, plate, startDate, endDate, termsAccepted: true},
        category
      )
    )
  }
  // The name takes the focus by itself; every other field that can fail stands at the end.
  const submit = (): void =>
    void handleSubmit(buy, (errors) => {
      if (!errors.insuredName) setTimeout(() => scroll.current?.scrollToEnd())
    })()

  const footer = (
    <IfOnSale>
      {checkout.obstacle && <CheckoutObstacle {...checkout.obstacle} />}
      {tier && (
        <Total
          priceRsd={tier.priceRsd}
          period={hasPeriod ? format.period(policyPeriod(category, {startDate, endDate})) : '–'}
        />
      )}
      <Button
        label={t(user ? 'insurance.toPayment' : 'insurance.signInToBuy')}
        icon={user ? 'lock-outline' : 'login'}
        busy={checkout.busy}
        disabled={!tier}
        onPress={user ? submit : () => navigation.navigate('SignIn')}
        testID="purchase-submit"
      />
    </IfOnSale>
  )

  return (
    <Screen footer={footer} scrollRef={scroll}>
      <Card>
        <ProductHeading product={product} />
      </Card>
      {/* A change made while the order travels would be shown here, and not be bought. */}
      <Stack collapsable={false} style={{pointerEvents: checkout.busy ? 'none' : 'auto'}}>
        <TierChoice
          tiers={tiers}
          chosen={chosen}
          onChoose={(index) => setValue('tier', index)}
          hint={tier?.description}
        />
        <FormTextField
          control={control}
          name="insuredName"
          label={t('insurance.insured')}
          placeholder={t('insurance.fullName')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          maxLength={INSURED_NAME_MAX_LENGTH}
          testID="purchase-name"
        />
        {needsVehicle(category) && (
          <Controller
            control={control}
            name="plate"
            render={({field, fieldState: {error}}) => (
              <PlatePicker plate={field.value} onChange={field.onChange} error={error?.message} />
            )}
          />
        )}
        <PeriodFields control={control} today={today} />
        <TermsField control={control} terms={product.terms} />
      </Stack>
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  )
}
