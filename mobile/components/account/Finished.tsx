import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import type {IconName} from '@/components/ui/Icon'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  icon?: IconName
  title: string
  text?: string
}

/** Takes a form's place once the server has accepted it. */
export function Finished({icon = 'check-circle-outline', ...words}: Props): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Screen footer={<Button label={t('account.done')} onPress={navigation.goBack} testID="done" />}>
      <Outcome icon={icon} tone="good" {...words} />
    </Screen>
  )
}
