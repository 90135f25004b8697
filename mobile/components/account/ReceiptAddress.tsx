import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useTranslate} from '@/hooks/useTranslate'
import {useUser} from '@/stores/account/session'

/** Where the receipt will go, while a mistyped address can still be changed. */
export function ReceiptAddress(): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const user = useUser()
  if (!user) return null
  const {email, emailConfirmed, hasPassword} = user
  const change = {label: t('account.change'), onPress: () => navigation.navigate('ChangeEmail')}
  return (
    <Notice
      icon="email-outline"
      text={t(emailConfirmed === false ? 'account.receiptToUnconfirmed' : 'account.receiptTo', {
        email,
      })}
      action={hasPassword ? change : undefined}
      testID="receipt-address"
    />
  )
}
