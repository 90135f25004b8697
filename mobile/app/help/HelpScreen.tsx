import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {HelpForm} from '@/forms/help/request/HelpForm'
import {useTranslate} from '@/hooks/useTranslate'

export function HelpScreen(): ReactElement {
  const t = useTranslate()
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
