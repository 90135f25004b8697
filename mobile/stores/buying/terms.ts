import {policyTermsSchema, type Policy, type PolicyTerms} from '@roadside/core/contract/policies'
import * as z from 'zod/mini'

import {giveWay} from '@/lib/api/giveWay'
import {queryClient} from '@/lib/api/queryClient'
import {knownCopy, resourceQuery, type Resource} from '@/lib/api/resource'
import {MY_POLICIES} from '@/lib/api/resources'
import {signedInId} from '@/stores/account/session'
import {useLanguageStore} from '@/stores/settings/language'

import {onAnswer} from './refresh'

/** The terms that the list of policies leaves out. Policies with the same terms share one copy. */
export function termsResource({id, termsDigest}: Policy): Resource<PolicyTerms> {
  return {
    path: `/policies/${id}/terms`,
    name: `terms-${termsDigest}`,
    // An unpaid policy can be given new terms, which must not replace those that others share.
    schema: () => policyTermsSchema.check(z.refine((answer) => answer.termsDigest === termsDigest)),
    personal: true,
  }
}

export const knownTerms = (policy: Policy): string | undefined =>
  policy.terms ?? knownCopy(termsResource(policy))?.terms

/** Fetches each policy's terms once, for offline use, until the returned function is called. */
export function keepTerms(): () => void {
  let keptIn = useLanguageStore.getState()
  let work = Promise.resolve()

  // One at a time, so that on a poor link they do not crowd out what the driver is waiting for.
  async function fetchMissing(policies: Policy[]): Promise<void> {
    const language = useLanguageStore.getState()
    const distinct = new Map(policies.map((policy) => [policy.termsDigest, policy]))
    for (const policy of distinct.values()) {
      await giveWay()
      if (!policy.termsDigest || policy.userId !== signedInId()) continue
      if (language === keptIn && knownTerms(policy) !== undefined) continue
      await queryClient.fetchQuery(resourceQuery(termsResource(policy)))
    }
    keptIn = language
  }

  return onAnswer(MY_POLICIES, (policies) => {
    // The list's next answer tries again.
    work = work.then(() => fetchMissing(policies)).catch(() => {})
  })
}
