import {useIsFocused, useNavigation} from '@react-navigation/native'
import type {User} from '@roadside/core/contract/account'
import {useEffect, type ReactElement} from 'react'

import {Screen} from '@/components/ui/Screen'
import {NameField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {changeName} from '@/stores/account/actions'

import {changeNameSchema} from './schema'

export function ChangeNameForm({user: {displayName}}: {user: User}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const form = useServerForm(changeNameSchema, {displayName}, changeName)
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
