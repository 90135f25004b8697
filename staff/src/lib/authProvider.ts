import type {StaffPerson, StaffSignIn} from '@roadside/core/contract/staff/people'
import type {AuthProvider} from 'react-admin'

import {call, isProblem} from './api'
import {roleFor} from './roles'

let person: Promise<StaffPerson> | undefined

function signedIn(): Promise<StaffPerson> {
  person ??= call<StaffPerson>('GET', '/session').catch(() => {
    person = undefined
    throw Object.assign(new Error('Not signed in'), {message: false})
  })
  return person
}

export const authProvider: AuthProvider = {
  async login(credentials: StaffSignIn) {
    person = Promise.resolve(await call<StaffPerson>('POST', '/session', credentials))
  },
  // react-admin also calls this for a visitor who was never signed in.
  async logout() {
    if (!person) return
    await call('DELETE', '/session').catch((error: unknown) => {
      if (!isProblem(error, 'unauthorized')) throw error
    })
    person = undefined
  },
  checkAuth: async () => void (await signedIn()),
  // Signing out here would throw away an open form. `SessionLock` asks for the password over it.
  checkError: async () => {},
  getIdentity: signedIn,
  canAccess: async ({resource}) => (await signedIn()).roles.includes(roleFor(resource)),
}
