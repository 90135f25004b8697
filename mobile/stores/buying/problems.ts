import {saleProblemSchema, type SaleProblem} from '@roadside/core/contract/payments'

import {ApiFailure} from '@/lib/api/client'

/** What the server said against a sale, if that is why the call failed. */
export function saleProblemOf(failure: unknown): SaleProblem | undefined {
  if (!(failure instanceof ApiFailure)) return undefined
  return saleProblemSchema.safeParse(failure.problem ?? failure.outage).data
}

/** The payment that the bank is deciding on, or has paid, when that is what stopped the call. */
export function paymentInTheWay(failure: unknown): string | undefined {
  const problem = saleProblemOf(failure)
  const isPaying =
    problem?.type === '/problems/payment-in-progress' || problem?.type === '/problems/already-paid'
  return isPaying ? problem.paymentId : undefined
}
