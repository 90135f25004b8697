import type {ReactNode} from 'react'
import {Navigate} from 'react-router-dom'

import {OverviewPage} from '../content/OverviewPage'
import {useSignedIn} from '../lib/roles'

export function FirstPage(): ReactNode {
  const roles = useSignedIn()?.roles
  if (!roles) return null
  if (roles.includes('content')) return <OverviewPage />
  return <Navigate to={roles.includes('support') ? '/buyers' : '/accounts'} replace />
}
