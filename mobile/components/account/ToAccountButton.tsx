import {StackActions, useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {useTranslate} from '@/hooks/useTranslate'

export function ToAccountButton(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const open = (): void => navigation.dispatch(StackActions.replace('Account'))
  return <Button label={t('account.openAccount')} onPress={open} />
}
