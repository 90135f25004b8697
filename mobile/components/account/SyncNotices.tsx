import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {StaleBanner} from '@/components/ui/StaleBanner'
import type {SyncState} from '@/hooks/account/useSync'
import {useExpiredUserId, useUser} from '@/stores/account/session'
import {useUnsent} from '@/stores/sync/outbox'

import {RefusedChange} from './RefusedChange'

/** Where the phone and the account differ, and why. Nothing while all is well. */
export function SyncNotices({sync}: {sync: SyncState}): ReactElement {
  const {t} = useTranslation()
  const unsent = useUnsent()
  const isGuest = useUser() === null
  const expired = useExpiredUserId() !== null
  const count = unsent.filter(({refusal}) => !refusal).length
  return (
    <>
      {isGuest && expired && <Notice text={t('account.expired')} testID="session-expired" />}
      <StaleBanner resource={sync} />
      {sync.failure && count > 0 && (
        <Notice icon="cloud-upload-outline" text={t('account.waiting', {count})} testID="unsent" />
      )}
      {unsent.map(
        ({id, change, refusal}) =>
          refusal && <RefusedChange key={id} id={id} change={change} refusal={refusal} />
      )}
    </>
  )
}
