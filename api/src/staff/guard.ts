import type {StaffRole} from '@roadside/core/contract/staff/people'
import type {FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {problem, unauthorized} from '../http/problem'
import type {Services} from '../services'
import {resumeSession} from './people/sessions'
import type {StaffRow} from './tables'

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in member of staff, on a route behind `requireStaff`. */
    staff: StaffRow
  }
}

const wrongRole = problem(403, 'wrong-role', {
  sr: 'Ваш налог нема улогу која је за ово потребна.',
  en: 'Your account lacks the role that this needs.',
})
const foreignPage = problem(403, 'foreign-page', {
  sr: 'Овај захтев се прима само из конзоле.',
  en: 'This request is accepted only from the console.',
})

/** `SameSite` keeps the cookie from other sites, but not from a page on a sibling subdomain. */
export async function refuseForeignPages({headers}: FastifyRequest): Promise<void> {
  if (headers['sec-fetch-site']?.endsWith('-site')) throw foreignPage()
}

/** Makes every route of the scope need a staff session, with that role if one is named. */
export function requireStaff(scope: Api, services: Services, role?: StaffRole): void {
  scope.addHook('onRoute', (route) => {
    route.schema = {...route.schema, security: [{console: role ? [role] : []}]}
  })
  scope.addHook('onRequest', async (request) => {
    const person = await resumeSession(services, request)
    if (!person) throw unauthorized()
    if (role && !person.roles.includes(role)) throw wrongRole()
    request.staff = person
  })
}
