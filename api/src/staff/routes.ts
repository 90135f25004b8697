import cookies from '@fastify/cookie'
import type {StaffRole} from '@roadside/core/contract/staff/people'

import type {Feature} from '../http/api'
import {accountingRoutes} from './accounting'
import {activityRoutes} from './activity'
import {contentRoutes} from './content/routes'
import {refuseForeignPages, requireStaff} from './guard'
import {peopleRoutes} from './people/routes'
import {ownSessionRoutes, signInRoutes} from './people/signIn'
import {cardRoutes} from './support/cardRoutes'
import {paymentRoutes} from './support/paymentRoutes'
import {supportRoutes} from './support/routes'

/** A part without a role is for every member of staff. */
const GUARDED: [Feature, StaffRole?][] = [
  [ownSessionRoutes],
  [contentRoutes, 'content'],
  [supportRoutes, 'support'],
  [paymentRoutes, 'support'],
  [cardRoutes, 'support'],
  [accountingRoutes, 'admin'],
  [peopleRoutes, 'admin'],
  [activityRoutes, 'admin'],
]

/** What the console calls. Neither a driver's token nor the feeds' opens any of it. */
export const consoleRoutes: Feature = async (api, services) => {
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
    await refuseForeignPages(request)
  })
  await api.register(cookies)
  api.decorateRequest('staff')

  await signInRoutes(api, services)
  for (const [routes, role] of GUARDED) {
    api.register(async (scope) => {
      requireStaff(scope, services, role)
      await routes(scope, services)
    })
  }
}
