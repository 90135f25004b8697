import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement} from 'react'
import {useController, type Control} from 'react-hook-form'

import {Terms} from '@/components/buying/insurance/Terms'
import {Checkbox} from '@/components/ui/Checkbox'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useRefusalText} from '@/hooks/useRefusalText'
import {useTranslate} from '@/hooks/useTranslate'

import type {PurchaseValues} from './schema'

interface Props {
  control: Control<PurchaseValues>
  product: InsuranceProduct
}

export function TermsField({control, product}: Props): ReactElement {
  const t = useTranslate()
  const refusalText = useRefusalText()
  const {field, fieldState} = useController({control, name: 'termsAccepted'})
  const error = fieldState.error?.message
  return (
    <Stack gap="none">
      <Terms terms={product.terms} withdrawalDays={product.withdrawalDays} />
      <Checkbox
        label={t('insurance.acceptTerms')}
        checked={field.value}
        onChange={field.onChange}
        testID="purchase-terms"
      />
      {error ? (
        <Text role="alert" variant="small" ink="danger">
          {refusalText(error)}
        </Text>
      ) : null}
    </Stack>
  )
}
