import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'

/** What a guest sees in place of a screen of policies or payments. */
export function SignInFirst(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const signIn = (): void => navigation.navigate('SignIn')
  return (
    <Screen
      footer={
        <Button label={t('payment.signIn')} icon="login" onPress={signIn} testID="sign-in-first" />
      }
    >
      <Outcome
        icon="lock-outline"
        title={t('payment.signInTitle')}
        text={t('payment.signInText')}
      />
    </Screen>
  )
}
