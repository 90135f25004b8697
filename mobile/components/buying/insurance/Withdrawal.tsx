import {useNavigation} from '@react-navigation/native'
import type {Day} from '@roadside/core/calendar'
import type {Policy} from '@roadside/core/contract/policies'
import {useState, type ReactElement} from 'react'

import {SaleFailure} from '@/components/buying/payment/SaleFailure'
import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {Notice} from '@/components/ui/Notice'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useCompanies} from '@/hooks/buying/useCompanies'
import {useFormat} from '@/hooks/useFormat'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {command} from '@/lib/api/client'
import {refreshPurchases} from '@/stores/buying/refresh'

function WhomToAsk({policy}: {policy: Policy}): ReactElement {
  const t = useTranslate()
  const [company] = useCompanies('insurance', policy)
  const contact = company
    ? [company.name, company.supportPhone, company.supportEmail].filter(Boolean).join(', ')
    : t('policies.yourInsurer')
  return <Notice text={t('policies.tooLate', {contact})} testID="withdraw-closed" />
}

/** For a paid policy: the way to cancel it with a refund, or whom to ask once that has passed. */
export function Withdrawal({policy, today}: {policy: Policy; today: Day}): ReactElement | null {
  const t = useTranslate()
  const format = useFormat()
  const navigation = useNavigation()
  const [asking, setAsking] = useState(false)
  const {id, paymentId, withdrawUntil} = policy
  async function withdraw(): Promise<void> {
    await command(`/policies/${id}/withdraw`, {method: 'POST'}).finally(refreshPurchases)
    if (paymentId && navigation.isFocused()) navigation.navigate('Payment', {id: paymentId})
  }
  const {mutate, isPending, error} = useSingleMutation({mutationFn: withdraw})
  if (!withdrawUntil) return null
  if (withdrawUntil < today) return <WhomToAsk policy={policy} />
  return (
    <Stack gap="sm">
      <SaleFailure failure={error} />
      <Button
        label={t('policies.withdraw')}
        look="outlined"
        icon="cash-refund"
        busy={isPending}
        onPress={() => setAsking(true)}
        testID="policy-withdraw"
      />
      <Text variant="small" ink="soft" centered>
        {t('policies.withdrawUntil', {day: format.day(withdrawUntil)})}
      </Text>
      {asking && (
        <Confirm
          title={t('policies.withdrawTitle')}
          text={t('policies.withdrawText', {price: format.money(policy.priceRsd)})}
          confirmLabel={t('policies.withdraw')}
          onConfirm={() => {
            setAsking(false)
            mutate()
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Stack>
  )
}
