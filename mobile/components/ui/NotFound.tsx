import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {useTranslate} from '@/hooks/useTranslate'

import {Button} from './Button'
import {Outcome} from './Outcome'

/** For an address whose item is gone. */
export function NotFound(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Outcome icon="magnify" tone="neutral" title={t('common.notFound')}>
      <Button label={t('common.back')} look="outlined" onPress={navigation.goBack} />
    </Outcome>
  )
}
