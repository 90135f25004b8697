import type {ReactElement, ReactNode} from 'react'

import {useFailureText} from '@/hooks/useFailureText'
import type {ResourceState} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'

import {Button} from './Button'
import {Outcome} from './Outcome'
import {Skeleton} from './Skeleton'
import {StaleBanner} from './StaleBanner'

interface Props<Data> {
  resource: ResourceState<Data>
  children: (data: Data) => ReactNode
}

/** Server data in each of its states: loading, failed with Retry, stale with its time, or fresh. */
export function Loaded<Data>({resource, children}: Props<Data>): ReactElement {
  const t = useTranslate()
  const failureText = useFailureText()
  const {data, failure, refresh} = resource
  if (data !== undefined) {
    return (
      <>
        <StaleBanner resource={resource} />
        {children(data)}
      </>
    )
  }
  if (!failure) return <Skeleton />
  return (
    <Outcome
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common.notLoaded')}
      text={failureText(failure)}
      testID="load-failed"
    >
      <Button label={t('common.retry')} icon="refresh" onPress={refresh} />
    </Outcome>
  )
}
