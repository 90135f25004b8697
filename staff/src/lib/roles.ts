import type {StaffPerson, StaffRole} from '@roadside/core/contract/staff/people'
import {useGetIdentity} from 'react-admin'

const ROLES: Record<string, StaffRole> = {
  buyers: 'support',
  accounts: 'admin',
  people: 'admin',
  activity: 'admin',
}

/** Only decides what is offered. The server checks every call. */
export const roleFor = (section: string): StaffRole => ROLES[section] ?? 'content'

export const useSignedIn = (): StaffPerson | undefined =>
  useGetIdentity().identity as StaffPerson | undefined
