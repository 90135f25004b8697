import {useIsFocused, useNavigation} from '@react-navigation/native'
import {displayNameField, type User} from '@roadside/core/contract/account'
import {useEffect, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import * as z from 'zod/mini'

import {SignInFirst} from '@/components/account/SignInFirst'
import {Screen} from '@/components/ui/Screen'
import {NameField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/account/SubmitButton'
import {useServerForm} from '@/forms/account/useServerForm'
import {changeName} from '@/stores/account/actions'
import {useUser} from '@/stores/account/session'

const formSchema = z.object({displayName: displayNameField})

function NameForm({user: {displayName}}: {user: User}): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const form = useServerForm(formSchema, {displayName}, changeName)
  const finished = useIsFocused() && form.accepted !== undefined
  useEffect(() => {
    if (finished) navigation.goBack()
  }, [finished, navigation])
  return (
    <Screen footer={<SubmitButton form={form} label={t('common.save')} testID="name-submit" />}>
      <NameField form={form} name="displayName" />
    </Screen>
  )
}

export function ChangeNameScreen(): ReactElement {
  const user = useUser()
  return user ? <NameForm key={user.id} user={user} /> : <SignInFirst />
}
