import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  /** For a screen that people without an account come to: why they need one. It brings Register. */
  whyRegister?: string
}

/** What a guest sees in place of a screen that needs an account. */
export function SignInFirst({whyRegister}: Props): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Screen
      footer={
        <>
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
          {whyRegister && (
            <Button
              label={t('account.register')}
              look="outlined"
              onPress={() => navigation.navigate('Register')}
              testID="first-register"
            />
          )}
        </>
      }
    >
      <Outcome icon="lock-outline" title={t('account.signInFirst')} text={whyRegister} />
    </Screen>
  )
}
