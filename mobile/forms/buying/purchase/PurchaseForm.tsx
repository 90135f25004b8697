import {useNavigation} from '@react-navigation/native'
import type {Day} from '@roadside/core/calendar'
import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import {coverOfTier} from '@roadside/core/coverChanges'
import {coversOnePerson, INSURED_NAME_MAX_LENGTH} from '@roadside/core/insuredName'
import {needsVehicle} from '@roadside/core/policy'
import {periodRefusal, policyPeriod} from '@roadside/core/policyPeriod'
import {memo, useRef, useState, type ReactElement} from 'react'
import {Controller, useWatch, type UseFormReturn} from 'react-hook-form'
import {Keyboard, type ScrollView} from 'react-native'

import {ReceiptAddress} from '@/components/account/ReceiptAddress'
import {Companies} from '@/components/buying/Companies'
import {ProductHeading} from '@/components/buying/insurance/ProductHeading'
import {TierChoice} from '@/components/buying/insurance/TierChoice'
import {CheckoutObstacle} from '@/components/buying/payment/CheckoutObstacle'
import {IfPoliciesOnSale} from '@/components/buying/payment/IfOnSale'
import {Total} from '@/components/buying/payment/Total'
import {Afterwards} from '@/components/ui/Afterwards'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {DiscardGuard} from '@/forms/DiscardGuard'
import {FormTextField} from '@/forms/FormTextField'
import {PlatePicker, type PlatePickerHandle} from '@/forms/vehicles/PlatePicker'
import {useCheckout} from '@/hooks/buying/useCheckout'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {useUser} from '@/stores/account/session'
import {newPolicyOrder, type Draft} from '@/stores/buying/orders'

import {PeriodFields} from './PeriodFields'
import {isDay, type PurchaseValues} from './schema'
import {TermsField} from './TermsField'
import {usePurchaseForm, type Prefill} from './usePurchaseForm'
import {useShownProduct} from './useShownProduct'

export function PurchaseForm(prefill: Prefill): ReactElement {
  const today = useServerToday()
  const form = usePurchaseForm(prefill, today)
  return (
    <>
      <PurchaseFields
        form={form}
        latest={prefill.product}
        today={today}
        asksName={Boolean(prefill.like)}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  )
}

interface FieldsProps {
  form: UseFormReturn<PurchaseValues>
  latest: InsuranceProduct
  today: Day
  asksName: boolean
}

// Apart from the form's hook, which redraws its component at once after mounting it.
const PurchaseFields = memo(function PurchaseFields({
  form,
  latest,
  today,
  asksName,
}: FieldsProps): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const navigation = useNavigation()
  const user = useUser()
  const checkout = useCheckout()
  const scroll = useRef<ScrollView>(null)
  const picker = useRef<PlatePickerHandle>(null)
  const detailsTop = useRef(0)
  const [draft] = useState<Draft>({})
  const {control, handleSubmit, setValue} = form
  const [chosen, startDate, endDate, isAccepted] = useWatch({
    control,
    name: ['tier', 'startDate', 'endDate', 'termsAccepted'],
  })
  const product = useShownProduct(latest, isAccepted)
  const {category, tiers} = product
  const tier = tiers[chosen]
  const hasDates = isDay(startDate) && (endDate === null || isDay(endDate))
  const refusal = hasDates ? periodRefusal(category, {startDate, endDate}, today) : null

  function buy({insuredName, plate}: PurchaseValues): void {
    if (!tier) return
    Keyboard.dismiss()
    const offer = {productId: product.id, category, priceRsd: tier.priceRsd}
    checkout.start(
      newPolicyOrder(
        {...offer, insuredName, plate, startDate, endDate, termsAccepted: true},
        coverOfTier(product, tier),
        draft
      )
    )
  }
  // The name takes the focus by itself; every other field that can fail stands below it.
  function submit(): void {
    picker.current?.commit()
    void handleSubmit(buy, (errors) => {
      if (!errors.insuredName) scroll.current?.scrollTo({y: detailsTop.current})
    })()
  }

  const footer = (
    <IfPoliciesOnSale>
      {checkout.obstacle && <CheckoutObstacle {...checkout.obstacle} />}
      {tier && hasDates && !refusal && (
        <Total
          priceRsd={tier.priceRsd}
          period={format.period(policyPeriod(category, {startDate, endDate}))}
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
    </IfPoliciesOnSale>
  )

  // A change made while the order travels would be shown here, and not be bought.
  const locked = {pointerEvents: checkout.busy ? 'none' : 'auto'} as const
  return (
    <Screen footer={footer} scrollRef={scroll}>
      <Card>
        <ProductHeading product={product} />
      </Card>
      <Stack collapsable={false} style={locked}>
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
          placeholder={t(needsVehicle(category) ? 'insurance.nameOrCompany' : 'insurance.fullName')}
          hint={coversOnePerson(category) ? t('insurance.onePerson') : undefined}
          autoFocus={asksName}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          maxLength={INSURED_NAME_MAX_LENGTH}
          testID="purchase-name"
        />
      </Stack>
      <Stack
        collapsable={false}
        style={locked}
        onLayout={({nativeEvent}) => (detailsTop.current = nativeEvent.layout.y)}
      >
        {needsVehicle(category) && (
          <Controller
            control={control}
            name="plate"
            render={({field, fieldState: {error}}) => (
              <PlatePicker
                ref={picker}
                plate={field.value}
                onChange={field.onChange}
                error={error?.message}
              />
            )}
          />
        )}
        <PeriodFields control={control} today={today} refusal={refusal} />
        <Afterwards>
          <TermsField control={control} product={product} />
        </Afterwards>
      </Stack>
      <Afterwards>
        <ReceiptAddress />
        <Companies purpose="insurance" />
      </Afterwards>
    </Screen>
  )
})
