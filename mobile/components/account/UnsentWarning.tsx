import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {useExpiredUserId} from '@/stores/account/session'
import {useUnsent} from '@/stores/sync/outbox'

/** For a form that can open another account than the one whose changes wait on this phone. */
export function UnsentWarning(): ReactElement | null {
  const {t} = useTranslation()
  const waiting = useUnsent(useExpiredUserId())
  if (waiting.length === 0) return null
  return <Notice tone="caution" text={t('sync.unsentOfExpired')} testID="unsent-warning" />
}
