import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {HelpForm} from '@/forms/help/request/HelpForm'

export function HelpScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const openHistory = (): void => navigation.navigate('HelpHistory')
  return (
    <HelpForm
      headerAccessory={
        <Button
          label={t('help.history')}
          look="plain"
          compact
          onPress={openHistory}
          testID="help-history"
        />
      }
      onSent={openHistory}
    />
  )
}
