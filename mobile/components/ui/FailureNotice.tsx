import {onlineManager} from '@tanstack/react-query'
import type {ReactElement} from 'react'

import {useFailureText} from '@/hooks/useFailureText'
import {useTranslate} from '@/hooks/useTranslate'
import {ApiFailure} from '@/lib/api/client'
import {OutcomeUnknown} from '@/lib/api/lateAnswer'

import {Notice} from './Notice'

/** Why a step that needs the server did not happen. */
export function FailureNotice({failure}: {failure: Error | null}): ReactElement | null {
  const t = useTranslate()
  const failureText = useFailureText()
  if (!failure) return null
  const offline =
    failure instanceof ApiFailure && failure.kind === 'unreachable' && !onlineManager.isOnline()
  return (
    <Notice
      tone={failure instanceof OutcomeUnknown ? 'caution' : 'danger'}
      icon={offline ? 'cloud-off-outline' : undefined}
      text={offline ? t('account.needsConnection') : failureText(failure)}
      testID="form-failure"
    />
  )
}
