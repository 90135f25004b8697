import type {ReactElement} from 'react'

import {FailureNotice} from '@/components/ui/FailureNotice'
import {Notice} from '@/components/ui/Notice'
import {saleProblemOf} from '@/stores/buying/problems'

/** A silent bank comes as a 503, which must not read as a lost connection. */
export function SaleFailure({failure}: {failure: Error | null}): ReactElement {
  const problem = saleProblemOf(failure)
  return problem ? (
    <Notice tone="danger" text={problem.detail} />
  ) : (
    <FailureNotice failure={failure} />
  )
}
