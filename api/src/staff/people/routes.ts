import {idField} from '@roadside/core/contract/fields'
import {
  invitationSchema,
  newStaffSchema,
  rolesChangeSchema,
  staffPersonSchema,
} from '@roadside/core/contract/staff/people'
import type {FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import {NO_CONTENT, type Feature} from '../../http/api'
import {problem} from '../../http/problem'
import {staffPeople} from '../tables'
import {
  changeRoles,
  invitePerson,
  presentPerson,
  removePerson,
  resetPerson,
  type Administrator,
} from './roster'

const params = z.object({id: idField})

// So the last administrator cannot lock everyone out.
const ownAccount = problem(409, 'own-account', {
  sr: 'Ово на вашем налогу може да уради само други администратор.',
  en: 'Only another administrator can do this to your account.',
})

export const peopleRoutes: Feature = (api, {db, now, publicUrl}) => {
  const asAdministrator = ({staff}: FastifyRequest): Administrator => ({
    db,
    now,
    by: staff.email,
    origin: publicUrl(),
  })
  const isOwn = (request: {params: {id: string}; staff: {id: string}}): boolean =>
    request.params.id.toLowerCase() === request.staff.id

  api.get(
    '/people',
    {schema: {summary: 'Every member of staff', response: {200: z.array(staffPersonSchema)}}},
    async () => (await db.select().from(staffPeople).orderBy(staffPeople.email)).map(presentPerson)
  )

  api.post(
    '/people',
    {schema: {summary: 'Invite a person', body: newStaffSchema, response: {201: invitationSchema}}},
    async (request, reply) =>
      reply.code(201).send(await invitePerson(asAdministrator(request), request.body))
  )

  api.patch(
    '/people/:id',
    {
      schema: {
        summary: 'Change a person’s roles',
        params,
        body: rolesChangeSchema,
        response: {200: staffPersonSchema},
      },
    },
    async (request) => {
      const {roles} = request.body
      if (isOwn(request) && !roles.includes('admin')) throw ownAccount({field: 'roles'})
      return presentPerson(await changeRoles(asAdministrator(request), request.params.id, roles))
    }
  )

  api.post(
    '/people/:id/reset',
    {
      schema: {
        summary: 'Void a person’s password and second factor, and invite them again',
        params,
        response: {200: invitationSchema},
      },
    },
    async (request) => {
      if (isOwn(request)) throw ownAccount()
      return resetPerson(asAdministrator(request), request.params.id)
    }
  )

  api.delete(
    '/people/:id',
    {schema: {summary: 'Remove a person and end their sessions', params, response: NO_CONTENT}},
    async (request, reply) => {
      if (isOwn(request)) throw ownAccount()
      await removePerson(asAdministrator(request), request.params.id)
      return reply.code(204).send()
    }
  )
}
