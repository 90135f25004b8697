import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useTranslate} from '@/hooks/useTranslate'
import {useExpiredUserId} from '@/stores/account/session'
import {useUnsent} from '@/stores/sync/outbox'

/** For a form that can open another account than the one whose changes wait on this phone. */
export function UnsentWarning(): ReactElement | null {
  const t = useTranslate()
  const waiting = useUnsent(useExpiredUserId())
  if (waiting.length === 0) return null
  return <Notice tone="caution" text={t('sync.unsentOfExpired')} testID="unsent-warning" />
}
