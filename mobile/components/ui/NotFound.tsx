import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from './Button'
import {Outcome} from './Outcome'

/** For an address whose item is gone. */
export function NotFound(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Outcome icon="magnify" tone="neutral" title={t('common.notFound')}>
      <Button label={t('common.back')} look="outlined" onPress={navigation.goBack} />
    </Outcome>
  )
}
