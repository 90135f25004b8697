import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {useTranslate} from '@/hooks/useTranslate'

import {Button} from './Button'
import {IfTrulyGone, type Source} from './IfTrulyGone'
import {Outcome} from './Outcome'
import {Skeleton} from './Skeleton'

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

/** The same for an item that one of the server's lists lacks. */
export function NotListed({from}: {from: Source}): ReactElement {
  return (
    <IfTrulyGone from={from} meanwhile={<Skeleton />}>
      <NotFound />
    </IfTrulyGone>
  )
}
