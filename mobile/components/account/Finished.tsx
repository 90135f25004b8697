import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import type {IconName} from '@/components/ui/Icon'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'

interface Props {
  icon?: IconName
  title: string
  text?: string
}

/** Takes a form's place once the server has accepted it. */
export function Finished({icon = 'check-circle-outline', ...words}: Props): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen footer={<Button label={t('account.done')} onPress={navigation.goBack} testID="done" />}>
      <Outcome icon={icon} tone="good" {...words} />
    </Screen>
  )
}
