import {ApiFailure} from '@/lib/api/client'
import {OutcomeUnknown} from '@/lib/api/lateAnswer'

import {useTranslate} from './useTranslate'

/** The sentence for a failed call: the server's own when it refused. */
export function useFailureText(): (failure: unknown) => string {
  const t = useTranslate()
  return (failure) => {
    if (failure instanceof OutcomeUnknown) return t('account.outcomeUnknown')
    if (!(failure instanceof ApiFailure)) return t('common.unexpected')
    if (failure.problem) return failure.problem.detail
    return t(failure.kind === 'refused' ? 'common.unexpected' : `common.${failure.kind}`)
  }
}
