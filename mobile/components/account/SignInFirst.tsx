import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'

/** What a guest sees in place of an account's settings. */
export function SignInFirst(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen
      footer={<Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />}
    >
      <Outcome icon="lock-outline" title={t('account.signInFirst')} />
    </Screen>
  )
}
