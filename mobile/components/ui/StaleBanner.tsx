import type {ReactElement} from 'react'

import {useFailureText} from '@/hooks/useFailureText'
import {useFormat} from '@/hooks/useFormat'
import type {ResourceState} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'

import {Notice} from './Notice'

interface Props {
  resource: Pick<ResourceState<unknown>, 'failure' | 'updatedAt' | 'refresh'>
}

/** Says why the copy on screen is not fresh, and how old it is. Nothing while all is well. */
export function StaleBanner({resource}: Props): ReactElement | null {
  const t = useTranslate()
  const format = useFormat()
  const failureText = useFailureText()
  const {failure, updatedAt, refresh} = resource
  if (!failure) return null
  const age = updatedAt ? ` ${t('common.lastUpdated', {time: format.moment(updatedAt)})}` : ''
  return (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      text={failureText(failure) + age}
      action={{label: t('common.retryShort'), onPress: refresh}}
      testID="stale-banner"
    />
  )
}
