import {StackActions, useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'

export function ToAccountButton(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const open = (): void => navigation.dispatch(StackActions.replace('Account'))
  return <Button label={t('account.openAccount')} onPress={open} />
}
