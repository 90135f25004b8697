import type {ReactElement} from 'react'

import {Outcome} from '@/components/ui/Outcome'
import {Skeleton} from '@/components/ui/Skeleton'
import type {SyncState} from '@/hooks/account/useSync'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  sync: SyncState
  children: ReactElement
}

/** Shows a list's empty state only once the account is known to hold nothing. */
export function IfTrulyEmpty({sync, children}: Props): ReactElement {
  const t = useTranslate()
  if (!sync.unfetched) return children
  if (!sync.failure) return <Skeleton />
  return (
    <Outcome
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common.notLoaded')}
      testID="load-failed"
    />
  )
}
