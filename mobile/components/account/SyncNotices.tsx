import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {StaleBanner} from '@/components/ui/StaleBanner'
import type {SyncState} from '@/hooks/account/useSync'
import {useTranslate} from '@/hooks/useTranslate'
import {useExpiredUserId, useUser} from '@/stores/account/session'
import {useUnsent} from '@/stores/sync/outbox'
import {
  adoptGuestRecords,
  useGuestIsSomeoneElse,
  useHasGuestRecords,
} from '@/stores/sync/ownRecords'
import {syncNow} from '@/stores/sync/schedule'

import {RefusedChange} from './RefusedChange'

/** Where the phone and the account differ, and why. Nothing while all is well. */
export function SyncNotices({sync}: {sync: SyncState}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const userId = useUser((user) => user?.id)
  const unsent = useUnsent(userId)
  const hasGuestRecords = useHasGuestRecords()
  const mayAdopt = useGuestIsSomeoneElse() && hasGuestRecords
  const expired = useExpiredUserId() !== null
  const count = unsent.filter(({refusal}) => !refusal).length
  return (
    <>
      {!userId && expired && (
        <Notice
          text={t('account.expired')}
          action={{
            label: t('account.signIn'),
            onPress: () => navigation.navigate('SignIn'),
            testID: 'session-sign-in',
          }}
          testID="session-expired"
        />
      )}
      {userId && mayAdopt && (
        <Notice
          text={t('sync.guestRecords')}
          action={{
            label: t('sync.adopt'),
            onPress: () => void adoptGuestRecords(userId).then(syncNow),
            testID: 'guest-records-adopt',
          }}
          testID="guest-records"
        />
      )}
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
