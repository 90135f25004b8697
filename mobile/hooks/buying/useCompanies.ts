import {companiesBehind} from '@roadside/core/companies'
import type {Company} from '@roadside/core/contract/companies'
import type {Policy} from '@roadside/core/contract/policies'

import {useResource} from '@/hooks/useResource'
import {COMPANIES} from '@/lib/api/resources'

/** Who stands behind that policy, or behind a purchase of that purpose made today. */
export function useCompanies(purpose: string, policy?: Policy): Company[] {
  return companiesBehind(purpose, useResource(COMPANIES).data, policy?.insurer)
}
